import { defineFunction, type FormulaFormat, type FunctionTable } from './define-function';
import { throwUnsupported } from './formula-error';
import { toBoolean, toInteger, toNumber, toText } from './formula-value';
import { fromSerialDate } from './serial-date';

/** The range that `Number.prototype.toFixed` accepts. */
const MAX_DECIMAL_COUNT = 100;

function toFixedText(value: number, decimalCount: number): string {
  return decimalCount >= 0 && decimalCount <= MAX_DECIMAL_COUNT
    ? value.toFixed(decimalCount)
    : throwUnsupported(`FIXED(…, ${decimalCount})`);
}

function formatNumber(
  value: number,
  decimalCount: number,
  { groupSeparator, decimalSeparator }: Pick<FormulaFormat, 'groupSeparator' | 'decimalSeparator'>,
): string {
  const [wholePart = '', fraction] = toFixedText(value, decimalCount).split('.');
  const groupedPart = wholePart.replace(/\B(?=(\d{3})+$)/g, () => groupSeparator);
  return fraction === undefined ? groupedPart : groupedPart + decimalSeparator + fraction;
}

function formatByDatePattern(serialDate: number, pattern: string): string {
  const [year = '', month = '', day = ''] = fromSerialDate(serialDate).split('-');
  const fields = new Map([
    ['yyyy', year],
    ['yy', year.slice(2)],
    ['mm', month],
    ['m', String(Number(month))],
    ['dd', day],
    ['d', String(Number(day))],
  ]);
  return pattern.replace(
    /y+|m+|d+|h+|s+|a\/p|\\/gi,
    (token) => fields.get(token.toLowerCase()) ?? throwUnsupported(`TEXT(…, "${pattern}")`),
  );
}

/** Replaces the first run of `0` and `#`. As in Actual, the rest of `pattern` is literal, also a comma or `%`. */
function formatByNumberPattern(value: number, pattern: string): string {
  const countZeros = (placeholders: string): number => placeholders.replaceAll('#', '').length;
  return pattern.replace(/[#0]+(\.[#0]*)?/, (placeholders) => {
    const [wholePattern = '', fractionPattern = ''] = placeholders.split('.');
    const [wholePart = '', fraction = ''] = String(Number(toFixedText(value, fractionPattern.length))).split('.');
    const paddedPart = wholePart.padStart(countZeros(wholePattern), '0');
    return fractionPattern === '' ? paddedPart : `${paddedPart}.${fraction.padEnd(countZeros(fractionPattern), '0')}`;
  });
}

export const FORMAT_FUNCTIONS: FunctionTable = {
  TEXT: defineFunction([toNumber, toText], ([value, pattern]) =>
    /[ymdhs\\]/i.test(pattern) ? formatByDatePattern(value, pattern) : formatByNumberPattern(value, pattern),
  ),
  FIXED: defineFunction([toNumber, [toInteger, 0]], (args) => toFixedText(...args)),

  FORMATNUMBER: (args, context) => {
    const format = context.getFormat();
    return defineFunction(
      [
        toNumber,
        [toInteger, format.numberDecimalCount],
        [toText, format.groupSeparator],
        [toText, format.decimalSeparator],
      ],
      ([value, decimalCount, groupSeparator, decimalSeparator]) =>
        formatNumber(value, decimalCount, { groupSeparator, decimalSeparator }),
    )(args, context);
  },

  FORMATCURRENCY: (args, context) => {
    const format = context.getFormat();
    return defineFunction(
      [
        toNumber,
        [toText, format.currencySymbol],
        [toInteger, format.currencyDecimalCount],
        [toText, format.groupSeparator],
        [toText, format.decimalSeparator],
        [toText, format.symbolPosition],
        [toBoolean, format.hasSymbolSpace],
      ],
      ([value, symbol, decimalCount, groupSeparator, decimalSeparator, position, hasSpace]) => {
        const digits = formatNumber(Math.abs(value), decimalCount, { groupSeparator, decimalSeparator });
        const isSymbolAfter = position === 'after' || (position !== 'before' && format.symbolPosition === 'after');
        const parts = isSymbolAfter ? [digits, symbol] : [symbol, digits];
        return (value < 0 ? '-' : '') + parts.join(hasSpace ? '\u202f' : '');
      },
    )(args, context);
  },
};
