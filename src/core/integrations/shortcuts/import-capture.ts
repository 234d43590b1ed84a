import type { Budget } from '../../storage/changes/budget';
import { toCalendarDate } from '../../foundation/dates/calendar-date';
import { importBankMessage, type BankMessageResult } from '../../imports/sources/message/import-bank-message';
import { logTransaction } from '../../imports/sources/tap/log-transaction';
import type { Capture } from './invocation';
import { findEntityRowId, parseEntityId } from './shortcut-entities';

/** Writes `capture` at most once. It is dated when it was captured, because it may have waited in the queue. */
export function importCapture(budget: Budget, capture: Capture): BankMessageResult {
  const invocationId = capture.id;
  if (capture.name !== 'logTransaction') {
    return importBankMessage(budget, { ...capture.params, invocationId, date: toCalendarDate(capture.createdAt) });
  }
  const { amount, payee, accountEntityId, categoryEntityId, cardHint, notes, dateTime = '' } = capture.params;
  return logTransaction(budget, {
    invocationId,
    amountText: amount,
    merchant: payee,
    card: cardHint,
    accountId: findEntityRowId(budget.database, accountEntityId),
    categoryId: findEntityRowId(budget.database, categoryEntityId),
    notes,
    date: toCalendarDate(Date.parse(dateTime) || capture.createdAt),
  });
}

/** Returns the id of the pending import that `importCapture` creates. */
export function getImportId({ name, id }: Capture): string {
  return `${name === 'logTransaction' ? 'tap' : 'message'}:${id}`;
}

/** Returns the `fileId` of the account or category that `capture` names, or null when it names neither. */
export function findCaptureFileId(capture: Capture): string | null {
  if (capture.name !== 'logTransaction') {
    return null;
  }
  const entityId = capture.params.accountEntityId ?? capture.params.categoryEntityId;
  return entityId === undefined ? null : parseEntityId(entityId).fileId;
}
