import type { LazyText } from '../i18n/translator';
import { AMOUNT_SCALE, type Amount } from './amount';
import type { MoneyFormat } from './format-money';
import type { NumberFormat } from './number-format';

export interface Currency extends Pick<MoneyFormat, 'symbolPosition' | 'hasSymbolSpace' | 'numberFormat'> {
  /** The ISO 4217 code. */
  code: string;
  getName: LazyText;
  symbol: string;
}

type CurrencyRow = [
  code: string,
  getName: LazyText,
  symbol: string,
  position: Currency['symbolPosition'],
  NumberFormat,
];

const CURRENCY_ROWS: CurrencyRow[] = [
  ['AED', (t) => t('UAE Dirham'), 'د.إ', 'after', 'comma-dot'],
  ['ARS', (t) => t('Argentine Peso'), 'Arg$', 'before', 'dot-comma'],
  ['AUD', (t) => t('Australian Dollar'), 'A$', 'before', 'comma-dot'],
  ['BDT', (t) => t('Bangladeshi Taka'), '৳', 'before', 'comma-dot-in'],
  ['BRL', (t) => t('Brazilian Real'), 'R$', 'before', 'dot-comma'],
  ['BYN', (t) => t('Belarusian Ruble'), 'Br', 'after', 'space-comma'],
  ['CAD', (t) => t('Canadian Dollar'), 'CA$', 'before', 'comma-dot'],
  ['CHF', (t) => t('Swiss Franc'), 'CHF', 'before', 'apostrophe-dot'],
  ['CLP', (t) => t('Chilean Peso'), 'CLP$', 'before', 'dot-comma'],
  ['CNY', (t) => t('Chinese Yuan'), '¥', 'before', 'comma-dot'],
  ['COP', (t) => t('Colombian Peso'), 'Col$', 'before', 'dot-comma'],
  ['CRC', (t) => t('Costa Rican Colón'), '₡', 'before', 'space-comma'],
  ['CZK', (t) => t('Czech Koruna'), 'Kč', 'after', 'space-comma'],
  ['DKK', (t) => t('Danish Krone'), 'kr', 'after', 'dot-comma'],
  ['DOP', (t) => t('Dominican Peso'), 'RD$', 'before', 'comma-dot'],
  ['EGP', (t) => t('Egyptian Pound'), 'ج.م', 'after', 'comma-dot'],
  ['EUR', (t) => t('Euro'), '€', 'after', 'dot-comma'],
  ['GBP', (t) => t('British Pound'), '£', 'before', 'comma-dot'],
  ['GTQ', (t) => t('Guatemalan Quetzal'), 'Q', 'before', 'comma-dot'],
  ['HKD', (t) => t('Hong Kong Dollar'), 'HK$', 'before', 'comma-dot'],
  ['HUF', (t) => t('Hungarian Forint'), 'Ft', 'after', 'space-comma'],
  ['IDR', (t) => t('Indonesian Rupiah'), 'Rp', 'before', 'dot-comma'],
  ['ILS', (t) => t('Israeli New Shekel'), '₪', 'before', 'comma-dot'],
  ['INR', (t) => t('Indian Rupee'), '₹', 'before', 'comma-dot-in'],
  ['IRR', (t) => t('Iranian Rial'), '﷼', 'after', 'comma-dot'],
  ['JMD', (t) => t('Jamaican Dollar'), 'J$', 'before', 'comma-dot'],
  ['JPY', (t) => t('Japanese Yen'), '¥', 'before', 'comma-dot'],
  ['KRW', (t) => t('South Korean Won'), '₩', 'before', 'comma-dot'],
  ['LKR', (t) => t('Sri Lankan Rupee'), 'Rs.', 'before', 'comma-dot'],
  ['MDL', (t) => t('Moldovan Leu'), 'L', 'after', 'dot-comma'],
  ['MKD', (t) => t('Macedonian Denar'), 'ден', 'after', 'dot-comma'],
  ['MXN', (t) => t('Mexican Peso'), '$', 'before', 'comma-dot'],
  ['MYR', (t) => t('Malaysian Ringgit'), 'RM', 'before', 'comma-dot'],
  ['NOK', (t) => t('Norwegian Krone'), 'kr', 'after', 'space-comma'],
  ['PEN', (t) => t('Peruvian Sol'), 'S/', 'before', 'comma-dot'],
  ['PHP', (t) => t('Philippine Peso'), '₱', 'before', 'comma-dot'],
  ['PKR', (t) => t('Pakistani Rupee'), 'Rs.', 'before', 'comma-dot'],
  ['PLN', (t) => t('Polish Zloty'), 'zł', 'after', 'space-comma'],
  ['QAR', (t) => t('Qatari Riyal'), 'ر.ق', 'after', 'comma-dot'],
  ['RON', (t) => t('Romanian Leu'), 'lei', 'after', 'dot-comma'],
  ['RSD', (t) => t('Serbian Dinar'), 'дин', 'after', 'dot-comma'],
  ['RUB', (t) => t('Russian Ruble'), '₽', 'after', 'space-comma'],
  ['SAR', (t) => t('Saudi Riyal'), 'ر.س', 'after', 'comma-dot'],
  ['SEK', (t) => t('Swedish Krona'), 'kr', 'after', 'space-comma'],
  ['SGD', (t) => t('Singapore Dollar'), 'S$', 'before', 'comma-dot'],
  ['THB', (t) => t('Thai Baht'), '฿', 'before', 'comma-dot'],
  ['TRY', (t) => t('Turkish Lira'), '₺', 'before', 'dot-comma'],
  ['TWD', (t) => t('New Taiwan Dollar'), 'NT$', 'before', 'comma-dot'],
  ['TZS', (t) => t('Tanzanian Shilling'), 'TSh', 'before', 'comma-dot'],
  ['UAH', (t) => t('Ukrainian Hryvnia'), '₴', 'after', 'space-comma'],
  ['USD', (t) => t('US Dollar'), '$', 'before', 'comma-dot'],
  ['UYU', (t) => t('Uruguayan Peso'), '$U', 'before', 'dot-comma'],
  ['UZS', (t) => t('Uzbekistani Som'), 'UZS', 'after', 'space-comma'],
  ['VND', (t) => t('Vietnamese Dong'), '₫', 'after', 'dot-comma'],
  ['ZAR', (t) => t('South African Rand'), 'R', 'before', 'space-comma'],
];

