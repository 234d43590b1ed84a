import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { findPayee, findPayeeByName, listPayees } from '../../core/domain/payees/payee-queries';
import { MIN_TRANSACTION_DATE } from '../../core/domain/transactions/validate-transaction-patch';
import { isCalendarDate } from '../../core/foundation/dates/calendar-date';
import { validateName } from '../../core/foundation/errors/validate-name';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { evaluateAmountExpression } from '../../core/foundation/money/evaluate-amount-expression';
import type { Database } from '../../core/storage/database/database';
import { isLiveRow } from '../../core/storage/database/is-live-row';
import { createAmountField, reverseAmountField } from './amount-field';
import { loadSavedTransaction } from './load-saved-transaction';
import { reverseSplitLines } from './split-lines';
import { MAX_NOTES_LENGTH, toPayeeChoice, type FormEdits } from './transaction-form';

export type LinkParameters = Record<string, string | string[] | undefined>;

export interface ParsedLink {
  edits: FormEdits;
  /** In the user's words, such as "amount". An unknown parameter has its own name, in quotes. */
  rejectedFieldNames: string[];
}

/** Returns null when `text` is not a valid value. */
type ParseParameter = (text: string, database: Database) => FormEdits | null;

/** A later date in a link is rejected. */
const MAX_LINK_DATE = '2099-12-31';

const MAX_UNKNOWN_NAME_COUNT = 5;
const MAX_UNKNOWN_NAME_LENGTH = 20;

const PARAMETERS: [name: string, getFieldName: LazyText, parse: ParseParameter][] = [
  ['duplicateOf', (t) => t('transaction'), parseDuplicateId],
  ['refundOf', (t) => t('transaction'), parseRefundId],
  ['amount', (t) => t('amount'), parseAmount],
  ['payee', (t) => t('payee'), parsePayeeName],
  ['payeeId', (t) => t('payee'), (id, database) => findPayee(database, id) && { payee: toPayeeChoice(id) }],
  [
    'categoryId',
    (t) => t('category'),
    (id, database) => (isLiveRow(database, 'categories', id) ? { categoryId: id } : null),
  ],
  ['accountId', (t) => t('account'), parseAccountId],
  ['date', (t) => t('date'), parseDate],
  ['notes', (t) => t('notes'), (notes) => (notes.length <= MAX_NOTES_LENGTH ? { notes } : null)],
];

/** Validates the parameters of /add-transaction, which any app or web page can open. */
export function parseTransactionLink(database: Database, t: Translator, parameters: LinkParameters): ParsedLink {
  const edits: FormEdits = {};
  const rejectedFieldNames = new Set<string>();
  for (const [name, getFieldName, parseParameter] of PARAMETERS) {
    const value = parameters[name];
    if (value) {
      const fields = typeof value === 'string' ? parseParameter(value, database) : null;
      Object.assign(edits, fields);
      if (fields === null) {
        rejectedFieldNames.add(getFieldName(t));
      }
    }
  }
  return { edits, rejectedFieldNames: [...rejectedFieldNames, ...listUnknownNames(t, parameters)] };
}

function listUnknownNames(t: Translator, parameters: LinkParameters): string[] {
  return Object.keys(parameters)
    .filter((key) => !PARAMETERS.some(([name]) => name === key))
    .slice(0, MAX_UNKNOWN_NAME_COUNT)
    .map((key) => t('“{{name}}”', { name: key.slice(0, MAX_UNKNOWN_NAME_LENGTH) }));
}

/** Returns the fields that repeat `transactionId`. Its date, status, schedule and bank record are not copied. */
function parseDuplicateId(transactionId: string, database: Database): FormEdits | null {
  const form = loadSavedTransaction(database, transactionId)?.form;
  if (form === undefined) {
    return null;
  }
  const { amount, payee, categoryId, notes, lines } = form;
  return { amount, payee, categoryId, notes, lines, ...parseAccountId(form.accountId, database) };
}

/** Returns the fields that repeat `transactionId` in the opposite direction. */
function parseRefundId(transactionId: string, database: Database): FormEdits | null {
  const edits = parseDuplicateId(transactionId, database);
  if (edits?.amount === undefined) {
    return null;
  }
  return { ...edits, amount: reverseAmountField(edits.amount), lines: reverseSplitLines(edits.lines ?? []) };
}

/** Parses `text` as an outflow, unless it starts with "+" or with the space that an unescaped "+" decodes to. */
function parseAmount(text: string): FormEdits | null {
  const [, sign, digits = ''] = /^([-+ ]?)(\d*(?:\.\d\d?)?)$/.exec(text) ?? [];
  const evaluation = evaluateAmountExpression(digits);
  if (!evaluation.isOk) {
    return null;
  }
  return { amount: { ...createAmountField(evaluation.value), isOutflow: sign === '' || sign === '-' } };
}

function parsePayeeName(name: string, database: Database): FormEdits | null {
  const payee = findPayeeByName(listPayees(database), name);
  if (payee !== null) {
    return { payee: toPayeeChoice(payee.id) };
  }
  return validateName(name, []).isOk ? { payee: { payeeId: null, newPayeeName: name.trim() } } : null;
}

function parseAccountId(accountId: string, database: Database): FormEdits | null {
  return listAccounts(database).some(({ id, isClosed }) => id === accountId && !isClosed) ? { accountId } : null;
}

function parseDate(date: string): FormEdits | null {
  return isCalendarDate(date) && date >= MIN_TRANSACTION_DATE && date <= MAX_LINK_DATE ? { date } : null;
}
