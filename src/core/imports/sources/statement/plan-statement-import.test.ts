import { insertAccount, setPreferences } from '../../../../../test/support/builders';
import { createImportBudget } from '../../../../../test/support/import-builders';
import { importFile, planFile } from '../../../../../test/support/statement-builders';
import { createCamt, createCamtEntry, createCsv, createOfx } from '../../../../../test/support/statement-files';
import { getPreference } from '../../../domain/preferences/preferences';

const readRecords = (client, content) => planFile(client, content).plan.accountPlans[0].download.records;

/** Imports `content`, and answers its question with `value`. */
function importWithAnswer(client, content, value) {
  const { mappings } = planFile(client, content).question.answers.find((answer) => answer.value === value);
  return importFile(client, content, { mappings });
}

describe('an answer', () => {
  it.each([
    ['the date order', '03/04/2026,Shop,-4.50', '2026-03-04', '05/06/2026,Cafe,-3.00', { date: '2026-05-06' }],
    ['the sign', '2027-01-10,Shop,4.50', -450, '2027-01-11,Refund,-3.00', { amount: 300 }],
    ['the decimal mark', '2027-01-10,Shop,-1.250', -125000, '2027-01-11,Cafe,-3.000', { amount: -300000 }],
  ])('about %s applies to the next file of the account', async (_name, firstRow, value, secondRow, expectedFields) => {
    const client = createImportBudget();

    await importWithAnswer(client, createCsv(firstRow), value);

    expect(readRecords(client, createCsv(secondRow))).toMatchObject([expectedFields]);
  });

  it.each([
    ['cents', -450, -300],
    ['whole units', -45000, -30000],
  ])('that integers are %s applies to the next file of the account', async (_unit, value, expectedAmount) => {
    const client = createImportBudget();

    await importWithAnswer(client, 'booking_date,amount\n2027-01-10,-450', value);

    expect(readRecords(client, 'booking_date,amount\n2027-01-11,-300')).toMatchObject([{ amount: expectedAmount }]);
  });

  it('does not apply to a file that contradicts it', async () => {
    const client = createImportBudget();

    await importWithAnswer(client, createCsv('03/04/2026,Shop,-4.50'), '2026-03-04');

    expect(readRecords(client, createCsv('13/04/2026,Cafe,-3.00'))).toMatchObject([{ date: '2026-04-13' }]);
  });

  it('is still needed after a file whose dates fit both orders alike', async () => {
    const client = createImportBudget();

    await importFile(client, createCsv('04/04/2026,Shop,-4.50'));

    expect(planFile(client, createCsv('05/04/2026,Cafe,-3.00')).kind).toBe('mappingQuestion');
  });

  it('does not hide a credit column that the first file left empty', async () => {
    const client = createImportBudget();

    await importWithAnswer(client, '2027-01-10,Shop,4.50,', -450);

    expect(planFile(client, '2027-01-11,Cafe,3.00,\n2027-01-12,Acme,,20.00').kind).toBe('mappingQuestion');
  });
});

describe("Actual's preferences", () => {
  it('supply a mapping that was made in Actual', () => {
    const client = createImportBudget();
    setPreferences(client.budget, {
      [`csv-mappings-${client.accountId}`]:
        '{"date":"Posted","payee":"Memo","notes":null,"amount":"Mine","inOut":"Payee"}',
      [`parse-date-${client.accountId}-csv`]: 'dd mm yyyy',
      [`flip-amount-${client.accountId}-csv`]: 'true',
    });

    const records = readRecords(
      client,
      'Date,Posted,Payee,Memo,Amount,Mine\n01/04/2026,03/04/2026,Shop,Milk,9.00,4.50',
    );

    expect(records).toMatchObject([{ date: '2026-04-03', merchant: 'Milk', notes: null, amount: -450 }]);
  });

  it.each([
    ['lacks its columns', 'Sum'],
    ['has balances that contradict it', 'Points'],
  ])('are ignored when the file %s', (_name, amount) => {
    const client = createImportBudget();
    setPreferences(client.budget, { [`csv-mappings-${client.accountId}`]: JSON.stringify({ date: 'Date', amount }) });

    const records = readRecords(
      client,
      'Date,Points,Amount,Balance\n2027-01-10,4,-4.50,95.50\n2027-01-11,2,-3.00,92.50',
    );

    expect(records).toMatchObject([{ amount: -450 }, { amount: -300 }]);
  });

  it.each([
    [
      'csv-mappings-ID',
      '{"date":"Datum","payee":"Text","notes":null,"category":null,"amount":"Betrag","outflow":null,"inflow":null,"inOut":"S/H"}',
    ],
    ['csv-delimiter-ID', ';'],
    ['csv-has-header-ID', 'true'],
    ['csv-skip-start-lines-ID', '2'],
    ['csv-skip-end-lines-ID', '2'],
    ['csv-in-out-mode-ID', 'true'],
    ['csv-out-value-ID', 'S'],
    ['parse-date-ID-csv', 'dd mm yyyy'],
    ['flip-amount-ID-csv', 'false'],
  ])('receive %s', async (key, expectedValue) => {
    const client = createImportBudget();

    await importFile(
      client,
      'Konto 1\n\nDatum;Text;Betrag;S/H\n10.01.2027;Laden;4,50;S\n11.01.2027;Lohn;20,00;H\nSumme;;15,50;H\n',
    );

    expect(getPreference(client.budget.database, key.replace('ID', client.accountId))).toBe(expectedValue);
  });
});

