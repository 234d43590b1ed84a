import { BLANK, hasKeyword, listRanges } from './keyword-pattern';
import * as keywords from './keywords';
import type { MessageAmount } from './list-message-amounts';

interface Candidate extends MessageAmount {
  /** The folded text between the previous amount and this one. */
  precedingText: string;
}

/** A label after its amount, as in "$50 limit". In "$5 Available balance: $90" it belongs to the next amount. */
const TRAILING_LABEL_PATTERN = new RegExp(
  `^ (?:alert )?(?:left(?! your)|available|remaining|bal|balance(?! transfer)|limit|threshold)\\b` +
    `(?!(?: (?:bal\\w*|credit|limit|amount|is|of|now))*[:=. -]*${BLANK})`,
);

/** What stands between an amount and its conversion, as in "€25.00 ($27.10)". */
const CONVERSION_GAP_PATTERN = /^[ (/=≈~]*$|\($|(?:approx|about|equiv|convert|billed)[a-z.: ]{0,20}$/;

/** What can stand between a keyword and the amount that it introduces. */
const SHORT_GAP_PATTERN = /^[ .:=]*(?:(?:of|by|for|with|na) )?$/;

/**
 * Returns the payment's amount among `amounts`, or its conversion to the budget's `currencyCode`. Returns null when
 * each is a balance, a limit or a fee. `isCertain` is false when another amount could be meant.
 */
export function choosePaymentAmount(
  foldedReport: string,
  amounts: MessageAmount[],
  currencyCode: string,
): (MessageAmount & { isCertain: boolean }) | null {
  const candidates = listCandidates(foldedReport, amounts);
  const plausibleAmounts = candidates.filter((amount) => amount.currencyCode !== null || isIntroduced(amount));
  const [first = candidates[0], ...others] = plausibleAmounts;
  if (first === undefined) {
    return null;
  }
  const conversion = others.find(
    ({ startIndex, precedingText }) =>
      startIndex === first.endIndex + precedingText.length && CONVERSION_GAP_PATTERN.test(precedingText),
  );
  const hasRival = others.some(
    (amount) => amount !== conversion && amount.magnitude !== first.magnitude && getRank(amount) > getRank(first),
  );
  // After a balance or a fee, an amount without a keyword can be another one, as in "Available: 9.00 EUR 250.00 USD".
  const isUnexplained =
    amounts.some(({ startIndex }) => startIndex < first.startIndex) &&
    first.signDirection === null &&
    !hasKeyword(foldedReport.slice(first.startIndex - first.precedingText.length), ...keywords.MOVEMENTS);
  return {
    ...(first.currencyCode !== currencyCode && conversion?.currencyCode === currencyCode ? conversion : first),
    signDirection: first.signDirection,
    isCertain: plausibleAmounts.length > 0 && !hasRival && !isUnexplained,
  };
}

/** Leaves out zero, and each amount that is labelled as something else. */
function listCandidates(foldedReport: string, amounts: MessageAmount[]): Candidate[] {
  return amounts.flatMap((amount, index) => {
    const precedingText = foldedReport.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex);
    const label = listRanges(precedingText.replace(TRAILING_LABEL_PATTERN, ''), keywords.OTHER_AMOUNT_LABELS).at(-1);
    // A word such as "spent" after the label starts another statement.
    const isLabelled =
      (label !== undefined && !hasKeyword(precedingText.slice(label.endIndex), ...keywords.MOVEMENTS)) ||
      (TRAILING_LABEL_PATTERN.test(foldedReport.slice(amount.endIndex)) && !isIntroduced({ ...amount, precedingText }));
    const isBalanceChange = amount.signDirection !== null && index === 0 && amounts.length > 1;
    const isFee = index > 0 && hasKeyword(precedingText, keywords.FEE_LABELS);
    return amount.magnitude === 0 || isFee || (isLabelled && !isBalanceChange) ? [] : { ...amount, precedingText };
  });
}

/** Whether a sign, or a keyword such as "paid" or "amount", directly precedes the number. */
function isIntroduced({ precedingText, signDirection }: Candidate): boolean {
  return (
    signDirection !== null ||
    [keywords.AMOUNT_LABELS, ...keywords.MOVEMENTS]
      .flatMap((pattern) => listRanges(precedingText, pattern))
      .some(({ endIndex }) => SHORT_GAP_PATTERN.test(precedingText.slice(endIndex)))
  );
}

/** Weighs the features that mark `amount` as the payment's. */
function getRank(amount: Candidate): number {
  return (
    2 * Number(amount.currencyCode !== null) + Number(amount.signDirection !== null) + Number(isIntroduced(amount))
  );
}
