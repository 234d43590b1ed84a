import { listIntervalKeys } from './intervals';

const PERIOD = { startDate: '2026-12-31', endDate: '2027-01-03' };

describe('listIntervalKeys from Thursday, December 31 to Sunday, January 3', () => {
  it.each([
    ['Daily', ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03']],
    ['Weekly', ['2026-12-27', '2027-01-03']],
    ['Monthly', ['2026-12', '2027-01']],
    ['Quarterly', ['2026-10', '2027-01']],
    ['Yearly', ['2026', '2027']],
  ])('lists the %s keys', (interval, keys) => {
    expect(listIntervalKeys(PERIOD, interval, 0)).toEqual(keys);
  });

  it('lists one week when weeks start on Monday', () => {
    expect(listIntervalKeys(PERIOD, 'Weekly', 1)).toEqual(['2026-12-28']);
  });
});
