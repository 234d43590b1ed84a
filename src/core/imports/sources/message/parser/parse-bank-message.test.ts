import * as fc from 'fast-check';
import thirdSet from './bank-messages-third-set.cases.json';
import firstSet from './bank-messages.cases.json';
import secondSet from './bank-messages-second-set.cases.json';
import { MAX_MESSAGE_LENGTH, parseBankMessage } from './parse-bank-message';

const CASES = [...firstSet.cases, ...secondSet.cases, ...thirdSet.cases];

const parseText = (text, currencyCode = 'USD') => parseBankMessage({ title: null, text }, { currencyCode });

describe('parseBankMessage', () => {
  it.each(CASES)('reads $text', ({ title, text, currencyCode, expected }) => {
    expect(parseBankMessage({ title, text }, { currencyCode })).toEqual(expected);
  });

  it('distinguishes the merchant from a wallet’s name and the amount from the balance', () => {
    const payment = parseText('Rs 310 spent from Meal wallet, card xx5521 at Tiffin Box. Bal Rs 2750', 'INR');

    expect(payment).toMatchObject({ amount: -31000, cardSuffix: '5521', merchant: 'Tiffin Box' });
  });

  it('ignores a keyword in the merchant’s name', () => {
    expect(parseText('A $9.00 transaction at REFUND REMINDER LLC on card ending 4410').amount).toBe(-900);
  });

  it.each([
    '$17.40 spent at Maple Hardware. So far this month that makes $240.10 on Home.',
    '$17.40 spent using Card XX3007 on WEB SHOP. Avl Limit: $1,450.00. To convert this txn to EMI, call us.',
    'You spent $17.40 at OFFER UP with card ending 31005. Earn 5x points when you book travel.',
    '$17.40 debited from A/c XX4521 for STREAMCO. Next debit is due on 07-02-27.',
  ])('reads the payment before the offer, total or reminder in %j', (text) => {
    expect(parseText(text).amount).toBe(-1740);
  });

  it.each([
    'Your Direct Debit of $39.00 to PHONE CO was returned unpaid. Account ending 2210.',
    'Your $35.00 purchase at GYM CO on card ending in 2210 was cancelled.',
    'Your transfer of $200.00 to account ending 5512 has not been sent.',
    'Your a/c XX1234 is not debited for $500.00.',
    'Get a $10.00 credit on card ending 2210. Offer ends soon.',
    'Your credit card 2210 bill is $500.00. Payment is due on 5 Feb.',
    'Purchase of $842.10 at SHOP with card 2210. Was this you?',
    'Txn of $50.00 at SHOP. OTP 120934 is valid up to 5 minutes.',
  ])('finds no payment in %j', (text) => {
    expect(parseText(text)).toBeNull();
  });

  it.each([
    'Your order was cancelled and $35.00 was refunded to card ending 2210.',
    '$35.00 reversed to a/c XX1234 for failed transaction.',
  ])('reads the refund in %j', (text) => {
    expect(parseText(text).amount).toBe(3500);
  });

  it.each([
    ['Thank you for your payment of $250.00 on your credit card ending 2210.', 25000],
    ['Thank you for your payment of $250.00 to PHONE CO with card ending 2210.', -25000],
  ])('reads %j as %i', (text, expectedAmount) => {
    expect(parseText(text).amount).toBe(expectedAmount);
  });

  it.each(['Paid €25.00 at Blue Note. A fee of $0.23 applied.', '€25.00 at Blue Note. You’ve spent $52.10 today'])(
    'does not take the second amount of %j for a conversion',
    (text) => {
      expect(parseText(text)).toMatchObject({ amount: -2500, currencyCode: 'EUR' });
    },
  );

  it('reads an amount with group separators and no currency', () => {
    expect(parseText('TK 19034xxx5018 So tien GD:-185,000 So du:12,450,300', 'VND').amount).toBe(-18_500_000);
  });

  it.each([
    ['You paid Corner Laundry $18.00', 'Corner Laundry'],
    ['Your card has been charged for a Transaction of $23.50.', null],
  ])('finds in %j the merchant %j', (text, expectedMerchant) => {
    expect(parseText(text).merchant).toBe(expectedMerchant);
  });

  it('spells a merchant the same with either apostrophe', () => {
    expect(parseText('You spent $5.00 at Baker’s Corner.').merchant).toBe("Baker's Corner");
  });

  it('refuses a text above the length limit', () => {
    expect(parseText('You spent $5.00 at SHOP.'.padEnd(MAX_MESSAGE_LENGTH + 1))).toBeNull();
  });

  it.each(['1', '1 ', '$1 ', 'x', '*', 'at ', 'card 123 ', '1,', 'A\n'])(
    'returns quickly for %j repeated',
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
