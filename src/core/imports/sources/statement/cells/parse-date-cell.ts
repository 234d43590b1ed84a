import type { CalendarDate } from '../../../../foundation/dates/calendar-date';
import { fromDayNumber } from '../../../../foundation/dates/day-number';
import { normalizeDigits } from '../../../../foundation/money/normalize-digits';
import { foldText } from '../../../../foundation/text/fold-text';
import { isImportableDate } from '../../../import-entry';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_CELL_LENGTH = 50;
const MAX_DATE = '2099-12-31';
const MIN_TWO_DIGIT_YEAR_OF_1900S = 70;

/** The spreadsheet serial number of 1970-01-01. */
const EPOCH_SERIAL_NUMBER = 25_569;

/** The starts of each month's names in Germanic and Romance languages, Turkish, Indonesian and Russian. */
const MONTH_PATTERNS = [
  'jan|ene|gen|ian|oca|янв',
  'feb|fev|sub|фев',
  'mar|maa|maer|mrt|mrz|мар',
  'apr|abr|avr|nis|апр',
  'may|mai|mag|maj|mei|маи|мая',
  'jun|juin|giu|iun|haz|июн',
  'jul|juil|lug|iul|tem|июл',
  'aug|ago|agu|aou|авг',
  'sep|set|eyl|сен',
  'oct|okt|ott|out|eki|окт',
  'nov|noi|kas|ноя',
  'dec|des|dez|dic|ara|дек',
].map((prefixes) => new RegExp(`^(${prefixes})`));

const FIELD = String.raw`(\d{1,4}|[a-zа-я]{3,10})`;
const SEPARATOR = String.raw`(?:[-/.,' ]{1,3}|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d))`;
const WEEKDAY = String.raw`(?:[a-z]{2,10}[.,]{0,2} )??`;
const TIME = String.raw`\.?(?:[t ,:-]\D{0,8}\d\d?[:.h]\d\d[\w :.+/()[\]-]*)?`;
const SEPARATED_PATTERN = new RegExp(`^${WEEKDAY}${FIELD}${SEPARATOR}${FIELD}${SEPARATOR}${FIELD}${TIME}$`);
const COMPACT_PATTERN = new RegExp(String.raw`^(\d{8}|\d{6}$)(?:t?\d{6}(?:\.\d{3})?(?:\[.*\])?|${TIME})$`);
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;

/** Returns the date that `text` spells in `order`, or null. A time of day and a time zone are ignored. */
export function parseDateCell(text: string, order: DateOrder): CalendarDate | null {
  const date = SERIAL_PATTERN.test(text)
    ? order === 'yearFirst' && fromSerialNumber(Number.parseInt(text, 10))
    : joinFields(splitFields(text, order), order);
  return date && date <= MAX_DATE && isImportableDate(date) ? date : null;
}

/** Returns whether `text` is a date in any order. Unless `isInDateColumn`, up to six digits are taken for a number. */
export function isDateCell(text: string, isInDateColumn = false): boolean {
  const canBeDate = /\d\d/.test(text) && (isInDateColumn || !/^-?\d{1,6}([.,]\d+)?$/.test(text));
  return canBeDate && DATE_ORDERS.some((order) => parseDateCell(text, order) !== null);
}

/** Returns whether `text` has the three fields of a date, whatever their values. */
export function hasDateShape(text: string): boolean {
  return splitFields(text, 'dayFirst').filter((field) => /\d/.test(field)).length >= 2;
}

export function fromSerialNumber(serialNumber: number): CalendarDate {
  return fromDayNumber(Math.floor(serialNumber) - EPOCH_SERIAL_NUMBER);
}

function splitFields(text: string, order: DateOrder): string[] {
  if (text.length > MAX_CELL_LENGTH) {
    return [];
  }
  const plainText = foldText(
    normalizeDigits(text)
      .replace(/[年月년월]/g, '-')
      .replace(/^'|'$|[日일]/g, ''),
  )
    .replace(/(?<=\d)(st|nd|rd|th)\b| de(?= )/g, '')
    .replace(/^(\d{4}):(\d\d):/, '$1-$2-')
    .replace(/\s+/g, ' ');
  const digits = COMPACT_PATTERN.exec(plainText)?.[1];
  const compactFieldsPattern = order === 'yearFirst' ? /^(\d+)(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d+)$/;
  const match = digits === undefined ? SEPARATED_PATTERN.exec(plainText) : compactFieldsPattern.exec(digits);
  return match?.slice(1) ?? [];
}

function joinFields([first = '', second = '', third = '']: string[], order: DateOrder): string {
  const { year, month, day } = {
    dayFirst: { year: third, month: second, day: first },
    monthFirst: { year: third, month: first, day: second },
    yearFirst: { year: first, month: second, day: third },
  }[order];
  const century = Number(year) >= MIN_TWO_DIGIT_YEAR_OF_1900S ? '19' : '20';
  const monthNumber = /^\d/.test(month)
    ? month
    : String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1);
  return `${year.length === 2 ? century : ''}${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
