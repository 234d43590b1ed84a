import { AMOUNT_SCALE, type Amount } from './amount';
import { NUMBER_FORMAT_SEPARATORS, type NumberFormat } from './number-format';

export interface MoneyFormat {
  numberFormat: NumberFormat;
  /** Empty when the budget has no currency. */
  currencySymbol: string;
  symbolPosition: 'before' | 'after';
  hasSymbolSpace: boolean;
  isFractionHidden: boolean;
  /** The Hide Balances setting. */
  isHidden: boolean;
}

export interface FormatMoneyOptions {
  /** Summaries show the currency symbol; columns do not. */
  showSymbol?: boolean;
  showPlusSign?: boolean;
  /** Rounds an estimate to whole units, whatever the budget's preference. */
  hideFraction?: boolean;
}

export const HIDDEN_AMOUNT_TEXT = '•••';

const NARROW_NO_BREAK_SPACE = '\u202f';
const LEFT_TO_RIGHT_MARK = '\u200e';
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff\ufb50-\ufdff]/;

/**
 * Formats `amount` for screens, labels, widgets and notifications. An amount that would round to 0 keeps its decimals,
 * so that a warning never appears beside a displayed zero.
 */
export function formatMoney(amount: Amount, format: MoneyFormat, options: FormatMoneyOptions = {}): string {
  if (format.isHidden) {
    return HIDDEN_AMOUNT_TEXT;
  }
  const roundsToZero = amount !== 0 && Math.abs(amount) < AMOUNT_SCALE / 2;
  const isFractionHidden = (format.isFractionHidden || options.hideFraction === true) && !roundsToZero;
  const roundingUnit = isFractionHidden ? AMOUNT_SCALE : 1;
  const magnitude = Math.round(Math.abs(amount) / roundingUnit) * roundingUnit;
  const digits = formatMagnitude(magnitude, { ...format, isFractionHidden });
  const text = options.showSymbol ? addCurrencySymbol(digits, format) : digits;
  if (magnitude === 0) {
    return text;
  }
  if (amount < 0) {
    return `−${text}`;
  }
  return options.showPlusSign ? `+${text}` : text;
}

function formatMagnitude(magnitude: Amount, { numberFormat, isFractionHidden }: MoneyFormat): string {
  const { groupSeparator, decimalSeparator } = NUMBER_FORMAT_SEPARATORS[numberFormat];
  const groupBoundaryPattern = numberFormat === 'comma-dot-in' ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const wholeUnits = String(Math.floor(magnitude / AMOUNT_SCALE)).replace(groupBoundaryPattern, groupSeparator);
  const fraction = String(magnitude % AMOUNT_SCALE).padStart(2, '0');
  return isFractionHidden ? wholeUnits : wholeUnits + decimalSeparator + fraction;
}

function addCurrencySymbol(digits: string, { currencySymbol, symbolPosition, hasSymbolSpace }: MoneyFormat): string {
  const space = hasSymbolSpace && currencySymbol !== '' ? NARROW_NO_BREAK_SPACE : '';
  // Without the marks, a right-to-left symbol would reorder the sign and the digits around it.
  const mark = ARABIC_SCRIPT_PATTERN.test(currencySymbol) ? LEFT_TO_RIGHT_MARK : '';
  const symbol = mark + currencySymbol + mark;
  return symbolPosition === 'before' ? symbol + space + digits : digits + space + symbol;
}
