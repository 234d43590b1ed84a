import { t } from '../../../test/support/test-translator';
import { describeFundingRuns } from './describe-funding';

describe('describeFundingRuns', () => {
  it.each([
    [{ nextRunDate: null }, 'Paused until you choose another category'],
    [{ nextRunDate: '2027-01-15' }, 'Due now'],
    [{ nextRunDate: '2027-01-16', hasRun: false }, 'Next run Jan 16'],
    [{ nextRunDate: '2027-02-01', hasRun: true, movedAmount: 40 }, 'Moved 40 in January · Next run Feb 1'],
    [{ nextRunDate: '2027-01-31', catchUpAmount: 40 }, 'Moved 40 in January for December · Next run Jan 31'],
  ])('describes %j as "%s"', (status, expectedText) => {
    expect(describeFundingRuns(t, status, '2027-01-15', 'MM/dd/yyyy', String)).toBe(expectedText);
  });
});
