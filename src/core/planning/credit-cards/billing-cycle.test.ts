import { getBillingCycle } from './billing-cycle';

describe('getBillingCycle', () => {
  it.each([
    [3, 28, '2027-01', ['2026-12-04', '2027-01-03', '2027-01-28']],
    [31, 30, '2027-01', ['2027-01-01', '2027-01-31', '2027-02-28']],
    [31, 25, '2027-02', ['2027-02-01', '2027-02-28', '2027-03-25']],
    [30, 25, '2028-02', ['2028-01-31', '2028-02-29', '2028-03-25']],
    [29, 29, '2027-03', ['2027-03-01', '2027-03-29', '2027-04-29']],
    [28, 31, '2027-02', ['2027-01-29', '2027-02-28', '2027-03-01']],
  ])('dates statement day %i and due day %i in %s', (statementDay, dueDay, month, [startDate, closeDate, dueDate]) => {
    expect(getBillingCycle({ statementDay, dueDay }, month)).toEqual({ startDate, closeDate, dueDate });
  });
});
