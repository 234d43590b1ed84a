import { listCalendarWeeks } from './calendar-weeks';

describe('listCalendarWeeks', () => {
  it.each([
    [0, '2027-01-31', 5],
    [1, '2027-02-01', 4],
    [6, '2027-01-30', 5],
  ])('with first weekday %i starts February 2027 on %s and has %i weeks', (weekdayIndex, firstDate, weekCount) => {
    const weeks = listCalendarWeeks('2027-02', weekdayIndex);

    expect([weeks[0][0], weeks.length]).toEqual([firstDate, weekCount]);
  });
});
