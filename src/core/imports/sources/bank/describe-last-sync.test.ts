import { t } from '../../../../../test/support/test-translator';
import { describeLastSync } from './describe-last-sync';

describe('describeLastSync', () => {
  it.each([
    [['2027-01-15T09:41'], 'Last sync: 9:41 AM'],
    [['2027-01-15T09:41', '2027-01-14T23:00'], 'Last sync: Yesterday'],
    [['2027-01-03T09:41'], 'Last sync: Jan 3'],
    [['2027-01-15T09:41', null], 'Not synced yet'],
  ])('describes the sync times %j as %j', (times, expected) => {
    const accounts = times.map((time) => ({ lastSyncTime: time && new Date(time).getTime() }));

    expect(describeLastSync(t, accounts, '2027-01-15', 'MM/dd/yyyy')).toBe(expected);
  });
});
