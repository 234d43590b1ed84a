import { sumByMonth } from './sum-by-month';

const ITEMS = [
  { id: 'a', storedDate: 20270105, amount: -100 },
  { id: 'b', storedDate: 20261130, amount: -300 },
  { id: 'c', storedDate: 20261101, amount: -200 },
];

describe('sumByMonth', () => {
  it('counts a month without transactions in the average', () => {
    expect(sumByMonth(ITEMS, {}, '2027-01')).toEqual({
      months: ['2026-11', '2026-12', '2027-01'],
      amounts: [-500, 0, -100],
      average: -200,
    });
  });

  it('covers the months of the range that have begun', () => {
    const range = { startDate: '2026-10-01', endDate: '2027-12-31' };

    expect(sumByMonth(ITEMS, range, '2027-01').months).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
  });

  it('limits the months that a corrupt date adds', () => {
    expect(sumByMonth([...ITEMS, { id: 'd', storedDate: 0, amount: 1 }], {}, '2027-01').months).toHaveLength(24);
  });
});
