import { createRejection, createSuccess, type Result } from '../errors/result';
import { negateAmount, type Amount } from './amount';
import { findCurrencyCodes } from './find-currency-codes';
import { normalizeDigits } from './normalize-digits';
import { parseNumberText, type AmountTextOptions, type AmountTextRejection } from './parse-number-text';

export type ParsedAmountText = Result<{ amount: Amount; currencyCode: string }, AmountTextRejection>;

/** A number in the text that could be the amount. */
interface AmountCandidate {
  numberText: string;
  /** The possible currencies of each marker beside the number. */
  markerCodes: string[][];
  /** The text on each side of the number, without the currency markers. */
  prefix: string;
  suffix: string;
}

const MAX_TEXT_LENGTH = 500;

/**
 * Digits in space-separated groups of three, or digits joined by punctuation. A leading separator that follows a letter
 * belongs to an abbreviation, as in "Rs.500".
 */
const NUMBER_PATTERN = /\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)*|(?:(?<![\p{L}.])[.,])?\d+(?:[.,'/:-]\d+)*/gu;
const DATE_OR_TIME_PATTERN = /[/:-]|^\d\d?\.\d\d?\.(\d\d|\d{4})$/;

/** The word beside a number. A symbol that is attached to another number belongs to that one. */
const LEADING_MARKER_PATTERN = /(?<![^\s()+:-])[^\s\d()+:-]+(?=[\s(+:-]*$)|[^\s\d()+:-]+$/;
const TRAILING_MARKER_PATTERN = /^[^\s\d()+:-]+|(?<=^[\s)-]+)[^\s\d()+:-]+(?![^\s()+:-])/;

/**
 * Reads one amount from pasted text or from a wallet automation. The amount has the sign that the text shows. The
 * result's `currencyCode` is the currency that the text names, or `options.currencyCode` when it names none.
 */
export function parseAmountText(text: string, options: AmountTextOptions): ParsedAmountText {
  if (text.length > MAX_TEXT_LENGTH) {
    return createRejection('invalid');
  }
  const candidates = listCandidates(normalizeAmountText(text));
  const markedCandidates = candidates.filter(({ markerCodes }) => markerCodes.length > 0);
  const [candidate, ...otherCandidates] = markedCandidates.length > 0 ? markedCandidates : candidates;
  if (otherCandidates.length > 0) {
    return createRejection('ambiguous');
  }
  if (candidate === undefined || isPartOfName(candidate)) {
    return createRejection('invalid');
  }
  const currencyCode = resolveCurrencyCode(candidate, options.currencyCode);
  if (currencyCode === undefined) {
    return createRejection('ambiguous');
  }
  const magnitude = parseNumberText(candidate.numberText, { ...options, currencyCode });
  if (!magnitude.isOk) {
    return magnitude;
  }
  const amount = isNegative(candidate) ? negateAmount(magnitude.value) : magnitude.value;
  return createSuccess({ amount, currencyCode });
}

/** Gives `text` ASCII digits, spaces, minus signs and apostrophes. */
export function normalizeAmountText(text: string): string {
  return (
    normalizeDigits(text.normalize('NFKC'))
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u02bc\u066c\u2018\u2019]/g, "'")
      .replace(/\b(US|CA|AU|NZ|HK|SG) \$|\$ ?(US|CA|AU|NZ|HK|SG)\b/g, '$1$2$$')
      // "45,-" and "2,500/-" mean zero cents.
      .replace(/(?<=\d)[.,/:][-=]+(?!\d)/g, '')
      .trim()
  );
}

function listCandidates(text: string): AmountCandidate[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap(({ 0: numberText, index }) => {
    const before = extractMarker(text.slice(0, index), LEADING_MARKER_PATTERN);
    const after = extractMarker(text.slice(index + numberText.length), TRAILING_MARKER_PATTERN);
    // Such as a masked card number, "1.5k" or "15%".
    const isPartOfWord = /[\p{L}*#•]$/u.test(before.remainder) || /^[\p{L}%]/u.test(after.remainder);
    if (isPartOfWord || DATE_OR_TIME_PATTERN.test(numberText)) {
      return [];
    }
    const markerCodes = [before.codes, after.codes].filter((codes) => codes.length > 0);
    return { numberText, markerCodes, prefix: before.remainder, suffix: after.remainder };
  });
}

function extractMarker(text: string, pattern: RegExp): { codes: string[]; remainder: string } {
  const codes = findCurrencyCodes(pattern.exec(text)?.[0] ?? '');
  return { codes, remainder: codes.length > 0 ? text.replace(pattern, '') : text };
}

/** Returns whether the number is among words and has neither a currency marker nor cents, as in "Route 9 Diner". */
function isPartOfName({ numberText, markerCodes, prefix, suffix }: AmountCandidate): boolean {
  return markerCodes.length === 0 && /\p{L}/u.test(prefix + suffix) && !/[.,]\d\d$/.test(numberText);
}

/** Returns the currency that every marker allows, preferring `budgetCurrencyCode`, or undefined when there is none. */
function resolveCurrencyCode({ markerCodes }: AmountCandidate, budgetCurrencyCode: string): string | undefined {
  return [budgetCurrencyCode, ...markerCodes.flat()].find((code) => markerCodes.every((codes) => codes.includes(code)));
}

/** Returns whether the number has a minus sign or parentheses. The dash in "Coffee - $4.50" is punctuation. */
function isNegative({ prefix, suffix }: AmountCandidate): boolean {
  const hasLeadingMinus = /^ *- *$|[\s(:]-$/.test(prefix);
  const hasTrailingMinus = /^ *- *$/.test(suffix);
  const hasParentheses = prefix.trim() === '(' && suffix.trim() === ')';
  return hasLeadingMinus || hasTrailingMinus || hasParentheses;
}
