/** The symbols that the official app shows, by ISO 4217 code. VND is an addition: Actual does not list it. */
const CURRENCY_SYMBOLS = new Map(
  Object.entries({
    AED: 'د.إ',
    ARS: 'Arg$',
    AUD: 'A$',
    BDT: '৳',
    BRL: 'R$',
    BYN: 'Br',
    CAD: 'CA$',
    CHF: 'CHF',
    CLP: 'CLP$',
    CNY: '¥',
    COP: 'Col$',
    CRC: '₡',
    CZK: 'Kč',
    DKK: 'kr',
    DOP: 'RD$',
    EGP: 'ج.م',
    EUR: '€',
    GBP: '£',
    GTQ: 'Q',
    HKD: 'HK$',
    HUF: 'Ft',
    IDR: 'Rp',
    ILS: '₪',
    INR: '₹',
    IRR: '﷼',
    JMD: 'J$',
    JPY: '¥',
    KRW: '₩',
    LKR: 'Rs.',
    MDL: 'L',
    MKD: 'ден',
    MXN: '$',
    MYR: 'RM',
    NOK: 'kr',
    PEN: 'S/',
    PHP: '₱',
    PKR: 'Rs.',
    PLN: 'zł',
    QAR: 'ر.ق',
    RON: 'lei',
    RSD: 'дин',
    RUB: '₽',
    SAR: 'ر.س',
    SEK: 'kr',
    SGD: 'S$',
    THB: '฿',
    TRY: '₺',
    TWD: 'NT$',
    TZS: 'TSh',
    UAH: '₴',
    USD: '$',
    UYU: '$U',
    UZS: 'UZS',
    VND: '₫',
    ZAR: 'R',
  }),
);

const ZERO_DECIMAL_CURRENCY_CODES = ['IRR', 'JPY', 'KRW', 'VND'];

/** Empty for an unknown code, and for the empty code of a budget without a currency. */
export function getCurrencySymbol(currencyCode: string): string {
  return CURRENCY_SYMBOLS.get(currencyCode) ?? '';
}

/** This affects display and entry only. Stored amounts are major units × 100 in every currency. */
export function isZeroDecimalCurrency(currencyCode: string): boolean {
  return ZERO_DECIMAL_CURRENCY_CODES.includes(currencyCode);
}
