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
