import type { invocationSchema } from './invocation-schema';

/** A request that native code has stored: an App Intent, the quick action, or a captured Android notification. */
export type Invocation = typeof invocationSchema.infer;

export type NamedInvocation<Name extends Invocation['name']> = Extract<Invocation, { name: Name }>;

/** An invocation that reports a payment. It stays in the queue until a budget has stored it. */
export type Capture = NamedInvocation<'logTransaction' | 'importBankMessage' | 'importNotification'>;

export type BalanceRequest = NamedInvocation<'getCategoryBalance' | 'getAccountBalance'>;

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

/** Returns whether the user can still be waiting for a response. */
export function isRecentInvocation({ createdAt }: Invocation, currentTime: number): boolean {
  return currentTime - createdAt < MAX_WAIT_TIME_MS;
}

export function isCapture(invocation: Invocation): invocation is Capture {
  return ['logTransaction', 'importBankMessage', 'importNotification'].includes(invocation.name);
}

export function isBalanceRequest(invocation: Invocation): invocation is BalanceRequest {
  return ['getCategoryBalance', 'getAccountBalance'].includes(invocation.name);
}
