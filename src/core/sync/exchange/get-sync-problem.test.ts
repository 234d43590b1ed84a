import { t } from '../../../../test/support/test-translator';
import { getSyncProblem } from './get-sync-problem';

describe('getSyncProblem', () => {
  it('names every automatic write that a wrong clock suspends', () => {
    const issue = getSyncProblem(t, { error: null, isConnected: true, clockOffsetMs: -600_000 });

    expect(issue.helpText).toContain('automatic schedules, funding and tag edits wait');
  });
});
