import * as fc from 'fast-check';
import messages from './bank-messages.cases.json';
import { MAX_MESSAGE_LENGTH, parseBankMessage } from './parse-bank-message';

const RECEIVED_DATE = '2027-01-08';

/** Adds `amount`, which is signed, and null while the magnitude or the direction is open. */
function parseText(text, currencyCode = 'USD', title = null) {
  const payment = parseBankMessage({ title, text }, { currencyCode, receivedDate: RECEIVED_DATE });
  const sign = { inflow: 1, outflow: -1 }[payment?.direction];
  return payment && { ...payment, amount: sign * payment.magnitude || null };
}

describe('parseBankMessage', () => {
  it.each(messages.cases)('reads $text', ({ title, text, currencyCode, expected }) => {
    expect(parseText(text, currencyCode, title)).toEqual(expected && expect.objectContaining(expected));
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

  it('rejects a text above the length limit', () => {
    expect(parseText('You spent $5.00 at SHOP.'.padEnd(MAX_MESSAGE_LENGTH + 1))).toBeNull();
  });

  it.each(['1', '1 ', '$1 ', 'x', '*', 'at ', 'card 123 ', '1,', 'A\n', '1/'])(
    'reads the payment before %j repeated up to the length limit',
    (fragment) => {
      expect(parseText('Spent $5.00 '.padEnd(MAX_MESSAGE_LENGTH, fragment)).direction).toBe('outflow');
    },
  );

  it('returns null or a valid payment without a card number for any mix of fragments', async () => {
    const fragmentArbitrary = fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...messages.cases.flatMap(({ text }) => text.split(' '))) },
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
    const isValid = ({ magnitude, cardSuffix, accountSuffix, merchant }) =>
      (magnitude === null || (Number.isSafeInteger(magnitude) && magnitude > 0)) &&
      [cardSuffix, accountSuffix].every((suffix) => suffix === null || /^\d{3,4}$/.test(suffix)) &&
      !/(\d ?){12}/.test(merchant);
    const property = fc.property(fc.array(fragmentArbitrary, { maxLength: 30, size: 'max' }), (fragments) => {
      const payment = parseText(fragments.join(' '));

      expect(payment === null || isValid(payment)).toBe(true);
    });

    await fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});

describe('the amount of a message', () => {
  it.each([
    ['after a date and a time', 'PINE,01/07,09:41 220******1175 Dep.:82,000 Bal.:90,500', 'KRW', 8_200_000],
    ['after a date without a year', '06.01 18:20 Card*5512 purchase 7.00 EUR', 'EUR', -700],
    ['directly before a date', 'Ac XX2210 debited by $41.00,05-01-2027 10:15:00', 'USD', -4100],
    ['after an account number that ends in a currency', 'Account 5500123456EUR credited 12.00 EUR', 'EUR', 1200],
    ['without a leading zero', 'A refund of USD .75 was made to card 2210', 'USD', 75],
    ['with a space after its sign', 'Account 5512 Amount: + 30.00 Balance: 95.00 USD', 'USD', 3000],
    ['before a percentage', 'Card 2210 used for $18.00 (+2.5% foreign fee)', 'USD', -1800],
    ['after a name that ends in digits', 'Payment via Bank24 250.00 EUR, card 2210', 'EUR', -25000],
    ['that the bank converted', 'You spent €20.00 ($21.70) at Blue Note', 'USD', -2170],
  ])('is read %s', (_title, text, currencyCode, expectedAmount) => {
    expect(parseText(text, currencyCode).amount).toBe(expectedAmount);
  });

  it('stays foreign when a later amount in the budget’s currency has an unknown label', () => {
    expect(parseText('Purchase 18.00 EUR Card*5512 BLUE NOTE Resto: 940.10 USD')).toMatchObject({
      magnitude: 1800,
      currencyCode: 'EUR',
    });
  });

  it.each([
    ['a keyword points to another amount', 'Card 2210: $900.00 line, purchase of $14.00'],
    ['it is corrected', 'Card 2210: payment updated from $1.00 to $4.00'],
    ['it only follows a balance', 'Purchase with card 2210. Available: 9.00 EUR 250.00 USD'],
    ['it has neither a currency nor a keyword', 'Purchase with card 2210 KIOSK 4.10'],
  ])('is left open when %s', (_title, text) => {
    expect(parseText(text)).toMatchObject({ magnitude: null, cardSuffix: '2210' });
  });
});

describe('the direction of a message', () => {
  it.each([
    ['Your payment of $356.23 has posted to your credit card', 'inflow'],
    ['A payment for $80.00 was applied to your Rewards Visa ending 2210', 'inflow'],
    ['Karta *2210 popolnenie 50.00 USD. Dostupno 70.00 USD', 'inflow'],
    ['Transfer of $40.00 from Sam Reed', 'inflow'],
    ['Transfer of $40.00 to Sam Reed', 'outflow'],
    ['Sam Reed has received your transfer of $40.00', 'outflow'],
    ['You’ve been sent $40.00', 'inflow'],
    ['Cashback reversal: $2.00, card 2210', 'outflow'],
    ['Card 2210 transaction: $12.00', 'outflow'],
  ])('%j is %s', (text, expectedDirection) => {
    expect(parseText(text).direction).toBe(expectedDirection);
  });

  it.each([
    ['its verb is unknown', 'Sissemakse 40.00 USD 4400***2210 Balance: 90.00 USD'],
    ['a transfer names no party', 'Transfer $40.00, card 2210'],
    ['a payment could pay the card off', 'Payment posted: $40.00, card 2210'],
    ['its keywords conflict', 'Purchase $40.00, card 2210, mobile top-up'],
    ['a reversal has a minus sign', 'Reversal -$40.00 on card 2210'],
  ])('is left open when %s', (_title, text) => {
    expect(parseText(text)).toMatchObject({ direction: null, magnitude: 4000 });
  });
});

describe(`the date of a message received on ${RECEIVED_DATE}`, () => {
  const parseDate = (dateText) => parseText(`You spent $5.00 at KIOSK ${dateText}`).date;

  it.each([
    ['2027-01-05', '2027-01-05'],
    ['05.01.2027', '2027-01-05'],
    ['1/5/27', '2027-01-05'],
    ['27/01/05', '2027-01-05'],
    ['05Jan27', '2027-01-05'],
    ['January 5th, 2027', '2027-01-05'],
    ['1月5日', '2027-01-05'],
    ['12/30', '2026-12-30'],
    ['30 Dec', '2026-12-30'],
    ['Aug 11, 2026', '2026-08-11'],
    ['04/12/2026', '2026-12-04'],
    ['2027-01-09', RECEIVED_DATE],
  ])('%j is %s', (dateText, expectedDate) => {
    expect(parseDate(dateText)).toBe(expectedDate);
  });

  it.each(['', '04/09/2026', '2027-02-01', '2019-01-05', '31/11/2026', '15 Jun', '1/3'])(
    '%j is not read',
    (dateText) => {
      expect(parseDate(dateText)).toBeNull();
    },
  );
});
