import { getDisplayPreferences } from '../../../domain/preferences/get-display-preferences';
import { getToday, type CalendarDate } from '../../../foundation/dates/calendar-date';
import { AMOUNT_SCALE } from '../../../foundation/money/amount';
import { isZeroDecimalCurrency } from '../../../foundation/money/currencies';
import type { Budget } from '../../../storage/changes/budget';
import { findMappedAccountId } from '../../card-mappings';
import { importCapturedRecord, type CaptureResult } from '../../import-captured-record';
import { isImportableDate, toSignedAmount } from '../../import-entry';
import { isBudgetCurrency } from '../../parse-decimal-amount';
import { parseBankMessage, type BankMessage, type ParsedBankMessage } from './parser/parse-bank-message';

export interface BankMessageRequest extends BankMessage {
  invocationId: string;
  /** The day on which the message arrived. The default is today. */
  date?: CalendarDate;
}

/** `ignored`: the message reports no payment. */
export type BankMessageResult = CaptureResult | { status: 'ignored' };

/** Imports the payment that a message reports, once for each `invocationId`. The message's text is never stored. */
export function importBankMessage(budget: Budget, request: BankMessageRequest): BankMessageResult {
  const { database } = budget;
  const { currencyCode } = getDisplayPreferences(database, false);
  const receivedDate = request.date && isImportableDate(request.date) ? request.date : getToday(budget.clock);
  const payment = parseBankMessage(request, { currencyCode, receivedDate });
  if (payment === null) {
    return { status: 'ignored' };
  }
  const cards = [payment.cardSuffix, payment.accountSuffix].filter((suffix) => suffix !== null);
  const [accountId = null] = cards.flatMap((card) => findMappedAccountId(database, { source: 'message', card }) ?? []);
  const { direction } = payment;
  const magnitude = isBudgetCurrency(payment.currencyCode, currencyCode) ? payment.magnitude : null;
  return importCapturedRecord(budget, {
    id: `message:${request.invocationId}`,
    source: 'message',
    accountId,
    date: payment.date ?? receivedDate,
    amount: magnitude && direction ? toSignedAmount(magnitude, direction) : null,
    magnitude,
    direction,
    amountText: formatAmountText(payment),
    card: cards[0],
    merchant: payment.merchant,
  });
}

function formatAmountText({ magnitude, currencyCode }: ParsedBankMessage): string | undefined {
  const fractionDigitCount = isZeroDecimalCurrency(currencyCode) ? 0 : 2;
  return magnitude === null ? undefined : `${(magnitude / AMOUNT_SCALE).toFixed(fractionDigitCount)} ${currencyCode}`;
}
