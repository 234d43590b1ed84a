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

/** What stands between an amount and its conversion or correction, as in "€25.00 ($27.10)" and "from $1 to $4". */
const PAIR_GAP_PATTERN = /^[ (/=≈~]*$|^ to $|\($|(?:approx|about|equiv|convert|billed)[a-z.: ]{0,20}$/;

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
  const rankedAmounts = candidates.filter((amount) => getRank(amount) > 0);
  const [first = candidates[0], ...others] = rankedAmounts;
  if (first === undefined) {
    return null;
  }
  const next = others.find(({ startIndex, precedingText }) => startIndex === first.endIndex + precedingText.length);
  const isPair = next !== undefined && PAIR_GAP_PATTERN.test(next.precedingText);
  const conversion = isPair && next.currencyCode !== first.currencyCode ? next : undefined;
  const hasAlternative = others
    .filter((amount) => amount !== conversion && amount.magnitude !== first.magnitude)
    .some((amount) => getRank(amount) > getRank(first) || (isPair && amount === next));
  // After a balance, an amount can be another balance, unless it has a sign or a keyword, or is "at SHOP".
  const mayBeBalance =
    amounts.some(({ startIndex, magnitude }) => startIndex < first.startIndex && magnitude !== 0) &&
    first.signDirection === null &&
    !hasKeyword(first.precedingText, keywords.AMOUNT_LABELS, ...keywords.MOVEMENTS) &&
    !/^ (?:at|was|has) /.test(foldedReport.slice(first.endIndex));
  return {
    ...(first.currencyCode !== currencyCode && conversion?.currencyCode === currencyCode ? conversion : first),
    signDirection: first.signDirection,
    isCertain: rankedAmounts.length > 0 && !hasAlternative && !mayBeBalance,
  };
}

/** Leaves out zero, and each amount that is labelled as something else. */
function listCandidates(foldedReport: string, amounts: MessageAmount[]): Candidate[] {
  const titleLength = foldedReport.indexOf('\n');
  return amounts.flatMap((amount, index) => {
    // A word in the title does not label an amount in the text.
    const sectionIndex = amount.startIndex > titleLength ? titleLength : 0;
    const precedingText = foldedReport.slice(
      Math.max(sectionIndex, amounts[index - 1]?.endIndex ?? 0),
      amount.startIndex,
    );
    const label = listRanges(precedingText.replace(TRAILING_LABEL_PATTERN, ''), keywords.OTHER_AMOUNT_LABELS).at(-1);
    // A word such as "spent" after the label starts another statement.
    const isLabelled =
      (label !== undefined && !hasKeyword(precedingText.slice(label.endIndex), ...keywords.MOVEMENTS)) ||
      (TRAILING_LABEL_PATTERN.test(foldedReport.slice(amount.endIndex)) && !endsWithKeyword(precedingText));
    const isBalanceChange = amount.signDirection !== null && index === 0 && amounts.length > 1;
    const isFee = index > 0 && hasKeyword(precedingText, keywords.FEE_LABELS);
    return amount.magnitude === 0 || isFee || (isLabelled && !isBalanceChange) ? [] : { ...amount, precedingText };
  });
}

/** Returns whether `precedingText` introduces an amount with a keyword such as "paid" or "amount". */
function endsWithKeyword(precedingText: string): boolean {
  return [keywords.AMOUNT_LABELS, ...keywords.MOVEMENTS]
    .flatMap((pattern) => listRanges(precedingText, pattern))
    .some(({ endIndex }) => SHORT_GAP_PATTERN.test(precedingText.slice(endIndex)));
}

/** Weighs the features that mark a number as the payment's amount: a currency, a sign and a keyword. */
function getRank({ currencyCode, signDirection, precedingText }: Candidate): number {
  return 2 * Number(currencyCode !== null) + Number(signDirection !== null) + Number(endsWithKeyword(precedingText));
}
