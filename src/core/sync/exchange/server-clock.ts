import type { Budget } from '../../storage/changes/budget';
import { getSyncState, type SyncState } from '../../storage/changes/sync-state';
import { getFutureBoundary, MAX_CLOCK_DRIFT_MS, type Timestamp } from '../../storage/crdt/timestamp';

type ServerClock = Pick<SyncState, 'serverTime' | 'clockOffsetMs'>;

/**
 * Returns the server's time and the offset of the device's clock. `requestTime` and `responseTime` are device times.
 * `dateHeader` is undefined when the HTTP client cannot read it.
 */
export function readServerClock(
  dateHeader: string | undefined,
  requestTime: number,
  responseTime: number,
): ServerClock {
  const serverTime = Date.parse(dateHeader ?? '');
  if (Number.isNaN(serverTime)) {
    return { serverTime: null, clockOffsetMs: 0 };
  }
  // The server answered between the two device times, so a slow response is not an offset.
  const nearestDeviceTime = Math.min(Math.max(serverTime, requestTime), responseTime);
  return { serverTime, clockOffsetMs: nearestDeviceTime - serverTime };
}

export function isClockWrong(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) >= MAX_CLOCK_DRIFT_MS;
}

/**
 * Returns the timestamp below which messages may be sent. A server before 26.12 stores a later one, and the official
 * clients then stop syncing.
 */
export function getUploadBoundary({ database, clock }: Budget): Timestamp {
  return getFutureBoundary(getSyncState(database).serverTime ?? clock.getCurrentTime());
}
