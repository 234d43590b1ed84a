import { type } from 'arktype';

/** A request that native code has stored: an App Intent, the quick action, or a captured Android notification. */
export const invocationSchema = type({
  id: 'string',
  /** Milliseconds since the Unix epoch. */
  createdAt: 'number',
}).and(
  type.or(
    {
      name: '"logTransaction"',
      params: {
        amount: 'string',
        payee: 'string',
        'accountEntityId?': 'string',
        'categoryEntityId?': 'string',
        'cardHint?': 'string',
        'notes?': 'string',
        /** ISO 8601. */
        'dateTime?': 'string',
      },
    },
    { name: '"importBankMessage" | "importNotification"', params: { text: 'string' } },
    { name: '"getCategoryBalance" | "getAccountBalance"', params: { entityId: 'string' } },
    { name: '"openAddTransaction"' },
  ),
);

export type Invocation = typeof invocationSchema.infer;

/** It survives the end of the process, and lists an invocation until that invocation is removed. */
export interface InvocationQueue {
  /** Oldest first. */
  listInvocations(): Promise<Invocation[]>;
  removeInvocation(invocationId: string): Promise<void>;
  /** Ends the intent that waits for `result`. The system may then suspend the app. */
  finishInvocation(invocationId: string, result: string): Promise<void>;
  /** Calls `listener` after each new invocation. Android keeps the app running until its promise settles. */
  subscribe(listener: () => Promise<void>): () => void;
}

const MAX_WAIT_TIME_MS = 60_000;

/** Whether the user can still be waiting for a response. */
export function isRecentInvocation({ createdAt }: Invocation, currentTime: number): boolean {
  return currentTime - createdAt < MAX_WAIT_TIME_MS;
}
