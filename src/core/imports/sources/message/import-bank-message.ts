import type { Budget } from '../../../changes/budget';
import type { CalendarDate } from '../../../dates/calendar-date';
import { AMOUNT_SCALE } from '../../../money/amount';
import { isZeroDecimalCurrency } from '../../../money/currencies';
import { getDisplayPreferences } from '../../../preferences/get-display-preferences';
import { findMappedAccountId } from '../../card-mappings';
import { importCapturedRecord, type CaptureResult } from '../../import-captured-record';
import { isBudgetCurrency } from '../../is-budget-currency';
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
  const payment = parseBankMessage(request, { currencyCode });
  if (payment === null) {
    return { status: 'ignored' };
  }
  const cards = [payment.cardSuffix, payment.accountSuffix].filter((suffix) => suffix !== null);
  const [accountId = null] = cards.flatMap((card) => findMappedAccountId(database, { source: 'message', card }) ?? []);
  return importCapturedRecord(budget, {
    id: `message:${request.invocationId}`,
    source: 'message',
    accountId,
    date: request.date,
    amount: isBudgetCurrency(payment.currencyCode, currencyCode) ? payment.amount : null,
    amountText: formatAmountText(payment),
    card: cards[0],
    merchant: payment.merchant,
  });
}

function formatAmountText({ amount, currencyCode }: ParsedBankMessage): string {
  const magnitude = (Math.abs(amount) / AMOUNT_SCALE).toFixed(isZeroDecimalCurrency(currencyCode) ? 0 : 2);
  return `${amount > 0 ? '+' : ''}${magnitude} ${currencyCode}`;
}
