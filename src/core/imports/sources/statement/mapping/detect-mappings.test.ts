import * as fc from 'fast-check';
import { catchReadError, readField, readInterpretations } from '../../../../../../test/support/statement-builders';
import { createCsv } from '../../../../../../test/support/statement-files';

/** Returns a file whose first column has the dates from 2027-01-01 on, one for each of `rows`. */
function createDatedCsv(header, ...rows) {
  const lines = rows.map((row, index) => `2027-01-0${index + 1},${row}`);
  return (header === null ? lines : [`Date,${header}`, ...lines]).join('\n');
}

describe('the amount columns', () => {
  it.each([
    ['one signed column', 'Text,Amount', 'Shop,-4.50', 'Acme,20.00', 'Cafe,-3.00'],
    ['debit and credit columns', 'Text,Credit,Debit', 'Shop,0,4.50', 'Acme,20.00,0', 'Cafe,0,3.00'],
    ['a signed debit column', 'Text,Paid out,Paid in', 'Shop,-4.50,', 'Acme,,20.00', 'Cafe,-3.00,-'],
    ['a direction column', 'Text,Amount,D/C', 'Shop,4.50,D', 'Acme,20.00,C', 'Cafe,3.00,d'],
    ['a column that marks only credits', 'Amount,Sign', '4.50,', '20.00,CR', '3.00,'],
    ['a direction column that contradicts the signs', 'Type,Amount', 'Debit,4.50', 'Credit,-20.00', 'Debit,3.00'],
    ['a balance that contradicts the signs', 'Amount,Balance', '4.50,95.50', '-20.00,115.50', '3.00,112.50'],
    ['fees that the balance includes', 'Amount,Fee,Balance', '-4.50,0,95.50', '20.00,0,115.50', '-2.00,1.00,112.50'],
    ['fees that have their own row', 'Amount,Fee', '-4.50,0', '20.00,3.00', '-3.00,0'],
    [
      'a constant number and a code that differs by it',
      'A,B,C,Debit,Credit',
      '1,2,x,4.50,',
      '1,3,y,,20.00',
      '1,2,x,3.00,',
    ],
    ['a foreign amount', 'Original Amount,Amount', '-5.00,-4.50', '22.00,20.00', '-3.30,-3.00'],
    ['no header, and a cheque number', null, '101,Shop,-4.50', '102,Acme,20.00', '103,Cafe,-3.00'],
    ['no header, two columns and a balance', null, 'Shop,4.50,,95.50', 'Acme,,20.00,115.50', 'Cafe,3.00,,112.50'],
    [
      'headers in an unknown language',
      'Skyring,Stada,Upphaed',
      'Shop,95.50,-4.50',
      'Acme,115.50,20.00',
      'Cafe,112.50,-3.00',
    ],
  ])('are detected with %s', (_name, header, ...rows) => {
    expect(readField(createDatedCsv(header, ...rows), 'amount')).toEqual([[-450, 2000, -300]]);
  });

  it.each([
    ['mostly positive amounts', 'Text,Amount', 'Shop,4.50', 'Acme,-20.00', 'Cafe,3.00'],
    ['a balance that may be a debt', 'Amount,Balance', '4.50,104.50', '-20.00,84.50', '3.00,87.50'],
    [
      'two unnamed columns and a balance that may be a debt',
      null,
      'Shop,4.50,,104.50',
      'Acme,,20.00,84.50',
      'Cafe,3.00,,87.50',
    ],
    ['marks on the inflows only', 'Text,Amount', 'Shop,4.50', 'Acme,20.00 CR', 'Cafe,3.00'],
    ['fees without a balance', 'Amount,Fee', '-4.50,0', '20.00,0', '-2.00,1.00'],
    ['unknown direction words', 'Kind,Amount,Balance', 'Meno,4.50,95.50', 'Tulo,20.00,115.50', 'Meno,3.00,112.50'],
  ])('have two interpretations with %s', (_name, header, ...rows) => {
    const interpretations = readField(createDatedCsv(header, ...rows), 'amount');

    expect(interpretations).toHaveLength(2);
    expect(interpretations).toContainEqual([-450, 2000, -300]);
  });

  it('have two interpretations when a negative row is a card repayment', () => {
    const content = createDatedCsv('Text,Amount', 'Shop,4.50', 'Payment - thank you,-20.00');

    expect(readField(content, 'amount')).toEqual([
      [450, -2000],
      [-450, 2000],
    ]);
  });

  it('can take their direction from two unknown words without a balance', () => {
    const content = createDatedCsv('Kind,Amount', 'Meno,4.50', 'Tulo,20.00', 'Meno,3.00');

    expect(readField(content, 'amount')).toContainEqual([-450, 2000, -300]);
  });

  it('are rejected when only the balance shows that unsigned amounts go both ways', () => {
    const content = createDatedCsv('Amount,Balance', '4.50,95.50', '20.00,115.50', '3.00,112.50');

    expect(catchReadError(content)).toMatchObject({ code: 'noDirectionColumn' });
  });

  it('take their direction from a column in which most rows are neutral', () => {
    const content = createDatedCsv('收/支,金额', '支出,4.50', '不计收支,20.00', '不计收支,3.00');

    expect(readField(content, 'amount')).toEqual([[-450]]);
  });

  it('are rejected when decimal commas have split the amounts over both columns', () => {
    const content = createDatedCsv('Text,Debit,Credit', 'Shop,4,50', 'Cafe,3,20');

    expect(catchReadError(content)).toMatchObject({ code: 'outflowAndInflow', rowNumber: 2 });
  });

  it('are not replaced with the balance when one of two unnamed columns has an unreadable cell', () => {
    const content = createDatedCsv(null, 'Acme,NaN,50.00,50.00', 'Shop,10.00,0,40.00', 'Acme,0,70.00,110.00');

    expect(catchReadError(content)).toMatchObject({ code: 'unreadableAmount', text: 'NaN' });
  });

  it('are not replaced with the balance when they are missing', () => {
    expect(catchReadError(createDatedCsv('Text,Balance', 'Shop,95.50'))).toMatchObject({ code: 'noAmountColumn' });
  });
});

