import { formatDate, formatMonth, type DateFormat } from '../../core/foundation/dates/format-date';
import { countMonthsBetween, getMonth } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
import { formatIntervalKey, type Interval, type IntervalKey } from '../../core/reports/intervals';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useTranslator } from '../../ui/use-translator';

/** The horizontal axis of a chart. */
export interface ChartAxis {
  pointCount: number;
  /** The labels under the plot. */
  labels: { index: number; text: string }[];
  /** Returns the legend's title for the point `index`. */
  getTitle: (index: number) => string;
}

interface LabelFormat {
  /** The number of labels that fit on a small screen. */
  maxCount: number;
  /** Only the first of the keys that share a prefix of this length can have a label. */
  prefixLength: number;
  formatKey: (key: IntervalKey) => string;
}

/** Returns an axis with one point for each of the consecutive `keys`. */
export function useIntervalAxis(keys: IntervalKey[], interval: Interval): ChartAxis {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  return {
    pointCount: keys.length,
    labels: listLabels(keys, getLabelFormat(t, keys, interval, dateFormat)),
    getTitle: (index) => formatIntervalKey(t, keys[index] ?? '', interval, dateFormat),
  };
}

function listLabels(keys: IntervalKey[], { maxCount, prefixLength, formatKey }: LabelFormat): ChartAxis['labels'] {
  const candidates = keys
    .map((key, index) => ({ key, index }))
    .filter(({ key, index }) =>
      // The first key can be in the middle of its month or year, and so too close to the next label.
      index === 0 ? key.length === prefixLength : !keys[index - 1]?.startsWith(key.slice(0, prefixLength)),
    );
  const step = Math.ceil(candidates.length / maxCount);
  return candidates
    .filter((_, position) => position % step === Math.floor(step / 2))
    .map(({ key, index }) => ({ index, text: formatKey(key) }));
}

function getLabelFormat(t: Translator, keys: IntervalKey[], interval: Interval, dateFormat: DateFormat): LabelFormat {
  const monthCount = countMonthsBetween(keys[0] ?? '', keys.at(-1) ?? '') + 1;
  if (interval === 'Yearly' || monthCount > 30) {
    return { maxCount: 5, prefixLength: 4, formatKey: (key) => key.slice(0, 4) };
  }
  if (monthCount > 13) {
    return { maxCount: 3, prefixLength: 7, formatKey: (key) => formatMonth(t, getMonth(key), 'shortMonthYear') };
  }
  if (monthCount > 4 || interval === 'Monthly' || interval === 'Quarterly') {
    return { maxCount: 6, prefixLength: 7, formatKey: (key) => formatMonth(t, getMonth(key), 'shortMonth') };
  }
  return { maxCount: 4, prefixLength: 10, formatKey: (key) => formatDate(t, key, dateFormat, 'shortMonthDay') };
}
