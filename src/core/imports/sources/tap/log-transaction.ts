import { getDisplayPreferences } from '../../../domain/preferences/get-display-preferences';
import type { CalendarDate } from '../../../foundation/dates/calendar-date';
import type { Amount } from '../../../foundation/money/amount';
import { parseAmountText } from '../../../foundation/money/parse-amount-text';
import type { Budget } from '../../../storage/changes/budget';
import type { Database } from '../../../storage/database/database';
import { findMappedAccountId } from '../../card-mappings';
import { importCapturedRecord, type CaptureResult } from '../../import-captured-record';
import type { Direction } from '../../import-entry';
import { maskCardNumbers } from '../../mask-card-numbers';
import { isBudgetCurrency } from '../../parse-decimal-amount';

const MAX_TEXT_LENGTH = 1000;

export interface LogTransactionRequest {
  invocationId: string;
  /** An outflow, unless it starts with +. */
  amountText: string;
  merchant?: string | null;
  /** The card's name or number, which a card mapping turns into an account. */
  card?: string | null;
  /** Takes precedence over `card`. */
  accountId?: string | null;
  /** Takes precedence over the rules. */
  categoryId?: string | null;
  notes?: string | null;
  /** The day of the payment. Today when it is absent or invalid. */
  date?: CalendarDate | null;
}

/** Runs the Log Transaction action once for each `invocationId`, and queues a payment that it cannot save. */
export function logTransaction(budget: Budget, request: LogTransactionRequest): CaptureResult {
  const { database } = budget;
  const { invocationId, amountText, accountId, categoryId, date } = request;
  const card = cleanText(request.card);
  const notes = cleanText(request.notes);
  return importCapturedRecord(
    budget,
    {
      id: `tap:${invocationId}`,
      source: 'tap',
      accountId: accountId || (card === undefined ? null : findMappedAccountId(database, { source: 'tap', card })),
      date,
      amount: readAmount(database, amountText),
      amountText: cleanText(amountText),
      direction: readDirection(amountText),
      card,
      merchant: cleanText(request.merchant) ?? null,
    },
    { ...(categoryId && { categoryId }), ...(notes && { notes }) },
  );
}

function readAmount(database: Database, amountText: string): Amount | null {
  const { currencyCode, moneyFormat } = getDisplayPreferences(database, false);
  const result = parseAmountText(amountText, { currencyCode, numberFormat: moneyFormat.numberFormat });
  if (!result.isOk || result.value.amount === 0 || !isBudgetCurrency(result.value.currencyCode, currencyCode)) {
    return null;
  }
  return Math.abs(result.value.amount) * (readDirection(amountText) === 'inflow' ? 1 : -1);
}

function readDirection(amountText: string): Direction {
  return amountText.trimStart().startsWith('+') ? 'inflow' : 'outflow';
}

function cleanText(text: string | null | undefined): string | undefined {
  return maskCardNumbers((text ?? '').trim().slice(0, MAX_TEXT_LENGTH)) || undefined;
}
