import type { Amount } from '../../../../foundation/money/amount';
import { findCurrencyCodes } from '../../../../foundation/money/find-currency-codes';
import { parseNumberText } from '../../../../foundation/money/parse-number-text';
import type { Direction } from '../../../import-entry';
import { hasKeyword, listRanges, type TextRange } from './keyword-pattern';
import { ACCOUNT_WORDS, CURRENCY_CODES_BY_WORD } from './keywords';

/** The range includes the currency marker and the sign. */
export interface MessageAmount extends TextRange {
  magnitude: Amount;
  /** Null when the number has separators but no currency marker. */
  currencyCode: string | null;
  signDirection: Direction | null;
}

const NUMBER_PATTERN =
  /(?<![\d*]|[A-Za-z]{4})\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)?|(?<= |[a-z]\.)\.\d\d(?!\d)|\d+(?:[.,']\d+)*/g;
/** Tests a number with the next two characters, to exclude "004417", "GE09BG1234567890", "2.5%" and "P2P". */
const NON_AMOUNT_PATTERN = /^(?:0\d\d|\d{9}|\d+[_*]|[\d.,]+ ?%|2[A-Z]\b)/;
const LEADING_MARKER_PATTERN =
  /[+-]?((?<![A-Za-z])[A-Z]{0,3}\p{Sc}|\p{Sc}|(?<![A-Za-z])(?:S\/|[A-Za-z]{1,4}))\.?:? ?[+-]?$/u;
const TRAILING_MARKER_PATTERN = /^(?:[.,/]-|,(?= [A-Z]{3},))? ?(\p{Sc}|[円元원]|บาท|\p{L}{1,7}(?!\p{L}))/u;
const SIGN_PATTERN = /(?<![\p{L}\d])[+-](?=\S)|(?<=\p{Sc})[+-]/u;
const DIRECTIONS_BY_SIGN = new Map<string | undefined, Direction>([
  ['+', 'inflow'],
  ['-', 'outflow'],
]);
const MAX_MARKER_LENGTH = 12;
const MAX_NUMBER_COUNT = 50;

/** Finds the numbers that have a currency marker or separators. A symbol of several currencies means the budget's. */
export function listMessageAmounts(text: string, budgetCurrencyCode: string): MessageAmount[] {
  const amounts: MessageAmount[] = [];
  for (const { startIndex, endIndex } of listRanges(text, NUMBER_PATTERN).slice(0, MAX_NUMBER_COUNT)) {
    const numberText = text.slice(startIndex, endIndex);
    const before = text.slice(Math.max(amounts.at(-1)?.endIndex ?? 0, startIndex - MAX_MARKER_LENGTH), startIndex);
    const after = text.slice(endIndex, endIndex + MAX_MARKER_LENGTH);
    const leading = findMarker(before, LEADING_MARKER_PATTERN, budgetCurrencyCode);
    const trailing =
      leading || belongsToName(before, numberText, after)
        ? null
        : findMarker(after, TRAILING_MARKER_PATTERN, budgetCurrencyCode);
    const currencyCode = (leading ?? trailing)?.currencyCode ?? null;
    const isExcluded = NON_AMOUNT_PATTERN.test(text.slice(startIndex, endIndex + 2));
    const isAmount = !isExcluded && (currencyCode !== null || /[.,]\d{1,3}$/.test(numberText));
    const magnitude = isAmount ? parseMagnitude(numberText, currencyCode ?? budgetCurrencyCode) : null;
    if (magnitude !== null) {
      const prefixLength = leading?.length ?? Number(/[+-]$/.test(before));
      const signText = SIGN_PATTERN.exec(text.slice(Math.max(0, startIndex - prefixLength - 1), startIndex + 1))?.[0];
      amounts.push({
        startIndex: startIndex - prefixLength,
        endIndex: endIndex + (trailing?.length ?? 0),
        magnitude,
        currencyCode,
        signDirection: DIRECTIONS_BY_SIGN.get(signText) ?? null,
      });
    }
  }
  return amounts;
}

/** Returns whether `numberText` is part of a name, as the integers in "STORE 22 $38.05" and "CARD4011 EUR" are. */
function belongsToName(before: string, numberText: string, after: string): boolean {
  return /^\d+$/.test(numberText) && (/[A-Za-z]$/.test(before) || /^ (?:\p{Sc}\d|\S{1,3} ?\d+[.,]\d)/u.test(after));
}

function findMarker(
  text: string,
  pattern: RegExp,
  budgetCurrencyCode: string,
): { currencyCode: string; length: number } | null {
  const [match = '', marker = ''] = pattern.exec(text) ?? [];
  const codes = CURRENCY_CODES_BY_WORD.get(marker.toLowerCase()) ?? findCurrencyCodes(marker);
  // Neither a single letter nor a word for an account, such as "TK", identifies a foreign currency.
  const isAmbiguous =
    (/^[a-z]$/i.test(marker) && budgetCurrencyCode !== '') || hasKeyword(marker.toLowerCase(), ACCOUNT_WORDS);
  const foreignCode = isAmbiguous ? undefined : codes[0];
  const currencyCode = codes.includes(budgetCurrencyCode) ? budgetCurrencyCode : foreignCode;
  return currencyCode === undefined ? null : { currencyCode, length: match.length };
}

/** Parses `numberText` in the first format that makes it valid, because a bank does not follow the budget's format. */
function parseMagnitude(numberText: string, currencyCode: string): Amount | null {
  for (const numberFormat of ['comma-dot', 'dot-comma'] as const) {
    const result = parseNumberText(numberText, { currencyCode, numberFormat });
    if (result.isOk) {
      return result.value;
    }
  }
  return null;
}
