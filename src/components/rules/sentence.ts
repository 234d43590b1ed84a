import { isFiniteNumber } from '../../core/domain/rules/rule';
import { RULE_FIELDS, type RuleField } from '../../core/domain/rules/rule-fields';
import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import { formatDate, formatMonth, type DateFormat } from '../../core/foundation/dates/format-date';
import { isRecurrence } from '../../core/foundation/dates/recurrence';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import { ID_FIELD_TEXTS } from './rule-labels';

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
  dateFormat: DateFormat;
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

/** A private-use character, which no translation contains. */
const MARKER = '\uE000';

/**
 * Returns the text of `translateText` as a sentence. For each placeholder, `translateText` passes `embed(value)` to the
 * translator. That marks the position of `value`, so it keeps its emphasis in any word order.
 */
export function buildSentence(translateText: (embed: (value: Sentence | SentenceValue) => string) => string): Sentence {
  const values: (Sentence | SentenceValue)[] = [];
  const text = translateText((value) => {
    values.push(value);
    return `${MARKER}${values.length - 1}${MARKER}`;
  });
  // The parts alternate between translated words and an index into `values`.
  return text
    .split(MARKER)
    .flatMap((part, index) => (index % 2 === 0 ? part : (values[Number(part)] ?? [])))
    .filter((part) => part !== '');
}

/** Joins `sentences` as in "a, b and c". */
export function joinSentences(t: Translator, sentences: readonly Sentence[], conjunction: 'and' | 'or'): Sentence {
  return buildSentence((embed) => formatList(t, sentences.map(embed), conjunction));
}

/** Describes `value` as a value of `field`. It accepts any stored value, because an invalid rule is listed too. */
export function describeValue(t: Translator, field: RuleField, value: unknown, format: SentenceFormat): SentenceValue {
  const { type } = RULE_FIELDS[field];
  const idTexts = ID_FIELD_TEXTS.get(field);
  if (value === null || value === undefined || value === '') {
    return { text: t('nothing') };
  }
  if (idTexts !== undefined) {
    const name = format.names.get(value);
    return name === undefined ? { text: idTexts.deletedValue(t), isMissing: true } : { text: name };
  }
  if (type === 'number' && isFiniteNumber(value)) {
    return { text: format.formatAmount(value) };
  }
  if (type === 'date' && typeof value === 'string') {
    return { text: /^\d{4}-\d\d$/.test(value) ? formatMonth(t, value) : formatDate(t, value, format.dateFormat) };
  }
  if (type === 'date' && isRecurrence(value)) {
    return { text: describeRecurrence(t, value, format.dateFormat, 'inline') };
  }
  if (typeof value === 'boolean') {
    return { text: value ? t('yes') : t('no') };
  }
  return quoteValue(t, value);
}

export function quoteValue(t: Translator, value: unknown): SentenceValue {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return { text: t('“{{text}}”', { text }), isFreeText: true };
}
