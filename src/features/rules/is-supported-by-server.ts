import { isServerAtLeast } from '../../core/foundation/text/is-server-at-least';

/** The first release of Actual that runs each newer part of a rule. An absent `field` or `op` stands for any. */
const NEWER_PARTS: { field?: string; op?: string; minVersion: string }[] = [
  { op: 'delete-transaction', minVersion: '25.11' },
  { op: 'hasAnyTag', minVersion: '26.7' },
  // Releases from 26.3 accept this field, but never match it on a new transaction.
  { field: 'category_group', minVersion: '26.9' },
  { field: 'account_group', minVersion: '27.1' },
  { op: 'hasNoneOfTags', minVersion: '27.1' },
  { field: 'date', op: 'isbetween', minVersion: '27.1' },
];

/** Returns whether the web app of `serverVersion` runs the condition or action `part`. Otherwise it skips the rule. */
export function isSupportedByServer(part: { field?: string; op: string }, serverVersion: string | undefined): boolean {
  return NEWER_PARTS.filter(({ field = part.field, op = part.op }) => field === part.field && op === part.op).every(
    ({ minVersion }) => isServerAtLeast(serverVersion, minVersion),
  );
}
