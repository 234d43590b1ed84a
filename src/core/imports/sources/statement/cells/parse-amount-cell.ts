import { negateAmount, type Amount } from '../../../../foundation/money/amount';
import { findCurrencyCodes } from '../../../../foundation/money/find-currency-codes';
import { normalizeAmountText } from '../../../../foundation/money/parse-amount-text';
import { INTEGER_PART_PATTERN } from '../../../../foundation/money/parse-number-text';
import { parseDecimalAmount } from '../../../parse-decimal-amount';

export const DECIMAL_MARKS = ['.', ','] as const;

/** With `implied`, a number is in hundredths. */
export type DecimalMark = (typeof DECIMAL_MARKS)[number] | 'implied';

export interface CellAmount {
  amount: Amount;
  /** The cell has a sign, parentheses, or a debit or credit marker. */
  isSigned: boolean;
  /** The symbol or code beside the number. */
  currency: string | null;
}

const MAX_CELL_LENGTH = 40;
const BARE_NUMBER_PATTERN = /^-?[\d.,]+$/;
const EXPONENT_PATTERN = /^[+-]?\d([.,]\d+)?e[+-]\d\d?$/i;

/** The text before the number, the number and the text after it. The dot in "Rs.500" is no decimal mark. */
const PARTS_PATTERN = /^(\D*?)((?:(?<![a-z])[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/i;

/** S and H stand for Soll and Haben. */
const NEGATIVE_MARKERS = ['-', '()', 'dr', 'db', 'd', 's'];
const POSITIVE_MARKERS = ['+', 'cr', 'c', 'h'];

/** Returns whether `text` is empty, or only a dash that stands for an empty cell. */
export function isBlankCell(text: string): boolean {
  return /^[-–—]{0,3}$/.test(text);
}

/** Returns the amount that `text` spells with `decimalMark`, or null when `text` contains anything else. */
export function parseAmountCell(text: string, decimalMark: DecimalMark): CellAmount | null {
  const plainText = EXPONENT_PATTERN.test(text)
    ? Number(text.replace(',', '.')).toFixed(4).replace('.', decimalMark)
    : text;
  const parts =
    plainText.length <= MAX_CELL_LENGTH &&
    PARTS_PATTERN.exec(BARE_NUMBER_PATTERN.test(plainText) ? plainText : normalizeAmountText(plainText));
  if (!parts) {
    return null;
  }
  const [, prefix = '', numberText = '', suffix = ''] = parts;
  const markers = readMarkers(prefix, suffix);
  const magnitude = markers && parseMagnitude(numberText, decimalMark);
  if (markers === null || magnitude === null) {
    return null;
  }
  const amount = NEGATIVE_MARKERS.includes(markers.sign) ? negateAmount(magnitude) : magnitude;
  return { amount, isSigned: markers.sign !== '', currency: markers.currency };
}

/** Parses `text` with whichever decimal mark fits. It takes "1.234" and "1,234" for thousands. */
export function guessAmountCell(text: string): CellAmount | null {
  const isCommaLikely = /,(\d\d?|\d{4,})\D*$|\.\d{3}\D*$/.test(text);
  const [likelyMark, otherMark] = isCommaLikely ? ([',', '.'] as const) : DECIMAL_MARKS;
  return /\p{Nd}/u.test(text) ? (parseAmountCell(text, likelyMark) ?? parseAmountCell(text, otherMark)) : null;
}

/** Appends a zero to a number with three decimals, which could otherwise be read as a group of thousands. */
export function toUnambiguousDecimal(text: string): string {
  return /^[^.]*\.\d{3}$/.test(text) ? `${text}0` : text;
}

function parseMagnitude(numberText: string, decimalMark: DecimalMark): Amount | null {
  if (decimalMark === 'implied') {
    return /^\d+$/.test(numberText) ? parseDecimalAmount(numberText.padStart(3, '0').replace(/\d\d$/, '.$&')) : null;
  }
  const [integerPart = '', fraction = '0', ...extraParts] = numberText.split(decimalMark);
  return extraParts.length === 0 && INTEGER_PART_PATTERN.test(integerPart)
    ? parseDecimalAmount(`0${integerPart.replace(/\D/g, '')}.${fraction}`)
    : null;
}

/** Returns the sign and the currency around a number, or null when there is other text or the signs conflict. */
function readMarkers(prefix: string, suffix: string): { sign: string; currency: string | null } | null {
  if ((prefix === '' || prefix === '-') && suffix === '') {
    return { sign: prefix, currency: null };
  }
  // A single letter before a number is more often part of a reference.
  const signWordPattern = /\b(dr|db|cr)\b\.?|\b[dcsh]$/i;
  const text = `${prefix} ${suffix}`;
  const symbols = text.replace(/[^-+()]/g, '');
  const word = signWordPattern.exec(text)?.[0].replace('.', '').toLowerCase() ?? '';
  const currency = text.replace(signWordPattern, '').replace(/[-+()'\s]/g, '');
  const isSignValid = [NEGATIVE_MARKERS, POSITIVE_MARKERS].some((markers) =>
    [symbols, word].every((sign) => sign === '' || markers.includes(sign)),
  );
  const isCurrencyValid = currency === '' || findCurrencyCodes(currency).length > 0;
  return isSignValid && isCurrencyValid ? { sign: symbols || word, currency: currency || null } : null;
}
