import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { LazyText, Translator } from '../../foundation/i18n/translator';
import type { Schema } from '../../foundation/text/parse-json';
import type { Database } from '../../storage/database/database';
import type { Period } from '../period';
import type { TimeFrame, TimeRange } from '../time-frame';

export interface ScanContext {
  database: Database;
  signal: AbortSignal | undefined;
}

export interface CardContext extends ScanContext {
  t: Translator;
  today: CalendarDate;
}

/** What the result of every card's calculation has. */
export interface CardData {
  /** The dates that the figures cover, which the screens show. Null when no single period describes the card. */
  period: Period | null;
}

/** The values of a card that `dump-dashboards` prints. Amounts are stored integers. */
export interface CardDump {
  /** The resolved time frame, before it is widened to months. */
  range?: TimeRange;
  figures: Record<string, number>;
  series: Record<string, number>;
  text?: string;
  rowOrder?: string[];
}

/** A size in the cells of the desktop's grid. */
export interface CardSize {
  width: number;
  height: number;
}

/** One value of `dashboard.type`. `Meta` is the stored form of `dashboard.meta`, and `Data` is what the screens show. */
export interface CardType<Meta extends object = object, Data extends CardData = CardData> {
  getDefaultName: LazyText;
  /** Replaces `meta.name` and the default name. Returns null for a card that has no name. */
  findName?(database: Database, meta: Meta): string | null;
  /**
   * Receives `{}` for a null cell, and no key whose value is null. It must not transform a value. A card that it rejects
   * has an option that this app lacks, and is not calculated.
   */
  metaSchema: Schema<Meta>;
  /** The meta of a new card. */
  initialMeta?: Meta;
  /** The size of a new card, unless it is 4 by 2. */
  initialSize?: CardSize;
  /** The official app shows this type only while the preference `flags.<featureFlag>` is on. */
  featureFlag?: string;
  /** Present when `meta.timeFrame` selects the dates. The full view and the editor then offer the time frames. */
  getDefaultTimeFrame?(today: CalendarDate, database: Database): TimeFrame;
  calculateData(context: CardContext, meta: Meta): Promise<Data>;
  createDump(data: Data, t: Translator): CardDump;
}
