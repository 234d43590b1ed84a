import { MAX_SOURCE_LENGTH } from '../../core/foundation/patterns/step-limit';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Translator } from '../../core/foundation/i18n/translator';

/** Selects the control that edits a condition's or an action's value. */
export type ValueKind =
  'none' | 'text' | 'textList' | 'id' | 'idList' | 'amount' | 'amountRange' | 'date' | 'dateRange' | 'boolean';

export function getDefaultValue(kind: ValueKind, today: CalendarDate): unknown {
  const defaultValues: Record<ValueKind, unknown> = {
    none: null,
    text: '',
    textList: [],
    // Null is a valid choice ("Nothing"), so undefined marks an id that is not chosen yet.
    id: undefined,
    idList: [],
    amount: 0,
    amountRange: { num1: 0, num2: 0 },
    date: today,
    dateRange: { num1: today, num2: today },
    boolean: true,
  };
  return defaultValues[kind];
}

export function toText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

export function toList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function findTextLengthError(t: Translator, text: string): string | null {
  return text.length > MAX_SOURCE_LENGTH
    ? t('Use {{count}} characters or fewer.', {
        count: MAX_SOURCE_LENGTH,
        defaultValue_one: 'Use {{count}} character or fewer.',
      })
    : null;
}
