import { t } from '../../../../test/support/test-translator';
import { getSyncIssue } from './get-sync-issue';

describe('getSyncIssue', () => {
  it('names every automatic write that a wrong clock suspends', () => {
    const issue = getSyncIssue(t, { error: null, isConnected: true, clockOffsetMs: -600_000 });

    expect(issue.helpText).toContain('automatic schedules, funding and tag edits wait');
  });
});
