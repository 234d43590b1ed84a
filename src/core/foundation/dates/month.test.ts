import { addMonths, listMonths } from './month';

describe('addMonths', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 1, '2027-01'],
    ['2027-03', 25, '2029-04'],
  ])('moves %s by %i to %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });
});

describe('listMonths', () => {
  it('includes both ends', () => {
    expect(listMonths('2026-12', '2027-02')).toEqual(['2026-12', '2027-01', '2027-02']);
  });
});
