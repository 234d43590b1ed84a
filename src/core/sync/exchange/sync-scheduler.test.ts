import { AppError } from '../../foundation/errors/app-error';
import { SyncScheduler } from './sync-scheduler';

/** Records the time of each attempt in seconds. */
function createFailingScheduler(code, details = {}) {
  const attemptTimes = [];
  const scheduler = new SyncScheduler(async () => {
    attemptTimes.push(Date.now() / 1000);
    throw new AppError(code, 'Sync failed', { details });
  });
  return { scheduler, attemptTimes };
}

describe('SyncScheduler', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));

  it('doubles the retry delay from 5 s to a maximum of 5 min', async () => {
    const { scheduler, attemptTimes } = createFailingScheduler('serverUnreachable');

    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(1_000_000);

    expect(attemptTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });

  it('waits for the delay that a rate limit specifies', async () => {
    const { scheduler, attemptTimes } = createFailingScheduler('tooManyRequests', { retryAfterSeconds: 40 });

    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimes).toEqual([0, 40]);
  });

  it('does not retry a failure that needs the user', async () => {
    const { scheduler, attemptTimes } = createFailingScheduler('unauthorized');

    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(1_000_000);

    expect(attemptTimes).toEqual([0]);
  });

  it('does not retry after stop', async () => {
    const { scheduler, attemptTimes } = createFailingScheduler('serverUnreachable');
    await scheduler.syncNow();

    await scheduler.stop();
    await jest.advanceTimersByTimeAsync(1_000_000);

    expect(attemptTimes).toEqual([0]);
  });

  it('runs one further sync for all requests made during a sync', async () => {
    const runSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const scheduler = new SyncScheduler(runSync);
    void scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(50);

    void scheduler.syncNow();
    void scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(1000);

    expect(runSync).toHaveBeenCalledTimes(2);
  });
});
