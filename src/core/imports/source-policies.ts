/** Actual's limit for the days between a record and the transaction that it matches. */
export const MAX_MATCH_DAY_COUNT = 7;

/** `tap` is the Log Transaction action, `statement` a file from a bank, and `wallet` the wallet's own ledger. */
export type ImportSource = 'message' | 'tap' | 'statement' | 'wallet' | 'bank';

interface SourcePolicy {
  /** A `ledger` lists all payments of an account in a period. A `capture` reports one, when it happens. */
  kind: 'ledger' | 'capture';
  /** When two sources report one payment, the record with the higher priority supplies its id and name. */
  priority: number;
  /** How many days before and after a record another report of its payment can be dated. */
  matchWindow: { earlierDayCount: number; laterDayCount: number };
  /** Whether a record that matches nothing needs approval. `optional` follows Approve Automatically. */
  approval: 'required' | 'optional' | 'none';
}

const FULL_WINDOW = { earlierDayCount: MAX_MATCH_DAY_COUNT, laterDayCount: MAX_MATCH_DAY_COUNT };

export const SOURCE_POLICIES: Record<ImportSource, SourcePolicy> = {
  // A bank message can be pasted days after it arrived.
  message: { kind: 'capture', priority: 1, matchWindow: FULL_WINDOW, approval: 'required' },
  // A bank's date precedes the day of a tap only because of time zones.
  tap: { kind: 'capture', priority: 2, matchWindow: { ...FULL_WINDOW, earlierDayCount: 1 }, approval: 'none' },
  // The user approves a whole file in its preview.
  statement: { kind: 'ledger', priority: 3, matchWindow: FULL_WINDOW, approval: 'none' },
  wallet: { kind: 'ledger', priority: 4, matchWindow: FULL_WINDOW, approval: 'optional' },
  bank: { kind: 'ledger', priority: 5, matchWindow: FULL_WINDOW, approval: 'optional' },
};

export const IMPORT_SOURCES = Object.keys(SOURCE_POLICIES) as ImportSource[];

export function needsApproval(source: ImportSource, isApprovalAutomatic: boolean): boolean {
  const { approval } = SOURCE_POLICIES[source];
  return approval === 'required' || (approval === 'optional' && !isApprovalAutomatic);
}

export function hasLowerPriority(source: ImportSource, otherSource: ImportSource): boolean {
  return SOURCE_POLICIES[source].priority < SOURCE_POLICIES[otherSource].priority;
}
