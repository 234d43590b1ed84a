import { parseAmountCell } from './parse-amount-cell';
import { parseDateCell } from './parse-date-cell';

describe('parseAmountCell', () => {
  it.each([
    ['-1,234.56', '.', -123456],
    ['1.234,5', ',', 123450],
    ["1'200.00", '.', 120000],
    ['2\u00a0500,00 kr', ',', 250000],
    ['1,23,456.00', '.', 12345600],
    ['-CHF5', '.', -500],
    ['$-5', '.', -500],
    ['($5.00)', '.', -500],
    ['12,50-', ',', -1250],
    ['\u221212.50', '.', -1250],
    ['12.50 DR', '.', -1250],
    ['12.50Cr.', '.', 1250],
    ['12,50 S', ',', -1250],
    ['Rs.500', '.', 50000],
    ['-.46', '.', -46],
    ['19.7850', '.', 1979],
    ['1.25E+1', '.', 1250],
    ['１２．５０', '.', 1250],
  ])('reads %s with the decimal mark %s as %i', (text, decimalMark, amount) => {
    expect(parseAmountCell(text, decimalMark).amount).toBe(amount);
  });

  it.each(['', 'n/a', 'NaN', '#VALUE!', 'about 12', '12,5', '1.2.3', '--5', '-5 CR', '(5', '12%', '9'.repeat(20)])(
    'rejects "%s" with a decimal point',
    (text) => {
      expect(parseAmountCell(text, '.')).toBeNull();
    },
  );
});

describe('parseDateCell', () => {
  it.each([
    ['5.3.26', 'dayFirst'],
    ['5. 3. 2026', 'dayFirst'],
    ['05MAR26', 'dayFirst'],
    ['5. März 2026', 'dayFirst'],
    ['5 de marzo de 2026', 'dayFirst'],
    ['Thu, 5th March 2026', 'dayFirst'],
    ['05032026', 'dayFirst'],
    ['Mar 5, 2026', 'monthFirst'],
    ['3/5/2026 11:59 PM', 'monthFirst'],
    ["3/ 5'26", 'monthFirst'],
    ['2026-03-05T23:30:00-08:00', 'yearFirst'],
    ['2026.03.05.', 'yearFirst'],
    ['2026年3月5日', 'yearFirst'],
    ['20260305120000[0:GMT]', 'yearFirst'],
    ['46086', 'yearFirst'],
  ])('reads %s as %s', (text, order) => {
    expect(parseDateCell(text, order)).toBe('2026-03-05');
  });

  it.each(['31/02/2026', '05/03', '05/03/1994', 'Pending', '5 Foo 2026', '05/03/2026 Corner Shop'])(
    'rejects %s',
    (text) => {
      expect(parseDateCell(text, 'dayFirst')).toBeNull();
    },
  );
});