/** The official app's currencies, with its symbols and default formats. VND is an addition: Actual does not list it. */
export const CURRENCIES: Currency[] = CURRENCY_ROWS.map(([code, getName, symbol, symbolPosition, numberFormat]) => ({
  code,
  getName,
  symbol,
  symbolPosition,
  hasSymbolSpace: symbolPosition === 'after' || symbol === code,
  numberFormat,
}));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

const ZERO_DECIMAL_CURRENCY_CODES = ['IRR', 'JPY', 'KRW', 'VND'];

export function findCurrency(currencyCode: string): Currency | null {
  return CURRENCIES_BY_CODE.get(currencyCode) ?? null;
}

/** Returns the symbol of `currencyCode`, or '' for an unknown code and for a budget without a currency. */
export function getCurrencySymbol(currencyCode: string): string {
  return findCurrency(currencyCode)?.symbol ?? '';
}

/** Returns whether `currencyCode` is shown, typed and rounded without decimals. It is still stored as major units × 100. */
export function isZeroDecimalCurrency(currencyCode: string): boolean {
  return ZERO_DECIMAL_CURRENCY_CODES.includes(currencyCode);
}

/** Returns the smallest amount that can be paid in `currencyCode`: 100 for one yen, and 1 for one cent. */
export function getMinorUnit(currencyCode: string): Amount {
  return isZeroDecimalCurrency(currencyCode) ? AMOUNT_SCALE : 1;
}
