import { Timestamp as ActualTimestamp } from '@actual-app/crdt';

/**
 * A hybrid logical clock value, such as `2027-01-07T12:34:56.789Z-000A-0123456789abcdef`: UTC time, a counter and a
 * node id. String order is clock order.
 */
export type Timestamp = string;

const TIME_LENGTH = 24;
const COUNTER_LENGTH = 4;
const MAX_COUNTER = 0xffff;
const CANONICAL_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z-[0-9A-F]{4}-\w{16}$/;

/** Actual rejects a message that is further ahead of the receiver's clock. */
export const MAX_CLOCK_DRIFT_MS = 300_000;

/** Returns the lowest timestamp at `timeMs`. */
export function getLowerBoundTimestamp(timeMs: number): Timestamp {
  return `${new Date(timeMs).toISOString()}-0000-0000000000000000`;
}

export const EPOCH_TIMESTAMP = getLowerBoundTimestamp(0);
export const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z-FFFF-zzzzzzzzzzzzzzzz';

/** Returns the lowest timestamp that is future-dated at `timeMs`. */
export function getFutureBoundary(timeMs: number): Timestamp {
  return getLowerBoundTimestamp(timeMs + MAX_CLOCK_DRIFT_MS);
}

/**
 * Returns the canonical form of `text`, or null when it is not a timestamp. The server relays a timestamp as it was
 * written, but hashes that form.
 */
export function normalizeTimestamp(text: string): Timestamp | null {
  return CANONICAL_PATTERN.test(text) ? text : (ActualTimestamp.parse(text)?.toString() ?? null);
}

/** Returns the time of `timestamp`, or NaN when it has no valid one. */
export function getTimeMs(timestamp: Timestamp): number {
  return Date.parse(timestamp.slice(0, TIME_LENGTH));
}

/** Returns a timestamp after `latestTimestamp`, whatever the device time. It never throws, so an edit always saves. */
export function getNextTimestamp(latestTimestamp: Timestamp, currentTimeMs: number, nodeId: string): Timestamp {
  const latestTimeMs = getTimeMs(latestTimestamp);
  if (currentTimeMs > latestTimeMs) {
    return formatTimestamp(new Date(currentTimeMs).toISOString(), 0, nodeId);
  }
  const counter = parseInt(latestTimestamp.slice(TIME_LENGTH + 1, TIME_LENGTH + 1 + COUNTER_LENGTH), 16);
  return counter < MAX_COUNTER
    ? formatTimestamp(latestTimestamp.slice(0, TIME_LENGTH), counter + 1, nodeId)
    : formatTimestamp(new Date(latestTimeMs + 1).toISOString(), 0, nodeId);
}

function formatTimestamp(isoTime: string, counter: number, nodeId: string): Timestamp {
  const counterText = counter.toString(16).toUpperCase().padStart(COUNTER_LENGTH, '0');
  return `${isoTime}-${counterText}-${nodeId}`;
}
