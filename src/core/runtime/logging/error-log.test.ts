import { createTestRuntime } from '../../../../test/support/test-server';
import { AppError } from '../../foundation/errors/app-error';
import { SyncScheduler } from '../../sync/exchange/sync-scheduler';
import { ERROR_LOG, getDiagnosticCode, recordError } from './error-log';
import { recordRuntimeErrors } from './record-runtime-errors';

const readLog = (runtime) => runtime.diagnostics.getValue(ERROR_LOG);

describe('getDiagnosticCode', () => {
  it.each([
    [new AppError('requestTimeout', 'No answer from budget.example.com'), 'requestTimeout'],
    [new TypeError('Cannot read "Corner Market"'), 'TypeError'],
    [new Error('Error code 13: database or disk is full'), 'diskFull'],
    [Object.assign(new Error(), { name: 'Corner Market', code: 'Corner Market' }), 'unknown'],
    ['Corner Market', 'unknown'],
  ])('reduces %s to %s', (error, expectedCode) => {
    expect(getDiagnosticCode(error)).toBe(expectedCode);
  });
});

describe('recordError', () => {
  it('stores the code without the message, across a restart', () => {
    const runtime = createTestRuntime({ clock: { getCurrentTime: () => 1000 } });

    recordError(runtime, 'Edit', new AppError('duplicateName', 'Payee Corner Market exists'));

    expect(readLog(createTestRuntime(runtime.services))).toEqual([
      { source: 'Edit', code: 'duplicateName', count: 1, lastTimeMs: 1000 },
    ]);
  });

  it('counts a repeated failure in one entry, which moves to the front', () => {
    const runtime = createTestRuntime();
    recordError(runtime, 'Sync', new TypeError());
    recordError(runtime, 'Edit', new TypeError());

    recordError(runtime, 'Sync', new TypeError());

    expect(readLog(runtime)).toMatchObject([
      { source: 'Sync', count: 2 },
      { source: 'Edit', count: 1 },
    ]);
  });

  it('drops the oldest of more than 20 entries', () => {
    const runtime = createTestRuntime();
    const entries = Array.from({ length: 20 }, (_, index) => ({
      source: `Screen ${index}`,
      code: 'unknown',
      count: 1,
      lastTimeMs: 0,
    }));
    runtime.settings.setValue(ERROR_LOG, entries);

    recordError(runtime, 'Edit', new TypeError());

    expect(readLog(runtime).slice(1)).toEqual(entries.slice(0, 19));
  });

  it('does not throw when the log is unwritable', () => {
    const runtime = createTestRuntime();
    jest.spyOn(runtime.services.keyValueStore, 'setItem').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    expect(() => recordError(runtime, 'Edit', new TypeError())).not.toThrow();
  });
});

describe('recordRuntimeErrors', () => {
  it('records a launch that has already failed', () => {
    const runtime = createTestRuntime();
    runtime.state.setState({ startupError: new AppError('storageTooNew', 'Version 9') });

    recordRuntimeErrors(runtime);

    expect(readLog(runtime)).toMatchObject([{ source: 'Launch', code: 'storageTooNew' }]);
  });

  it('records each failed sync of a budget that opens later once', async () => {
    const runtime = createTestRuntime();
    recordRuntimeErrors(runtime);
    const syncScheduler = new SyncScheduler(() => Promise.reject(new AppError('unauthorized', 'Status 401')));
    runtime.state.setState({ session: { syncScheduler, close: () => syncScheduler.stop() } });

    await syncScheduler.syncNow();
    await syncScheduler.syncNow();

    expect(readLog(runtime)).toMatchObject([{ source: 'Sync', code: 'unauthorized', count: 2 }]);
  });
});
