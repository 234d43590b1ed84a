import type { Translator } from '../../foundation/i18n/translator';
import { createPayeeResolver } from '../../domain/payees/create-payee';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { createBatchCommitter } from '../../storage/changes/commit-change';
import { translateSampleName } from './translate-sample-name';

/** The change that writes the sample data, and the ids of the rows that the data refers to by name. */
export interface SampleContext {
  change: Change;
  t: Translator;
  getAccountId: (name: string) => string;
  getCategoryId: (name: string) => string;
  /** Creates the payee if there is none. */
  getPayeeId: (name: string) => string;
  getTransferPayeeId: (accountName: string) => string;
}

/** Yields to the event loop and commits `step`, whose context has the accounts and categories of the earlier steps. */
export type CommitStep = <Value>(step: (context: SampleContext) => Value) => Promise<Value>;

/** Returns a function whose steps form the one history entry that creates `budget`. */
export function createStepCommitter(budget: Budget, t: Translator): CommitStep {
  const commitChunk = createBatchCommitter(budget, { type: 'createBudget' });
  return async (step) => {
    await yieldToEventLoop();
    return commitChunk((change) => step(createSampleContext(change, t))).result;
  };
}

function createSampleContext(change: Change, t: Translator): SampleContext {
  return {
    change,
    t,
    getAccountId: createIdLookup(change, t, 'SELECT name, id FROM accounts'),
    getCategoryId: createIdLookup(change, t, 'SELECT name, id FROM categories'),
    getPayeeId: createPayeeResolver(change),
    getTransferPayeeId: createIdLookup(
      change,
      t,
      'SELECT a.name, p.id FROM payees p JOIN accounts a ON a.id = p.transfer_acct',
    ),
  };
}

function createIdLookup({ database }: Change, t: Translator, sql: string): (name: string) => string {
  const rows = database.selectRows<{ name: string; id: string }>(sql);
  const idsByName = new Map(rows.map(({ name, id }) => [name, id]));
  return (name) => {
    const id = idsByName.get(translateSampleName(t, name));
    if (id === undefined) {
      throw new Error(`The sample budget has no row named ${name}`);
    }
    return id;
  };
}

/** Returns the id of `payee`, or that of the transfer payee of the account `transferTo`. */
export function resolvePayeeId(
  context: SampleContext,
  { payee = '', transferTo }: { payee?: string; transferTo?: string },
): string {
  return transferTo === undefined ? context.getPayeeId(payee) : context.getTransferPayeeId(transferTo);
}
