import * as fc from 'fast-check';
import firstSet from './bank-messages.cases.json';
import secondSet from './bank-messages-second-set.cases.json';
import { MAX_MESSAGE_LENGTH, parseBankMessage } from './parse-bank-message';

const CASES = [...firstSet.cases, ...secondSet.cases];

const parseText = (text, currencyCode = 'USD') => parseBankMessage({ title: null, text }, { currencyCode });

describe('parseBankMessage', () => {
  it.each(CASES)('reads $text', ({ title, text, currencyCode, expected }) => {
    expect(parseBankMessage({ title, text }, { currencyCode })).toEqual(expected);
  });

  it('tells the merchant from a wallet’s name and the amount from the balance', () => {
    const payment = parseText('Rs 310 spent from Meal wallet, card xx5521 at Tiffin Box. Bal Rs 2750', 'INR');

    expect(payment).toMatchObject({ amount: -31000, cardSuffix: '5521', merchant: 'Tiffin Box' });
  });

  it('ignores a keyword in the merchant’s name', () => {
    expect(parseText('A $9.00 transaction at REFUND REMINDER LLC on card ending 4410').amount).toBe(-900);
  });

  it('refuses a text above the length limit', () => {
    expect(parseText('You spent $5.00 at SHOP.'.padEnd(MAX_MESSAGE_LENGTH + 1))).toBeNull();
  });

  it.each(['1', '1 ', '$1 ', 'x', '*', 'at ', 'card 123 ', '1,', 'A\n'])(
    'answers quickly for %j repeated',
    (fragment) => {
      const text = 'Spent $5 '.padEnd(MAX_MESSAGE_LENGTH, fragment);
      const startUsage = process.cpuUsage();

      parseText(text);

      expect(process.cpuUsage(startUsage).user).toBeLessThan(500_000);
    },
  );

  it('returns null or a valid payment without a card number for any mix of fragments', async () => {
    const fragmentArbitrary = fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...CASES.flatMap(({ text }) => text.split(' '))) },
      {
        weight: 2,
        arbitrary: fc.constantFrom(
          '4000123456789010',
          '4000 1234 5678 9010',
          'spent $5.00 at',
          '$99999999999999999999',
        ),
      },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 6 }) },
    );
    const isValid = ({ amount, cardSuffix, accountSuffix, merchant }) =>
      Number.isSafeInteger(amount) &&
      amount !== 0 &&
      [cardSuffix, accountSuffix].every((suffix) => suffix === null || /^\d{3,4}$/.test(suffix)) &&
      !/(\d ?){12}/.test(merchant);
    const property = fc.property(fc.array(fragmentArbitrary, { maxLength: 30, size: 'max' }), (fragments) => {
      const payment = parseText(fragments.join(' '));

      expect(payment === null || isValid(payment)).toBe(true);
    });

    await fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});
