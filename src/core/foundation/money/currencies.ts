import { AMOUNT_SCALE, type Amount } from './amount';
import type { MoneyFormat } from './format-money';
import type { NumberFormat } from './number-format';

export interface Currency extends Pick<MoneyFormat, 'symbolPosition' | 'hasSymbolSpace' | 'numberFormat'> {
  /** The ISO 4217 code. */
  code: string;
  name: string;
  symbol: string;
}

type CurrencyRow = [code: string, name: string, symbol: string, position: Currency['symbolPosition'], NumberFormat];

const CURRENCY_ROWS: CurrencyRow[] = [
  ['AED', 'UAE Dirham', 'د.إ', 'after', 'comma-dot'],
  ['ARS', 'Argentine Peso', 'Arg$', 'before', 'dot-comma'],
  ['AUD', 'Australian Dollar', 'A$', 'before', 'comma-dot'],
  ['BDT', 'Bangladeshi Taka', '৳', 'before', 'comma-dot-in'],
  ['BRL', 'Brazilian Real', 'R$', 'before', 'dot-comma'],
  ['BYN', 'Belarusian Ruble', 'Br', 'after', 'space-comma'],
  ['CAD', 'Canadian Dollar', 'CA$', 'before', 'comma-dot'],
  ['CHF', 'Swiss Franc', 'CHF', 'before', 'apostrophe-dot'],
  ['CLP', 'Chilean Peso', 'CLP$', 'before', 'dot-comma'],
  ['CNY', 'Chinese Yuan', '¥', 'before', 'comma-dot'],
  ['COP', 'Colombian Peso', 'Col$', 'before', 'dot-comma'],
  ['CRC', 'Costa Rican Colón', '₡', 'before', 'space-comma'],
  ['CZK', 'Czech Koruna', 'Kč', 'after', 'space-comma'],
  ['DKK', 'Danish Krone', 'kr', 'after', 'dot-comma'],
  ['DOP', 'Dominican Peso', 'RD$', 'before', 'comma-dot'],
  ['EGP', 'Egyptian Pound', 'ج.م', 'after', 'comma-dot'],
  ['EUR', 'Euro', '€', 'after', 'dot-comma'],
  ['GBP', 'British Pound', '£', 'before', 'comma-dot'],
  ['GTQ', 'Guatemalan Quetzal', 'Q', 'before', 'comma-dot'],
  ['HKD', 'Hong Kong Dollar', 'HK$', 'before', 'comma-dot'],
  ['HUF', 'Hungarian Forint', 'Ft', 'after', 'space-comma'],
  ['IDR', 'Indonesian Rupiah', 'Rp', 'before', 'dot-comma'],
  ['ILS', 'Israeli New Shekel', '₪', 'before', 'comma-dot'],
  ['INR', 'Indian Rupee', '₹', 'before', 'comma-dot-in'],
  ['IRR', 'Iranian Rial', '﷼', 'after', 'comma-dot'],
  ['JMD', 'Jamaican Dollar', 'J$', 'before', 'comma-dot'],
  ['JPY', 'Japanese Yen', '¥', 'before', 'comma-dot'],
  ['KRW', 'South Korean Won', '₩', 'before', 'comma-dot'],
  ['LKR', 'Sri Lankan Rupee', 'Rs.', 'before', 'comma-dot'],
  ['MDL', 'Moldovan Leu', 'L', 'after', 'dot-comma'],
  ['MKD', 'Macedonian Denar', 'ден', 'after', 'dot-comma'],
  ['MXN', 'Mexican Peso', '$', 'before', 'comma-dot'],
  ['MYR', 'Malaysian Ringgit', 'RM', 'before', 'comma-dot'],
  ['NOK', 'Norwegian Krone', 'kr', 'after', 'space-comma'],
  ['PEN', 'Peruvian Sol', 'S/', 'before', 'comma-dot'],
  ['PHP', 'Philippine Peso', '₱', 'before', 'comma-dot'],
  ['PKR', 'Pakistani Rupee', 'Rs.', 'before', 'comma-dot'],
  ['PLN', 'Polish Zloty', 'zł', 'after', 'space-comma'],
  ['QAR', 'Qatari Riyal', 'ر.ق', 'after', 'comma-dot'],
  ['RON', 'Romanian Leu', 'lei', 'after', 'dot-comma'],
  ['RSD', 'Serbian Dinar', 'дин', 'after', 'dot-comma'],
  ['RUB', 'Russian Ruble', '₽', 'after', 'space-comma'],
  ['SAR', 'Saudi Riyal', 'ر.س', 'after', 'comma-dot'],
  ['SEK', 'Swedish Krona', 'kr', 'after', 'space-comma'],
  ['SGD', 'Singapore Dollar', 'S$', 'before', 'comma-dot'],
  ['THB', 'Thai Baht', '฿', 'before', 'comma-dot'],
  ['TRY', 'Turkish Lira', '₺', 'before', 'dot-comma'],
  ['TWD', 'New Taiwan Dollar', 'NT$', 'before', 'comma-dot'],
  ['TZS', 'Tanzanian Shilling', 'TSh', 'before', 'comma-dot'],
  ['UAH', 'Ukrainian Hryvnia', '₴', 'after', 'space-comma'],
  ['USD', 'US Dollar', '$', 'before', 'comma-dot'],
  ['UYU', 'Uruguayan Peso', '$U', 'before', 'dot-comma'],
  ['UZS', 'Uzbekistani Som', 'UZS', 'after', 'space-comma'],
  ['VND', 'Vietnamese Dong', '₫', 'after', 'dot-comma'],
  ['ZAR', 'South African Rand', 'R', 'before', 'space-comma'],
];

/** The official app's currencies, with its symbols and default formats. VND is an addition: Actual does not list it. */
export const CURRENCIES: Currency[] = CURRENCY_ROWS.map(([code, name, symbol, symbolPosition, numberFormat]) => ({
  code,
  name,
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

/** Empty for an unknown code, and for the empty code of a budget without a currency. */
export function getCurrencySymbol(currencyCode: string): string {
  return findCurrency(currencyCode)?.symbol ?? '';
}

/** This affects display, entry and rounding. Stored amounts are major units × 100 in every currency. */
export function isZeroDecimalCurrency(currencyCode: string): boolean {
  return ZERO_DECIMAL_CURRENCY_CODES.includes(currencyCode);
}

/** Returns the smallest amount that can be paid in `currencyCode`: 100 for one yen, and 1 for one cent. */
export function getMinorUnit(currencyCode: string): Amount {
  return isZeroDecimalCurrency(currencyCode) ? AMOUNT_SCALE : 1;
}
