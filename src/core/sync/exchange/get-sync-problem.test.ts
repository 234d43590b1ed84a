import { getSyncProblem } from './get-sync-problem';

describe('getSyncProblem', () => {
  it('names every automatic write that a wrong clock suspends', () => {
    const problem = getSyncProblem({ error: null, isConnected: true, clockOffsetMs: -600_000 });

    expect(problem.advice).toContain('automatic schedules, funding and tag edits wait');
  });
});
