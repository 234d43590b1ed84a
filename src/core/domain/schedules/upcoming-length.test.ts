import { getUpcomingEndDate } from './upcoming-length';

describe('getUpcomingEndDate on 10 February', () => {
  it.each([
    ['1', '2027-02-11'],
    ['currentMonth', '2027-02-28'],
    ['oneMonth', '2027-03-10'],
    ['0-day', '2027-02-11'],
    ['3-week', '2027-03-03'],
    ['2-month', '2027-04-11'],
    ['1-year', '2028-02-11'],
    ['500-year', '2029-02-11'],
    ['soon', '2027-02-17'],
  ])('ends the length %s on %s', (upcomingLength, expectedDate) => {
    expect(getUpcomingEndDate(upcomingLength, '2027-02-10')).toBe(expectedDate);
  });
});
