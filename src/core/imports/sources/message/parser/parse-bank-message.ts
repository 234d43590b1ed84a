import type { Amount } from '../../../../money/amount';
import { normalizeDigits } from '../../../../money/normalize-digits';
import { choosePaymentAmount } from './choose-payment-amount';
import { findFooterIndex } from './find-footer-index';
import { findNamedMerchant, findUnlabelledMerchant, namesOnlySender } from './find-merchant';
import { findSign } from './find-sign';
import { blankRanges, foldCharacters, hasKeyword, listRanges } from './keyword-pattern';
import * as keywords from './keywords';
import { listMessageAmounts, type MessageAmount } from './list-message-amounts';
import { listNumberSuffixes, type NumberSuffix } from './list-number-suffixes';
import { maskCardNumbers } from '../../../mask-card-numbers';

export const MAX_MESSAGE_LENGTH = 2000;

export interface BankMessage {
  /** A notification's title. */
  title?: string | null;
  text: string;
}

export interface ParsedBankMessage {
  /** Negative for an outflow. */
  amount: Amount;
  currencyCode: string;
  cardSuffix: string | null;
  accountSuffix: string | null;
  merchant: string | null;
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE_OR_TIME_PATTERN = new RegExp(
  [
    '(?<![\\d.,])(?:\\d{4}|\\d\\d?)([-/.])\\d\\d?\\1(?:\\d{4}|\\d\\d?)(?!\\d)',
    '(?<![\\d.,])\\d\\d?[/:]\\d\\d?(?::\\d\\d)?(?![.,]?\\d)(?: ?[ap]m\\b)?',
    `(?<![\\d.,])\\d\\d?[- ]?${MONTH}(?![a-z])(?:-?\\d{2,4}| \\d{4})?`,
    `\\b${MONTH} \\d\\d?(?![.,]?\\d)(?:, \\d{4})?`,
  ].join('|'),
  'g',
);

/**
 * Reads the payment in a bank's text message or notification. Returns null for one-time codes, declines, notices and
 * any text above `MAX_MESSAGE_LENGTH`. `currencyCode` is the budget's.
 */
export function parseBankMessage(
  { title, text }: BankMessage,
  { currencyCode }: { currencyCode: string },
): ParsedBankMessage | null {
  if (text.length + (title?.length ?? 0) > MAX_MESSAGE_LENGTH) {
    return null;
  }
  const titleText = normalizeText(title ?? '');
  const { report, amounts, suffixes } = extractNumbers(`${titleText}\n${normalizeText(text)}`, currencyCode);
  const foldedReport = blankRanges(
    foldCharacters(report),
    listRanges(foldCharacters(report), keywords.NEUTRAL_PHRASES),
  );
  const amount = choosePaymentAmount(foldedReport, amounts, currencyCode);
  if (amount === undefined || hasKeyword(foldedReport, keywords.ONE_TIME_CODES, keywords.DECLINES)) {
    return null;
  }

  // A merchant's name can contain any keyword.
  const payee = findNamedMerchant(report, false);
  const reportWithoutPayee = blankRanges(foldedReport, payee === null ? [] : [payee]);
  const getSuffix = (kind: NumberSuffix['kind']): string | null =>
    suffixes.find((suffix) => suffix.kind === kind)?.digits ?? null;
  const startsWithAmount = !/\p{L}/u.test(report.slice(titleText.length, amount.startIndex));
  const isCardReceipt =
    report[amount.startIndex - 1] === '\n' &&
    amount.endIndex === report.length &&
    hasKeyword(reportWithoutPayee, keywords.CARD_WORDS);
  const isPurchaseLayout = getSuffix('card') !== null || isCardReceipt || (startsWithAmount && payee !== null);
  const sign = findSign(reportWithoutPayee, amount, namesOnlySender(report, payee)) ?? (isPurchaseLayout ? -1 : null);
  if (sign === null || isNotice(reportWithoutPayee) || (amount.currencyCode === null && suffixes.length === 0)) {
    return null;
  }

  const merchant =
    (sign === 1 ? findNamedMerchant(report, true) : payee) ?? findUnlabelledMerchant(report, titleText.length, amount);
  return {
    amount: sign * amount.magnitude,
    currencyCode: amount.currencyCode ?? currencyCode,
    cardSuffix: getSuffix('card'),
    accountSuffix: getSuffix('account'),
    merchant: merchant && maskCardNumbers(report.slice(merchant.startIndex, merchant.endIndex)),
  };
}

function normalizeText(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** `report` is the message without its footer, and with its dates, amounts and card numbers blanked. */
function extractNumbers(
  message: string,
  currencyCode: string,
): { report: string; amounts: MessageAmount[]; suffixes: NumberSuffix[] } {
  const text = blankRanges(message, listRanges(foldCharacters(message), DATE_OR_TIME_PATTERN));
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
