import { BLANK, hasKeyword, listRanges } from './keyword-pattern';
import * as keywords from './keywords';
import type { MessageAmount } from './list-message-amounts';

const MOVEMENT_KEYWORDS = [
  keywords.INFLOWS,
  keywords.OUTFLOWS,
  keywords.PAYMENTS,
  keywords.TRANSFERS,
  keywords.REVERSALS,
];

/** A label after its amount, as in "$50 limit". In "$5 Available balance: $90" it belongs to the next amount. */
const TRAILING_LABEL_PATTERN = new RegExp(
  `^ (?:alert )?(?:left(?! your)|available|remaining|balance(?! transfer)|limit|threshold)\\b` +
    `(?!(?: (?:bal\\w*|credit|limit|is|of|now))*[:. -]*${BLANK})`,
);

/** The first amount that is not a balance, a limit or a fee, or its conversion to the budget's `currencyCode`. */
export function choosePaymentAmount(
  foldedReport: string,
  amounts: MessageAmount[],
  currencyCode: string,
): MessageAmount | undefined {
  const candidates = amounts.filter(({ startIndex, endIndex, sign, magnitude }, index) => {
    const before = foldedReport.slice(amounts[index - 1]?.endIndex ?? 0, startIndex);
    const isLabelled =
      endsWithLabel(before.replace(TRAILING_LABEL_PATTERN, '')) ||
      TRAILING_LABEL_PATTERN.test(foldedReport.slice(endIndex));
    const isBalanceChange = sign !== null && index === 0 && amounts.length > 1;
    const isFee = index > 0 && hasKeyword(before, keywords.FEE_LABELS);
    return magnitude !== 0 && !isFee && (!isLabelled || isBalanceChange);
  });
  return (
    candidates.find((amount) => amount.currencyCode === currencyCode) ??
    candidates.find((amount) => amount.currencyCode !== null) ??
    candidates[0]
  );
}

/** A word such as "spent" after the label starts another statement. */
function endsWithLabel(foldedText: string): boolean {
  const label = listRanges(foldedText, keywords.OTHER_AMOUNT_LABELS).at(-1);
  return label !== undefined && !hasKeyword(foldedText.slice(label.endIndex), ...MOVEMENT_KEYWORDS);
}
