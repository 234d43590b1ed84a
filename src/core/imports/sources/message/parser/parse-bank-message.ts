import type { CalendarDate } from '../../../../foundation/dates/calendar-date';
import type { Amount } from '../../../../foundation/money/amount';
import { normalizeDigits } from '../../../../foundation/money/normalize-digits';
import type { Direction } from '../../../import-entry';
import { maskCardNumbers } from '../../../mask-card-numbers';
import { choosePaymentAmount } from './choose-payment-amount';
import { findDirection } from './find-direction';
import { findNamedMerchant, findPartyDirection, findUnlabelledMerchant } from './find-merchant';
import { DATE_PATTERN, findMessageDate, TIME_PATTERN } from './find-message-date';
import { blankMatches, blankRanges, foldCharacters, hasKeyword, listRanges } from './keyword-pattern';
import { listMessageAmounts, type MessageAmount } from './list-message-amounts';
import { listNumberSuffixes, type NumberSuffix } from './list-number-suffixes';
import * as keywords from './keywords';

export const MAX_MESSAGE_LENGTH = 2000;

export interface BankMessage {
  /** A notification's title. */
  title?: string | null;
  text: string;
}

/** A field is null when the message does not give it, or leaves it in doubt. */
export interface ParsedBankMessage {
  magnitude: Amount | null;
  direction: Direction | null;
  date: CalendarDate | null;
  currencyCode: string;
  cardSuffix: string | null;
  accountSuffix: string | null;
  merchant: string | null;
}

interface ParseOptions {
  /** The budget's currency. */
  currencyCode: string;
  receivedDate: CalendarDate;
}

/**
 * Reads the payment in a bank's text message or notification. Returns null for one-time codes, declines, notices and
 * any text above `MAX_MESSAGE_LENGTH`.
 */
export function parseBankMessage(
  { title, text }: BankMessage,
  { currencyCode, receivedDate }: ParseOptions,
): ParsedBankMessage | null {
  if (text.length + (title?.length ?? 0) > MAX_MESSAGE_LENGTH) {
    return null;
  }
  const titleText = normalizeText(title ?? '');
  const message = `${titleText}\n${normalizeText(text)}`;
  const { report, amounts, suffixes } = extractNumbers(message, currencyCode);
  const foldedReport = blankMatches(foldCharacters(report), ...keywords.NEUTRAL_PHRASES);
  const amount = choosePaymentAmount(foldedReport, amounts, currencyCode);
  if (amount === null || hasKeyword(foldedReport, keywords.ONE_TIME_CODES, keywords.DECLINES)) {
    return null;
  }

  // A merchant's name can contain any keyword.
  const payee = findNamedMerchant(report, 'outflow');
  const reportWithoutPayee = blankRanges(foldedReport, payee === null ? [] : [payee]);
  const direction = findDirection(reportWithoutPayee, {
    signDirection: amount.signDirection,
    partyDirection: findPartyDirection(report),
    isAmountAlone:
      amounts.length === 1 && (amount.startIndex === titleText.length + 1 || amount.endIndex === report.length),
  });
  const evidence = [
    amount.currencyCode !== null,
    suffixes.length > 0 || amounts.length > 1,
    direction !== null || hasKeyword(reportWithoutPayee, ...keywords.MOVEMENTS, keywords.CARD_WORDS),
  ];
  if (evidence.filter(Boolean).length < 2 || isNotice(reportWithoutPayee)) {
    return null;
  }

  const merchant = findNamedMerchant(report, direction) ?? findUnlabelledMerchant(report, titleText.length, amount);
  const findSuffix = (kind: NumberSuffix['kind']): string | null =>
    suffixes.find((suffix) => suffix.kind === kind)?.digits ?? null;
  return {
    magnitude: amount.isCertain ? amount.magnitude : null,
    direction,
    date: findMessageDate(foldCharacters(message.slice(0, report.length)), receivedDate),
    currencyCode: amount.currencyCode ?? currencyCode,
    cardSuffix: findSuffix('card'),
    accountSuffix: findSuffix('account'),
    merchant: merchant && maskCardNumbers(report.slice(merchant.startIndex, merchant.endIndex)),
  };
}

function normalizeText(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2212➖] ?|(?<=: ?)- |\p{Pd}/gu, '-')
    .replace(/[+➕] ?/gu, '+')
    .replace(/[‘’]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/**
 * Returns the amounts and card numbers in `message`. `report` is the text without its footer, and with its dates,
 * amounts and card numbers blanked.
 */
function extractNumbers(
  message: string,
  currencyCode: string,
): { report: string; amounts: MessageAmount[]; suffixes: NumberSuffix[] } {
  const text = blankMatches(message, DATE_PATTERN, TIME_PATTERN);
  const foldedText = foldCharacters(text);
  const numbers = listNumberSuffixes(foldedText);
  const amounts = listMessageAmounts(
    blankRanges(
      text,
      numbers.filter((number) => number.isExplicit),
    ),
    currencyCode,
  );
  const suffixes = numbers.filter(
    (number) => !amounts.some((amount) => amount.startIndex < number.endIndex && number.startIndex < amount.endIndex),
  );
  const footerIndex = findFooterIndex(text, amounts[0]?.startIndex ?? 0);
  const report = blankRanges(text, [...amounts, ...suffixes]).slice(0, footerIndex);
  return { report, amounts: amounts.filter(({ startIndex }) => startIndex < report.length), suffixes };
}

function isNotice(reportWithoutPayee: string): boolean {
  const isCancelled =
    hasKeyword(reportWithoutPayee, keywords.CANCELLATIONS) && !hasKeyword(reportWithoutPayee, keywords.REVERSALS);
  return isCancelled || hasKeyword(reportWithoutPayee, keywords.NOTICES, keywords.OFFERS_AND_TOTALS);
}

const SENTENCE_END_PATTERN = /(?:[.!] |\n)\p{Lu}/gu;

/** Returns the index of the help text, offer or reminder that follows the payment whose amount is at `amountIndex`. */
function findFooterIndex(text: string, amountIndex: number): number {
  const foldedText = foldCharacters(text);
  const [keywordIndex = text.length] = listIndexesAfter(foldedText, keywords.FOOTERS, amountIndex);
  const sentenceIndexes = listIndexesAfter(text, SENTENCE_END_PATTERN, amountIndex);
  const paymentText = blankMatches(foldedText.slice(0, sentenceIndexes[0]), ...keywords.NEUTRAL_PHRASES);
  const hasDirection = hasKeyword(paymentText, keywords.INFLOWS, keywords.OUTFLOWS, keywords.REVERSALS);
  const sentenceIndex = sentenceIndexes.find((startIndex, index) =>
    isFooterSentence(foldedText.slice(startIndex, sentenceIndexes[index + 1]), hasDirection),
  );
  return Math.min(keywordIndex, sentenceIndex ?? text.length);
}

/** Returns whether `sentence` starts a footer. Without `hasDirection`, a reminder can describe the amount as a bill. */
function isFooterSentence(sentence: string, hasDirection: boolean): boolean {
  if (hasKeyword(sentence, keywords.ONE_TIME_CODES, keywords.DECLINES)) {
    return false;
  }
  return hasKeyword(sentence, keywords.OFFERS_AND_TOTALS) || (hasDirection && hasKeyword(sentence, keywords.NOTICES));
}

function listIndexesAfter(text: string, pattern: RegExp, minIndex: number): number[] {
  return listRanges(text, pattern).flatMap(({ startIndex }) => (startIndex > minIndex ? startIndex : []));
}
