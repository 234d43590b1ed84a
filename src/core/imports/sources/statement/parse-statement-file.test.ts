import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { catchReadError, readField, readInterpretations } from '../../../../../test/support/statement-builders';
import {
  createCamt,
  createCamtEntry,
  createCsv,
  createOfx,
  createXlsx,
  toBytes,
} from '../../../../../test/support/statement-files';
import { MAX_BYTE_COUNT, StatementError } from './statement-error';

const QIF =
  "!Type:Cat\nNFood\n^\n!Account\nNVisa\nTCCard\n^\n!Type:CCard\nD1/13' 7\nU-1,004.50\nPShop\nMMilk\nSFood\n$-4.50\n^\n";
const SHEET = [
  ['Date', 'Memo', 'Text', 'Amount'],
  [{ serial: 46397.5 }, null, 'Shop', -4.4999999999999991],
];

const readTransactions = (content) => readInterpretations(content).flatMap(({ transactions }) => transactions);

describe('a CSV file', () => {
  it.each([
    ['semicolons and decimal commas', 'sep=;\nDatum;Text;Betrag\n10.01.2027;Café;-4,50'],
    ['tabs and old Mac line ends', 'DATE\tTEXT\tAMOUNT\r2027-01-10\tCafé\t-4.50\r'],
    ['spaces before quotes', 'Date, Text, Amount\n"Jan 10, 2027", "Café", "-4.50"'],
    ['formula cells', 'Date,Text,Amount\n="2027-01-10",="Café",="-4.50"'],
    [
      'title rows with a date and an amount',
      `Statement\n\nBalance on,2027-01-31,95.50\n${createCsv('2027-01-10,Café,-4.50')}`,
    ],
    ['a repeated header', createCsv('2027-01-10,Café,-4.50', ',,', 'Date,Description,Amount')],
    ['UTF-16', Buffer.from(`\ufeff${createCsv('2027-01-10,Café,-4.50')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(createCsv('2027-01-10,Café,-4.50'), 'latin1')],
  ])('is read with %s', (_name, content) => {
    expect(readTransactions(content)).toMatchObject([{ date: '2027-01-10', payee: 'Café', amount: -450 }]);
  });

  it.each(['"Cafe "Rose""', '"Cafe ""Rose"""'])('keeps the inner quotes of the cell %s', (cell) => {
    const content = createCsv(`"2027-01-10",${cell},"-4.50"`);

    expect(readTransactions(content)).toMatchObject([{ payee: 'Cafe "Rose"', amount: -450 }]);
  });

  it('keeps its rows, line numbers and encoding across many steps', () => {
    const content = createCsv(
      ...Array(3000).fill('2027-01-10,"Corner\nShop",-4.50'),
      '2027-01-11,Café Zoë Müller à Paris,-1.00',
    ).replaceAll('\n', '\r\n');

    const transactions = readTransactions(content);

    expect(transactions).toHaveLength(3001);
    expect(transactions.at(-1)).toMatchObject({ payee: 'Café Zoë Müller à Paris', row: { number: 6002 } });
  });
});

describe('an OFX file', () => {
  it('keeps its accounts apart', () => {
    expect(readTransactions(createOfx({ account: '1' }, { account: '2' }))).toMatchObject([
      { account: '1', date: '2027-01-10', amount: -450, payee: 'Corner Shop', importedId: 'F1', currency: 'USD' },
      { account: '2' },
    ]);
  });

  it.each([
    [{ amount: '-19,78' }, { amount: -1978 }],
    [{ amount: '-12.500' }, { amount: -1250 }],
    [{ id: '' }, { importedId: null }],
    [{ name: 'A & B &amp; C' }, { payee: 'A & B & C' }],
    [{ name: '<![CDATA[A <B>]]></NAME>' }, { payee: 'A <B>' }],
    [
      { name: '', extra: '<MEMO>Interest' },
      { payee: 'Interest', notes: null },
    ],
    [{ extra: '<BANKACCTTO><ACCTID>9</BANKACCTTO>' }, { account: '1001' }],
    [{ extra: '<CURRENCY><CURSYM>EUR</CURRENCY>' }, { currency: 'EUR' }],
    [{ extra: '<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY>' }, { currency: 'USD' }],
  ])('reads %j as %j', (fields, expectedFields) => {
    expect(readTransactions(createOfx({ transactions: [fields] }))).toMatchObject([expectedFields]);
  });

  it('has two interpretations when its debits are positive', () => {
    const content = createOfx({ transactions: [{ amount: '4.50', extra: '<TRNTYPE>DEBIT' }] });

    expect(readField(content, 'amount')).toEqual([[450], [-450]]);
  });
});

describe('a QIF file', () => {
  it('is read without its lists of categories and accounts', () => {
    expect(readTransactions(QIF)).toMatchObject([
      { account: 'Visa', date: '2007-01-13', amount: -100450, payee: 'Shop', notes: 'Milk' },
    ]);
  });
});

describe('a CAMT file', () => {
  const PARTIES = '<RltdPties><Dbtr><Nm>Debtor</Nm></Dbtr><Cdtr><Pty><Nm>Creditor</Nm></Pty></Cdtr></RltdPties>';

  it.each([
    ['DBIT', -450, 'Creditor'],
    ['CRDT', 450, 'Debtor'],
  ])('reads a %s entry', (indicator, amount, payee) => {
    const details = [`${PARTIES}<RmtInf><Ustrd>Invoice</Ustrd><Ustrd>12</Ustrd></RmtInf>`];

    expect(readTransactions(createCamt(createCamtEntry({ indicator, details })))).toMatchObject([
      { account: 'DE00123', date: '2027-01-10', amount, payee, notes: 'Invoice 12', importedId: 'R1' },
    ]);
  });

  it.each([
    ['4.50', [-400, -50]],
    ['5.00', [-500]],
  ])('reads a batch of %s with details of 4.00 and 0.50 as %j', (amount, expectedAmounts) => {
    const entry = createCamtEntry({ amount, details: ['<Amt>4.00</Amt>', '<Amt>0.50</Amt>'] });

    expect(readField(createCamt(entry), 'amount')).toEqual([expectedAmounts]);
  });

  it.each([
    ['BOOK', true],
    ['PDNG', false],
    ['FUTR', false],
    ['INFO', false],
  ])('gives an entry with the status %s isSettled: %s', (status, isSettled) => {
    const entry = createCamtEntry().replace('BOOK', status);

    expect(readTransactions(createCamt(entry))).toMatchObject([{ isSettled }]);
  });

  it('does not expand an entity', () => {
    const content = createCamt(createCamtEntry({ details: ['<RmtInf><Ustrd>&name;</Ustrd></RmtInf>'] })).replace(
      '?>',
      '?><!DOCTYPE Document [<!ENTITY name "expanded">]>',
    );

    expect(readField(content, 'payee')).toEqual([['&name;']]);
  });
});

describe('an XLSX file', () => {
  it('is read from the first sheet that has transactions', () => {
    expect(readTransactions(createXlsx({ cover: [['Statement']], rows: SHEET }))).toMatchObject([
      { date: '2027-01-10', payee: 'Shop', amount: -450 },
    ]);
  });

  it('follows the 1904 date system', () => {
    const content = createXlsx({ rows: [[{ serial: 44935 }, 'Shop', -4.5]] }, '<workbookPr date1904="1"/>');

    expect(readField(content, 'date')).toEqual([['2027-01-10']]);
  });
});

describe('an unusable file', () => {
  it.each([
    ['empty', () => ' \n'],
    ['pdf', () => '%PDF-1.7\n'],
    ['legacyExcel', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
    ['archive', () => zipSync({ 'statement.csv': toBytes(createCsv()) })],
    ['unknownFormat', () => '<!DOCTYPE html>\n<p>Sign in, please</p>\n<p>Thanks, Bank</p>'],
    ['unknownFormat', () => Uint8Array.from({ length: 500 }, (_, index) => index * 7)],
    ['noTransactions', () => createCsv()],
    ['noDateColumn', () => createCsv('10 Jan,Shop,-4.50')],
    ['incomplete', () => createOfx({}).split('</BANKTRANLIST>')[0]],
    ['incomplete', () => createCamt(createCamtEntry()).slice(0, -40)],
    ['incomplete', () => createXlsx({ rows: SHEET }).slice(0, 120)],
    ['unreadableAmount', () => createOfx({ transactions: [{ amount: '' }] })],
    ['tooLarge', () => new Uint8Array(MAX_BYTE_COUNT + 1)],
    ['tooLarge', () => zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_BYTE_COUNT + 1) }, { level: 1 })],
    ['tooManyRows', () => '2027-01-10,-1\n'.repeat(101_000)],
  ])('is rejected as %s (case %#)', (code, createContent) => {
    expect(catchReadError(createContent())).toMatchObject({ code });
  });
});

describe.each([
  ['CSV', 'Date,Text,Debit,Credit,Balance\n13/01/2027,"Shop, Inc",4.50,,95.50\n14/01/2027,Acme,,20.00,115.50'],
  ['OFX', createOfx({ transactions: [{}, { id: 'F2' }] })],
  ['QIF', QIF],
  ['CAMT', createCamt(createCamtEntry({ details: ['<Amt>4.00</Amt>', '<Amt>0.50</Amt>'] }))],
  ['XLSX', createXlsx({ rows: SHEET })],
])('a randomly damaged %s file', (_format, content) => {
  const editArbitrary = fc.record({
    index: fc.nat(content.length),
    deletedCount: fc.nat(12),
    insertedBytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...toBytes('<>/",;.-^!\n019'))), { maxLength: 4 }),
  });

  function applyEdits(edits) {
    const bytes = [...toBytes(content)];
    edits.forEach(({ index, deletedCount, insertedBytes }) => bytes.splice(index, deletedCount, ...insertedBytes));
    return Uint8Array.from(bytes);
  }

  function isHandled(bytes) {
    const isValid = ({ date, amount }) =>
      /^\d{4}-\d\d-\d\d$/.test(date) && Number.isSafeInteger(amount) && amount !== 0;
    return catchReadError(bytes) instanceof StatementError || readTransactions(bytes).every(isValid);
  }

  it('gives valid transactions or a StatementError', async () => {
    const property = fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), (edits) => {
      expect(isHandled(applyEdits(edits))).toBe(true);
    });

    await fc.assert(property, { seed: 20, numRuns: 100 });
  });
});
