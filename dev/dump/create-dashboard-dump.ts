import type { CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { describeError } from '../../src/core/foundation/errors/describe-error';
import type { Translator } from '../../src/core/foundation/i18n/translator';
import type { CardDump } from '../../src/core/reports/cards/card-type';
import { createCardCalculator } from '../../src/core/reports/dashboards/card-calculator';
import {
  describeCardRejection,
  findCardName,
  parseCard,
  parseCardMeta,
} from '../../src/core/reports/dashboards/card-definition';
import { getCardType } from '../../src/core/reports/dashboards/card-types';
import { listPages, type Card } from '../../src/core/reports/dashboards/list-pages';
import type { Database } from '../../src/core/storage/database/database';

/** The release of Actual whose calculations the cards follow. */
const ACTUAL_VERSION = '27.1.0';

interface DashboardDump {
  today: CalendarDate;
  version: string;
  pages: { id: string; name: string }[];
  widgets: (CardDump & { id: string; pageId: string; type: string; name: string | null })[];
}

export async function createDashboardDump(
  database: Database,
  t: Translator,
  today: CalendarDate,
): Promise<DashboardDump> {
  const pages = listPages(database);
  const widgets: DashboardDump['widgets'] = [];
  for (const { id: pageId, cards } of pages) {
    for (const card of cards) {
      const name = findCardName(database, t, card.typeId, parseCardMeta(card.metaJson));
      widgets.push({ id: card.id, pageId, type: card.typeId, name, ...(await dumpCard(database, t, today, card)) });
    }
  }
  return { today, version: ACTUAL_VERSION, pages: pages.map(({ id, name }) => ({ id, name })), widgets };
}

/** A card that cannot be calculated has no figures, and the `text` that the screen shows. */
async function dumpCard(database: Database, t: Translator, today: CalendarDate, card: Card): Promise<CardDump> {
  const definition = parseCard(card);
  if (!definition.isOk) {
    return { figures: {}, series: {}, text: describeCardRejection(t, definition.rejection) };
  }
  try {
    const { typeId, data } = await createCardCalculator(database).calculateCard(undefined, t, {
      ...definition.value,
      today,
    });
    return getCardType(typeId).createDump(data, t);
  } catch (error) {
    return { figures: {}, series: {}, text: describeError(t, error) };
  }
}
