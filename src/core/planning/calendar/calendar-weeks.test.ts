import { listCalendarWeeks } from './calendar-weeks';

describe('listCalendarWeeks', () => {
  it.each([
    [0, '2027-01-31'],
    [1, '2027-02-01'],
    [6, '2027-01-30'],
  ])('with first weekday %i starts February 2027 on %s', (weekdayIndex, expectedDate) => {
    expect(listCalendarWeeks('2027-02', weekdayIndex)[0][0]).toBe(expectedDate);
  });

  it.each([
    [0, 5],
    [1, 4],
    [6, 5],
  ])('with first weekday %i covers February 2027 with %i weeks', (weekdayIndex, expectedCount) => {
    expect(listCalendarWeeks('2027-02', weekdayIndex)).toHaveLength(expectedCount);
  });
});
