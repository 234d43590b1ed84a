import { catchReadError, readField, readInterpretations } from '../../../../../test/support/statement-builders';
import { createCsv } from '../../../../../test/support/statement-files';

const PURCHASE = '2027-01-10,Shop,-4.50';

describe('readStatement', () => {
  it.each([
    ['Pending,Cafe,-3.00', 'noDate'],
    ['2027-01-11,Notice,', 'noAmount'],
    ['2027-01-11,Card check,0.00', 'zeroAmount'],
    ['2027-01-11,CLOSING BALANCE,-95.50', 'summary'],
    ['Total,,-4.50', 'summary'],
    ['2027-01-11,Total,-4.50', 'summary'],
  ])('skips "%s" as %s', (line, reason) => {
    expect(readInterpretations(createCsv(PURCHASE, line))).toMatchObject([
      { transactions: [{ amount: -450 }], skippedRows: [{ row: { number: 3 }, reason }] },
    ]);
  });

  it.each([
    ['2027-01-11,Cafe,n/a', 'unreadableAmount'],
    ['2027-02-30,Cafe,-3.00', 'unreadableDate'],
    ['2027-01-11,Cafe,-1,234.50', 'extraColumns'],
    ['2027-01-11,"Cafe,-3.00', 'unclosedQuote'],
  ])('rejects "%s" as %s, and names its line', (line, code) => {
    expect(catchReadError(createCsv(PURCHASE, '', line, PURCHASE))).toMatchObject({ code, rowNumber: 4 });
  });

  it('rejects a row in which a stray quote has moved another number into the amount column', () => {
    const content = 'Date,Text,Memo,Amount,Rate\n2027-01-10,Shop,,-4.50,1\n2027-01-11,"The "Cafe,"Lunch",-3.00,1';

    expect(catchReadError(content)).toMatchObject({ code: 'unclosedQuote', rowNumber: 3 });
  });

  it('rejects an unknown word in a direction column', () => {
    const content = 'Date,Amount,Type\n2027-01-10,4.50,Debit\n2027-01-11,20.00,Credit\n2027-01-12,3.00,Transfer';

    expect(catchReadError(content)).toMatchObject({ code: 'unreadableDirection', rowNumber: 4, text: 'Transfer' });
  });

  it('keeps a purchase from a merchant named Total', () => {
    expect(readField(createCsv(PURCHASE, '2027-01-11,TOTAL,-60.00'), 'amount')).toEqual([[-450, -6000]]);
  });

  it.each([
    'Balance as of 01/11/2027',
    'Kontostand vom 11.01.2027',
    'Summe',
    'Solde d’ouverture',
    'Saldo actual',
    'Saldo atual',
    'Saldo contabile',
    'Nieuw saldo',
    '期末余额',
    'Số dư đầu kỳ',
    '前月繰越',
    '합계',
    'Saldo początkowe',
    'Konečný zůstatek',
    'Záró egyenleg',
    'Входящий остаток',
    'KAPANIŞ BAKİYESİ',
    'Açılış bakiyesi',
    'Ingående saldo',
    'Primosaldo',
    'Yhteensä',
    'Lokastaða',
    'S A L D O',
    'Opening Balance (EUR)',
    'Saldo contabile finale al 11/01/2027',
    'Остаток на конец дня',
  ])('skips a dated row with the label "%s"', (label) => {
    expect(readField(createCsv(PURCHASE, `2027-01-11,${label},-95.50`), 'amount')).toEqual([[-450]]);
  });

  it.each(['New Balance', 'Balance transfer', 'Recarga saldo', 'Suma'])('keeps a payment to "%s"', (payee) => {
    expect(readField(createCsv(PURCHASE, `2027-01-11,${payee},-95.50`), 'amount')).toEqual([[-450, -9550]]);
  });

  it('keeps a row labelled Balance that moves the running balance', () => {
    const content = 'Date,Text,Amount,Balance\n2027-01-10,Shop,-1.00,99.00\n2027-01-11,Balance,-20.00,79.00';

    expect(readField(content, 'amount')).toEqual([[-100, -2000]]);
  });

  it('skips a row without a description that has a balance label in another column', () => {
    const content = 'Date,Type,Text,Amount\n2027-01-10,Card,Shop,-4.50\n2027-01-11,Closing balance,,-95.50';

    expect(readField(content, 'amount')).toEqual([[-450]]);
  });

  it('skips a row that is marked as neither an outflow nor an inflow', () => {
    const content = '时间,收/支,金额\n2027-01-10,支出,4.50\n2027-01-11,收入,20.00\n2027-01-12,不计收支,3.00';

    expect(readInterpretations(content)).toMatchObject([{ skippedRows: [{ row: { number: 4 }, reason: 'neutral' }] }]);
  });

  it('appends a continued description to the notes', () => {
    expect(readField(createCsv(PURCHASE, ',High Street 4,'), 'notes')).toEqual([['High Street 4']]);
  });

  it('skips a declined row, and leaves a pending one unsettled', () => {
    const content = 'Date,Amount,Status\n2027-01-10,-1.00,Posted\n2027-01-11,-2.00,DECLINED\n2027-01-12,-3.00,Pending';

    expect(readField(content, 'isSettled')).toEqual([[true, false]]);
  });

  it('skips a second table that has other columns', () => {
    const content = createCsv(PURCHASE, PURCHASE, 'Due Date,Amount,Rate', '2027-01-20,-30.00,-1.50');

    expect(readInterpretations(content)[0].skippedRows).toMatchObject([{ row: { number: 5 }, reason: 'outsideTable' }]);
  });
});

describe('a row with an unknown label, in a file with running balances', () => {
  const HEADER = 'Date,Text,Amount,Balance';
  const PAYMENTS = ['2027-01-07,Shop,-1.00,99.00', '2027-01-08,Cafe,-2.00,97.00', '2027-01-09,Deli,-4.00,93.00'];

  const readAmounts = (lines) => readField([HEADER, ...lines].join('\n'), 'amount');

  it.each([
    ['the balance', '93.00,93.00'],
    ['the balance without having one', '93.00,'],
    ['the total', '-7.00,'],
  ])('is skipped when it repeats %s', (_description, cells) => {
    expect(readAmounts([...PAYMENTS, `2027-01-10,Salio,${cells}`])).toEqual([[-100, -200, -400]]);
  });

  it('is skipped at the top of a file that starts with the newest row', () => {
    expect(readAmounts([...PAYMENTS, '2027-01-10,Salio,93.00,93.00'].reverse())).toEqual([[-400, -200, -100]]);
  });

  it.each([
    ['doubles the balance', '93.00,186.00', 9300],
    ['withdraws the whole balance', '-93.00,', -9300],
  ])('is kept when it %s', (_description, cells, amount) => {
    expect(readAmounts([...PAYMENTS, `2027-01-10,Sam,${cells}`])).toEqual([[-100, -200, -400, amount]]);
  });
});
