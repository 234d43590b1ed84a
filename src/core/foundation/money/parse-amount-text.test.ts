import * as fc from 'fast-check';
import { cases } from './amount-texts.cases.json';
import { getCurrencySymbol } from './currencies';
import { formatMoney } from './format-money';
import { NUMBER_FORMATS } from './number-format';
import { parseAmountText } from './parse-amount-text';

const USD_OPTIONS = { currencyCode: 'USD', numberFormat: 'comma-dot' };

describe('parseAmountText', () => {
  it.each(cases)('parses "$text" in a $currencyCode budget', ({ text, currencyCode, numberFormat, expected }) => {
    expect(parseAmountText(text, { currencyCode, numberFormat })).toMatchObject(expected);
  });

  it.each([
    ['6,40 €', 640, 'EUR'],
    ['7,8 €', 780, 'EUR'],
    ['318,402.66', 31840266, 'USD'],
    ['٤٥.٠٠', 4500, 'USD'],
    ['Rs.500', 50000, 'INR'],
    ['1,500円', 150000, 'JPY'],
    ['eur 12.50', 1250, 'EUR'],
    ['$12.00 CAD', 1200, 'CAD'],
    ['9,99 $ CA', 999, 'CAD'],
    ['KWD 1.250', 125, 'KWD'],
    ['12.00-', -1200, 'USD'],
    ['-0.00', 0, 'USD'],
    ['Total: 14.20', 1420, 'USD'],
    ['Coffee - $4.50', 450, 'USD'],
    ['Coffee ($4.50)', 450, 'USD'],
    ['Route 9 $14.20', 1420, 'USD'],
    ['pen 3.50', 350, 'USD'],
    ['Paid $5.00 on 07/01/2027 at 12:30 with card xx5521', 500, 'USD'],
  ])('reads "%s" as %i %s', (text, amount, currencyCode) => {
    expect(parseAmountText(text, USD_OPTIONS)).toEqual({ isOk: true, value: { amount, currencyCode } });
  });

  it.each(['$5 $6', '12€50', '€5 USD', '12.50+3'])('reports "%s" as ambiguous', (text) => {
    expect(parseAmountText(text, USD_OPTIONS)).toEqual({ isOk: false, rejection: 'ambiguous' });
  });

  it.each(['Route 9 Diner', '$1.5k', '15%', '1e21', '2027-01-07', '12:30'])('reports "%s" as invalid', (text) => {
    expect(parseAmountText(text, USD_OPTIONS)).toEqual({ isOk: false, rejection: 'invalid' });
  });

  it('rejects text of more than 500 characters', () => {
    expect(parseAmountText('$5'.padEnd(501), USD_OPTIONS)).toEqual({ isOk: false, rejection: 'invalid' });
  });

  it('reads back every amount that formatMoney shows', async () => {
    const format = fc.record({
      currencyCode: fc.constantFrom('', 'USD', 'EUR', 'CHF', 'PLN', 'LKR', 'PEN', 'UYU', 'AED', 'IRR', 'ZAR', 'NOK'),
      numberFormat: fc.constantFrom(...NUMBER_FORMATS),
      symbolPosition: fc.constantFrom('before', 'after'),
      hasSymbolSpace: fc.boolean(),
    });
    await fc.assert(
      fc.property(fc.integer(), format, (amount, options) => {
        const { currencyCode } = options;
        const moneyFormat = { ...options, currencySymbol: getCurrencySymbol(currencyCode) };
        const text = formatMoney(amount, moneyFormat, { showSymbol: true });
        expect(parseAmountText(text, options)).toEqual({ isOk: true, value: { amount, currencyCode } });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
