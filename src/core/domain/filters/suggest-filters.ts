import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Translator } from '../../foundation/i18n/translator';
import type { Database } from '../../storage/database/database';
import { getDisplayPreferences } from '../preferences/get-display-preferences';
import type { FilterCondition } from './filter';
import { parseAmountFilter } from './parse-amount-filter';
import { parseDateFilter } from './parse-date-filter';

export const MAX_SEARCH_LENGTH = 100;

export interface FilterSuggestion {
  field: 'amount' | 'date';
  conditions: FilterCondition[];
  /** The search text without the words that `conditions` replace. */
  remainingText: string;
}

/** Splits `searchText` at whitespace, but keeps `> 100` and `50 - 100` as one word each. */
export function splitSearchWords(searchText: string): string[] {
  const joinedText = searchText
    .normalize('NFKC')
    .replace(/([<>=≤≥])\s+/g, '$1')
    .replace(/(\d)\s+([–-])\s+(?=\p{Sc}?\d)/gu, '$1$2');
  return joinedText.match(/\S+/g) ?? [];
}

/** Returns the amount and date filters that the words of `searchText` can mean. */
export function suggestFilters(
  database: Database,
  t: Translator,
  searchText: string,
  today: CalendarDate,
): FilterSuggestion[] {
  const words = searchText.length > MAX_SEARCH_LENGTH ? [] : splitSearchWords(searchText);
  const { currencyCode, moneyFormat, dateFormat } = getDisplayPreferences(database, false);
  const removeWords = (index: number, count: number): string =>
    [...words.slice(0, index), ...words.slice(index + count)].join(' ');

  function suggestDates(index: number, wordCount: number): FilterSuggestion[] {
    const text = words.slice(index, index + wordCount).join(' ');
    return parseDateFilter(t, text, { today, dateFormat }).map((condition) => ({
      field: 'date',
      conditions: [condition],
      remainingText: removeWords(index, wordCount),
    }));
  }

  return words.flatMap((word, index): FilterSuggestion[] => {
    const isYearOfPreviousWord = index > 0 && suggestDates(index - 1, 2).length > 0;
    if (isYearOfPreviousWord) {
      return [];
    }
    const twoWordDates = index + 1 < words.length ? suggestDates(index, 2) : [];
    const dates = twoWordDates.length > 0 ? twoWordDates : suggestDates(index, 1);
    const amounts = parseAmountFilter(word, { currencyCode, numberFormat: moneyFormat.numberFormat });
    return dates.length > 0
      ? dates
      : amounts.map((conditions) => ({ field: 'amount', conditions, remainingText: removeWords(index, 1) }));
  });
}
