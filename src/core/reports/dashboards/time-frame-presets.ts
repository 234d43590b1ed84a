import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import type { Translator } from '../../foundation/i18n/translator';
import type { Database } from '../../storage/database/database';
import { getFirstReportMonth } from '../period';
import {
  createSlidingTimeFrame,
  getDefaultTimeFrame,
  resolveTimeFrame,
  timeFrameSchema,
  type TimeFrame,
} from '../time-frame';
import type { CardDefinition } from './card-definition';
import { getCardType } from './card-types';

export interface TimeFrameChoices {
  /** The card's time frame, with the bounds that it has today. */
  current: TimeFrame;
  presets: { title: string; timeFrame: TimeFrame; isSelected: boolean }[];
}

/** Returns the time frames that a card can have, or null when its type has none. */
export function findTimeFrameChoices(
  database: Database,
  t: Translator,
  today: CalendarDate,
  { typeId, meta }: CardDefinition,
): TimeFrameChoices | null {
  const defaultTimeFrame = getCardType(typeId).getDefaultTimeFrame?.(today, database);
  const timeFrame = timeFrameSchema.allows(meta.timeFrame) ? meta.timeFrame : {};
  return defaultTimeFrame ? listTimeFrameChoices(database, t, today, timeFrame, defaultTimeFrame) : null;
}

export function listTimeFrameChoices(
  database: Database,
  t: Translator,
  today: CalendarDate,
  storedTimeFrame: Partial<TimeFrame>,
  defaultTimeFrame = getDefaultTimeFrame(today),
): TimeFrameChoices {
  const resolveBounds = (timeFrame: Partial<TimeFrame>): TimeFrame => ({
    ...defaultTimeFrame,
    ...timeFrame,
    ...resolveTimeFrame(database, today, timeFrame, defaultTimeFrame),
  });
  const current = resolveBounds(storedTimeFrame);
  const presets: [string, Partial<TimeFrame>][] = [
    [t('This Month'), createSlidingTimeFrame(today, 1)],
    [t('Last Month'), { mode: 'lastMonth' }],
    [t('Last 3 Months'), createSlidingTimeFrame(today, 3)],
    [t('Last 6 Months'), createSlidingTimeFrame(today, 6)],
    [t('Last 12 Months'), createSlidingTimeFrame(today, 12)],
    [t('This Quarter'), { mode: 'currentQuarter' }],
    [t('Last Quarter'), { mode: 'previousQuarter' }],
    [t('Year to Date'), { mode: 'yearToDate' }],
    [t('Last Year to Date'), { mode: 'priorYearToDate' }],
    [t('Last Year'), { mode: 'lastYear' }],
    [t('All Time'), { mode: 'full', start: getFirstReportMonth(database, getMonth(today)) }],
  ];
  return {
    current,
    presets: presets.map(([title, preset]) => {
      // Spreading `current` keeps the unknown keys of the stored time frame.
      const timeFrame = { ...current, ...resolveBounds(preset) };
      return { title, timeFrame, isSelected: timeFrame.mode === current.mode && timeFrame.start === current.start };
    }),
  };
}