describe('the account', () => {
  const TWO_ACCOUNTS = createOfx({ account: '1' }, { account: '2' });

  it('is asked for before anything else when a file is shared', () => {
    const { budget } = createImportBudget();

    expect(planFile({ budget }, createCsv('03/04/2026,Shop,4.50')).kind).toBe('accountQuestion');
  });

  it('is remembered for a shared file with the same columns', async () => {
    const client = createImportBudget();

    await importFile(client, createCsv('2027-01-10,Shop,-4.50'));

    expect(readRecords({ budget: client.budget }, createCsv('2027-01-11,Cafe,-3.00'))).toMatchObject([
      { accountId: client.accountId },
    ]);
  });

  it('is asked for each account of a file', () => {
    expect(planFile(createImportBudget(), TWO_ACCOUNTS)).toEqual({
      kind: 'accountQuestion',
      assignments: [
        { fileAccount: '1', accountId: undefined },
        { fileAccount: '2', accountId: undefined },
      ],
    });
  });

  it('is remembered for each account of a file', async () => {
    const client = createImportBudget();
    const assignments = [
      { fileAccount: '1', accountId: insertAccount(client.budget) },
      { fileAccount: '2', accountId: client.accountId },
    ];

    await importFile(client, TWO_ACCOUNTS, { assignments });

    expect(planFile(client, TWO_ACCOUNTS).plan.assignments).toEqual(assignments);
  });

  it('is reported when the account number went elsewhere before', async () => {
    const client = createImportBudget();
    await importFile(client, createOfx({}));

    const { plan } = planFile({ ...client, accountId: insertAccount(client.budget) }, createOfx({}));

    expect(plan.accountPlans[0].earlierAccountId).toBe(client.accountId);
  });
});

describe('the currency', () => {
  const TWO_CURRENCIES = 'Date,Amount,Currency\n2027-01-10,-4.50,USD\n2027-01-11,-3.00,EUR';

  it.each([
    ['a column', TWO_CURRENCIES],
    ['the header', 'Date,Amount (EUR)\n2027-01-11,-3.00'],
    ['a symbol', createCsv('2027-01-10,Shop,-$4.50', '2027-01-11,Cafe,-€3.00')],
    ['an OFX file', createOfx({ currency: 'EUR' })],
  ])('in %s keeps euros out of a dollar budget', (_name, content) => {
    const client = createImportBudget();
    setPreferences(client.budget, { defaultCurrencyCode: 'USD' });

    expect(planFile(client, content).plan.skippedRows).toMatchObject([{ reason: 'otherCurrency' }]);
  });

  it('is asked for when the file has two and the budget none', () => {
    expect(planFile(createImportBudget(), TWO_CURRENCIES)).toEqual({
      kind: 'currencyQuestion',
      currencies: ['USD', 'EUR'],
    });
  });

  it('is asked for when it differs from that of the last file', async () => {
    const client = createImportBudget();

    await importFile(client, createOfx({ currency: 'USD' }));

    expect(planFile(client, createOfx({ currency: 'EUR' })).currencies).toEqual(['EUR', 'USD']);
  });
});

describe('the closing balance', () => {
  it.each([
    ['an OFX file', createOfx({}), 9550],
    ['a CAMT file', createCamt(createCamtEntry()), -2000],
    ['rows with the newest first', 'Date,Amount,Balance\n2027-01-11,-3.00,92.50\n2027-01-10,-4.50,95.50', 9250],
    [
      'a card that shows debt as positive',
      'Date,Debit,Credit,Balance\n2027-01-10,4.50,,14.50\n2027-01-11,3.00,,17.50',
      -1750,
    ],
  ])('follows from %s', (_name, content, expectedBalance) => {
    expect(planFile(createImportBudget(), content).plan.accountPlans[0].closingBalance).toBe(expectedBalance);
  });

  it('is null when the balances do not follow the amounts', () => {
    const content = 'Date,Amount,Balance\n2027-01-10,-4.50,95.50\n2027-01-11,-3.00,10.00';

    expect(planFile(createImportBudget(), content).plan.accountPlans[0].closingBalance).toBeNull();
  });
});
