import { getCurrencySymbol } from './currencies';

const ISO_CURRENCY_CODES = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP
  CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT
  MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV
  WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

/** These codes are also words, so they count as a currency only in capitals. */
const WORD_LIKE_CODES = ['ALL', 'BAM', 'BOB', 'COP', 'CUP', 'GEL', 'MAD', 'MOP', 'PEN', 'SOS', 'TOP', 'TRY'];

/** Symbols that phones and banks use in addition to Actual's. The most common currency of a symbol is first. */
const CODES_BY_SYMBOL: Record<string, string> = {
  $: 'USD ARS AUD BBD BMD BND BSD BZD CAD CLP COP DOP FJD HKD JMD MXN NAD NZD SGD TTD TWD UYU XCD',
  US$: 'USD',
  AU$: 'AUD',
  C$: 'CAD NIO',
  MX$: 'MXN',
  NZ$: 'NZD',
  SG$: 'SGD',
  '£': 'GBP EGP',
  'E£': 'EGP',
  '¥': 'JPY CNY',
  'JP¥': 'JPY',
  'CN¥': 'CNY',
  円: 'JPY',
  元: 'CNY TWD',
  RMB: 'CNY',
  人民币: 'CNY',
  RUR: 'RUB',
  원: 'KRW',
  kr: 'SEK DKK NOK ISK',
  Fr: 'CHF',
  SFr: 'CHF',
  Rs: 'INR LKR MUR NPR PKR',
  TL: 'TRY',
  đ: 'VND',
  VNĐ: 'VND',
  руб: 'RUB BYN',
  грн: 'UAH',
  лв: 'BGN',
  KSh: 'KES',
  Tk: 'BDT',
  NIS: 'ILS',
  euro: 'EUR',
  euros: 'EUR',
  '₦': 'NGN',
  '₸': 'KZT',
  '₾': 'GEL',
  '₼': 'AZN',
  '₲': 'PYG',
  'GH₵': 'GHS',
};

const CODES_BY_MARKER_KEY = groupCodesByMarkerKey();

/** Returns the currencies that the symbol or ISO code `marker` can mean, the most common first, or [] for other text. */
export function findCurrencyCodes(marker: string): string[] {
  const key = toMarkerKey(marker);
  if (key === '' || (WORD_LIKE_CODES.includes(key) && !marker.startsWith(key))) {
    return [];
  }
  return CODES_BY_MARKER_KEY.get(key) ?? [];
}

function groupCodesByMarkerKey(): Map<string, string[]> {
  const codesByKey = new Map<string, string[]>();
  for (const code of ISO_CURRENCY_CODES) {
    for (const key of new Set([code, toMarkerKey(getCurrencySymbol(code))])) {
      codesByKey.set(key, [...(codesByKey.get(key) ?? []), code]);
    }
  }
  Object.entries(CODES_BY_SYMBOL).forEach(([symbol, codes]) => codesByKey.set(toMarkerKey(symbol), codes.split(' ')));
  return codesByKey;
}

/** Returns `marker` without letter case, character width and trailing punctuation, so that "Rs." and "RS" are equal. */
function toMarkerKey(marker: string): string {
  return marker
    .normalize('NFKC')
    .replace(/[.,;!]+$/, '')
    .toUpperCase();
}
