import type { Translator } from '../../foundation/i18n/translator';
import { createPayeeResolver } from '../../domain/payees/create-payee';
import type { Change } from '../../storage/changes/change';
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

/** Call it once the accounts and the categories exist. */
export function createSampleContext(change: Change, t: Translator): SampleContext {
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
