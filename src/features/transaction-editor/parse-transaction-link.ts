import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { Database } from '../../core/storage/database/database';
import { isLiveRow } from '../../core/storage/database/is-live-row';
import { isCalendarDate } from '../../core/foundation/dates/calendar-date';
import { findNameError } from '../../core/foundation/errors/find-name-error';
import { evaluateAmountExpression } from '../../core/foundation/money/evaluate-amount-expression';
import { findPayee, findPayeeByName, listPayees } from '../../core/domain/payees/payee-queries';
import { MIN_TRANSACTION_DATE } from '../../core/domain/transactions/validate-transaction-patch';
import { createAmountField } from './amount-field';
import { MAX_NOTES_LENGTH, toPayeeChoice, type FormEntries } from './transaction-form';

export type LinkParameters = Record<string, string | string[] | undefined>;

export interface ParsedLink {
  entries: FormEntries;
  /** In the user's words, such as "amount". An unknown parameter has its own name, in quotes. */
  rejectedFieldNames: string[];
}

/** Returns null when `text` is not a valid value. */
type ParseParameter = (text: string, database: Database) => FormEntries | null;

/** A later date in a link is rejected. */
const MAX_LINK_DATE = '2099-12-31';

const MAX_UNKNOWN_NAME_COUNT = 5;
const MAX_UNKNOWN_NAME_LENGTH = 20;

const PARAMETERS: [name: string, fieldName: string, parse: ParseParameter][] = [
  ['amount', 'amount', parseAmount],
  ['payee', 'payee', parsePayeeName],
  ['payeeId', 'payee', (id, database) => findPayee(database, id) && { payee: toPayeeChoice(id) }],
  ['categoryId', 'category', (id, database) => (isLiveRow(database, 'categories', id) ? { categoryId: id } : null)],
  ['accountId', 'account', parseAccountId],
  ['date', 'date', parseDate],
  ['notes', 'notes', (notes) => (notes.length <= MAX_NOTES_LENGTH ? { notes } : null)],
];

/** Validates the parameters of /add-transaction, which any app or web page can open. */
export function parseTransactionLink(database: Database, parameters: LinkParameters): ParsedLink {
  const entries: FormEntries = {};
  const rejectedFieldNames = new Set<string>();
  for (const [name, fieldName, parse] of PARAMETERS) {
    const value = parameters[name];
    if (value) {
      const fields = typeof value === 'string' ? parse(value, database) : null;
      Object.assign(entries, fields);
      if (fields === null) {
        rejectedFieldNames.add(fieldName);
      }
    }
  }
  return { entries, rejectedFieldNames: [...rejectedFieldNames, ...listUnknownNames(parameters)] };
}

function listUnknownNames(parameters: LinkParameters): string[] {
  return Object.keys(parameters)
    .filter((key) => !PARAMETERS.some(([name]) => name === key))
    .slice(0, MAX_UNKNOWN_NAME_COUNT)
    .map((key) => `“${key.slice(0, MAX_UNKNOWN_NAME_LENGTH)}”`);
}

/** An outflow unless the text starts with "+", which a URL that does not escape it delivers as a space. */
function parseAmount(text: string): FormEntries | null {
  const [, sign, digits = ''] = /^([-+ ]?)(\d*(?:\.\d\d?)?)$/.exec(text) ?? [];
  const evaluation = evaluateAmountExpression(digits);
  if (evaluation.status === 'invalid') {
    return null;
  }
  return { amount: { ...createAmountField(evaluation.amount), isOutflow: sign === '' || sign === '-' } };
}

function parsePayeeName(name: string, database: Database): FormEntries | null {
  const payee = findPayeeByName(listPayees(database), name);
  if (payee !== null) {
    return { payee: toPayeeChoice(payee.id) };
  }
  return findNameError(name, []) === null ? { payee: { payeeId: null, newPayeeName: name.trim() } } : null;
}

function parseAccountId(accountId: string, database: Database): FormEntries | null {
  return listAccounts(database).some(({ id, isClosed }) => id === accountId && !isClosed) ? { accountId } : null;
}

function parseDate(date: string): FormEntries | null {
  return isCalendarDate(date) && date >= MIN_TRANSACTION_DATE && date <= MAX_LINK_DATE ? { date } : null;
}
