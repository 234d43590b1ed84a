import { throwError, throwUnsupported } from './formula-error';
import { parseSerialDate } from './serial-date';

/** Null is an omitted argument. */
export type Scalar = number | string | boolean | null;

export type FormulaValue = Scalar | Scalar[];

const NUMBER_PATTERN = /^(\$?)\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?)\s*([$%]?)$/;

/** Parses a number, a percentage, a dollar amount, a date or a time. Returns null for other text. */
export function parseNumber(text: string): number | null {
  const [, prefix, digits, suffix] = NUMBER_PATTERN.exec(text.trim()) ?? [];
  if (digits === undefined || (prefix && suffix)) {
    return parseSerialDate(text.trim());
  }
  return suffix === '%' ? Number(digits) / 100 : Number(digits);
}

function parseBoolean(text: string): boolean | null {
  return /^(true|false)$/i.test(text) ? text.toLowerCase() === 'true' : null;
}

/** Returns the value of a spreadsheet cell into which `text` was typed. A leading apostrophe marks literal text. */
export function parseCellText(text: string): Scalar {
  return text.startsWith("'") ? text.slice(1) : (parseBoolean(text) ?? parseNumber(text) ?? text);
}

/** Returns `value`, or the only item of a list. A longer list would need the array arithmetic of a spreadsheet. */
export function toScalar(value: FormulaValue): Scalar {
  if (!Array.isArray(value)) {
    return value;
  }
  return value.length > 1 ? throwUnsupported('{…}') : (value[0] ?? null);
}

export function toNumber(value: FormulaValue): number {
  const scalar = toScalar(value);
  return typeof scalar === 'string' && scalar !== '' ? (parseNumber(scalar) ?? throwError('VALUE')) : Number(scalar);
}

export function toInteger(value: FormulaValue): number {
  return Math.trunc(toNumber(value));
}

export function toText(value: FormulaValue): string {
  const scalar = toScalar(value);
  return typeof scalar === 'boolean' ? String(scalar).toUpperCase() : String(scalar ?? '');
}

export function toBoolean(value: FormulaValue): boolean {
  const scalar = toScalar(value);
  return typeof scalar === 'string' && scalar !== '' ? (parseBoolean(scalar) ?? throwError('VALUE')) : Boolean(scalar);
}

/** Converts a single value to a number. Of a list, it keeps the items that are numbers. */
export function toNumbers(value: FormulaValue): number[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'number') : [toNumber(value)];
}
