import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAppError, type AppError, type ErrorCode } from '../../foundation/errors/app-error';

export interface SyncStatus {
  isSyncing: boolean;
  /** The failure of the latest sync. */
  error: AppError | null;
}

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Waiting does not fix these failures, so they are not retried on a timer. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'unauthorized',
  'accessDenied',
  'fileNotFound',
  'fileHasReset',
  'keyRequired',
  'budgetTooOld',
  'decryptionFailed',
  'downloadTooLarge',
  'outOfSync',
];

/** Runs one sync at a time, and retries a failure with exponential backoff. */
export class SyncScheduler {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({ isSyncing: false, error: null }));
  private readonly runSync: (signal: AbortSignal) => Promise<void>;
  private readonly stopController = new AbortController();
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<AppError | null> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(runSync: (signal: AbortSignal) => Promise<void>) {
    this.runSync = runSync;
  }

  /** Resolves after a sync that started after this call, with its failure or null. It never rejects. */
  syncNow(): Promise<AppError | null> {
    this.queuedRun ??= this.lastRun.then(() => {
      this.queuedRun = null;
      return this.attemptSync();
    });
    this.lastRun = this.queuedRun;
    return this.queuedRun;
  }

  /** Replaces the previously scheduled sync. */
  scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopController.signal.aborted) {
      this.timer = setTimeout(() => void this.syncNow(), delayMs);
    }
  }

  /** Cancels the running sync. Once this resolves, the scheduler no longer uses the budget. */
  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.stopController.abort();
    await this.lastRun;
  }

  private async attemptSync(): Promise<AppError | null> {
    clearTimeout(this.timer);
    this.status.setState({ isSyncing: true });
    let error: AppError | null = null;
    try {
      this.stopController.signal.throwIfAborted();
      await this.runSync(this.stopController.signal);
      this.failureCount = 0;
    } catch (cause) {
      error = toAppError(cause);
      if (!PERMANENT_ERROR_CODES.includes(error.code)) {
        const backoffMs = MIN_RETRY_DELAY_MS * 2 ** this.failureCount;
        const retryAfterMs = (error.details.retryAfterSeconds ?? 0) * 1000;
        this.scheduleSync(Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS));
        this.failureCount += 1;
      }
    }
    this.status.setState({ isSyncing: false, error });
    return error;
  }
}
