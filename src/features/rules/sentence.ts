import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import { formatDate, formatMonth } from '../../core/foundation/dates/format-date';
import { isRecurrence } from '../../core/foundation/dates/recurrence';
import type { Amount } from '../../core/foundation/money/amount';
import { isFiniteNumber } from '../../core/domain/rules/rule';
import { RULE_FIELDS, type RuleField } from '../../core/domain/rules/rule-fields';
import { FIELD_LABELS } from './rule-labels';

/** A value is emphasized. A missing one, such as a deleted category, is drawn as a warning. */
export interface SentenceValue {
  text: string;
  isMissing?: boolean;
  /** Free text can hold amounts, so Hide Balances masks its numbers. */
  isFreeText?: boolean;
}

/** Connecting words and values, with their own spaces. */
export type Sentence = (string | SentenceValue)[];

export interface SentenceFormat {
  names: ReadonlyMap<unknown, string>;
  formatAmount: (amount: Amount) => string;
  datePattern: string;
}

export function getSentenceText(sentence: Sentence): string {
  return sentence.map((part) => (typeof part === 'string' ? part : part.text)).join('');
}

/** Returns `sentence` with `maskText` applied to its free text. */
export function maskSentence(sentence: Sentence, maskText: (text: string) => string): Sentence {
  return sentence.map((part) =>
    typeof part !== 'string' && part.isFreeText ? { ...part, text: maskText(part.text) } : part,
  );
}

/** Such as "a, b and c". */
export function joinSentences(sentences: readonly Sentence[], conjunction: 'and' | 'or'): Sentence {
  return sentences.flatMap((sentence, index) => {
    const separator = index === sentences.length - 1 ? ` ${conjunction} ` : ', ';
    return index === 0 ? sentence : [separator, ...sentence];
  });
}

/** Accepts any stored value, because an invalid rule is listed too. */
export function describeValue(field: RuleField, value: unknown, format: SentenceFormat): SentenceValue {
  const { type } = RULE_FIELDS[field];
  if (value === null || value === undefined || value === '') {
    return { text: 'nothing' };
  }
  if (type === 'id') {
    return describeRow(value, FIELD_LABELS[field], format);
  }
  if (type === 'number' && isFiniteNumber(value)) {
    return { text: format.formatAmount(value) };
  }
  if (type === 'date' && typeof value === 'string') {
    return { text: /^\d{4}-\d\d$/.test(value) ? formatMonth(value) : formatDate(value, format.datePattern) };
  }
  if (type === 'date' && isRecurrence(value)) {
    return { text: describeRecurrence(value, format.datePattern).replace('Every', 'every') };
  }
  if (typeof value === 'boolean') {
    return { text: value ? 'yes' : 'no' };
  }
  return quoteValue(value);
}

export function describeRow(id: unknown, rowLabel: string, { names }: SentenceFormat): SentenceValue {
  const name = names.get(id);
  return name === undefined ? { text: `a deleted ${rowLabel}`, isMissing: true } : { text: name };
}

export function quoteValue(value: unknown): SentenceValue {
  return { text: `“${typeof value === 'string' ? value : JSON.stringify(value ?? null)}”`, isFreeText: true };
}