describe('the decimal mark', () => {
  it.each([
    ['another row', 'Datum;Betrag\n13.01.2027;-1.000\n14.01.2027;-2,50'],
    ['the balance', 'Datum;Betrag;Saldo\n13.01.2027;-1.000;2,50'],
    ['the currency', 'Datum;Betrag (€)\n13.01.2027;-1.000'],
  ])('of "1.000" follows from %s', (_name, content) => {
    expect(readField(content, 'amount').map(([amount]) => amount)).toEqual([-100000]);
  });

  it.each(['booking_date,amount', 'Date,Amount in cents'])('can be implied in the integers under "%s"', (header) => {
    expect(readField(`${header}\n2027-01-13,-450`, 'amount')).toEqual([[-45000], [-450]]);
  });

  it('is not implied in the integers under an ordinary header', () => {
    expect(readField(createCsv('2027-01-13,Shop,-450'), 'amount')).toEqual([[-45000]]);
  });

  it('stays open without evidence', () => {
    expect(readField(createCsv('2027-01-13,Shop,-1.250'), 'amount')).toEqual([[-125], [-125000]]);
  });
});

describe('the date order', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], ['2026-04-03']],
    [['03/04/2026', '03/14/2026'], ['2026-03-04']],
    [['03.04.2026', '05.04.2026'], ['2026-04-03']],
    [['15/04/26', '16/04/26'], ['2026-04-15']],
    [['26/04/15', '26/04/16'], ['2026-04-15']],
    [
      ['03/04/2026', '05/04/2026'],
      ['2026-04-03', '2026-03-04'],
    ],
  ])('of %j gives the first row %j', (dateTexts, expectedDates) => {
    const content = createCsv(...dateTexts.map((text) => `${text},Shop,-1.00`));

    expect(readField(content, 'date').map(([date]) => date)).toEqual(expectedDates);
  });

  it('follows from a row far down the file', () => {
    const content = createCsv(...Array(500).fill('03/04/2026,Shop,-1.00'), '03/14/2026,Shop,-1.00');

    expect(readField(content, 'date').map(([date]) => date)).toEqual(['2026-03-04']);
  });
});

describe('the text columns', () => {
  it('prefer the counterparty to the description', () => {
    const [{ transactions }] = readInterpretations(
      createDatedCsv('Category,Description,Merchant,Amount', 'Food,Card 12,Shop,-4.50'),
    );

    expect(transactions).toMatchObject([{ payee: 'Shop', notes: 'Card 12' }]);
  });

  it('take the payer of an inflow', () => {
    const content = createDatedCsv('Payer,Payee,Amount', 'Me,Shop,-4.50', 'Acme,Me,20.00');

    expect(readField(content, 'payee')).toEqual([['Shop', 'Acme']]);
  });
});

describe('a file in any combination of conventions', () => {
  const AMOUNT_STYLES = [
    { headers: ['Amount'], toCells: (amount, format) => [format(amount)] },
    {
      headers: ['Debit', 'Credit'],
      toCells: (amount, format) => (amount < 0 ? [format(-amount), ''] : ['', format(amount)]),
    },
    { headers: ['Amount', 'Type'], toCells: (amount, format) => [format(Math.abs(amount)), amount < 0 ? 'DR' : 'CR'] },
  ];
  const fileArbitrary = fc.record({
    amounts: fc.array(fc.integer({ min: -500_000, max: 200_000 }).filter(Boolean), { minLength: 1, maxLength: 20 }),
    style: fc.constantFrom(...AMOUNT_STYLES),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    locale: fc.constantFrom('en-US', 'en-GB', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE'),
    hasHeader: fc.boolean(),
  });

  function formatFile({ amounts, style, delimiter, locale, hasHeader }) {
    const format = (amount) => (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
    const rows = amounts.map((amount, index) => [
      new Date(2026, 2, index + 1).toLocaleDateString(locale),
      `Shop ${index}`,
      ...style.toCells(amount, format),
    ]);
    const needsHeader = hasHeader || new Set(amounts.map(Math.sign)).size === 1;
    return [...(needsHeader ? [['Date', 'Text', ...style.headers]] : []), ...rows]
      .map((cells) => `"${cells.join(`"${delimiter}"`)}"`)
      .join('\r\n');
  }

  it('has the written dates and amounts among its interpretations', async () => {
    const property = fc.property(fileArbitrary, (file) => {
      const interpretations = readInterpretations(formatFile(file)).map(({ transactions }) =>
        transactions.map(({ date, amount }) => [Number(date.replaceAll('-', '')), amount]),
      );

      expect(interpretations).toContainEqual(file.amounts.map((amount, index) => [20260301 + index, amount]));
    });

    await fc.assert(property, { seed: 20, numRuns: 200 });
  });
});
