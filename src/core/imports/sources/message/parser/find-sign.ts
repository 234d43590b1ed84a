import { BLANK, hasKeyword } from './keyword-pattern';
import * as keywords from './keywords';
import type { MessageAmount } from './list-message-amounts';

const ACCOUNT = '(?:account|acct|a/c|card|checking|savings|ending)';

/** Such as "deposit of $5 was returned". */
const REVERSED_INFLOW_PATTERN =
  /\b(?:deposit|gutschrift)\b[^.]{0,80}\b(?:was|been|wurde) (?:reversed|returned|storniert)(?! to)/;

/** Such as "your transfer of $5 to SHOP was deposited": the inflow is the other party's. */
const RECIPIENT_INFLOW_PATTERN = new RegExp(
  `credited to (?:the )?benef|your (?:transfer|payment) of ${BLANK}+ to ${BLANK}+ (?:was|has)`,
);

/** Such as "$5 was paid to your account": the outflow is the other party's. */
const OWN_DESTINATION_PATTERN = new RegExp(
  `\\b(?:paid|sent|payment|transfer|transferred)(?: (?:of|was|has|been|made|${BLANK}+))* (?:to|into|towards) ` +
    `(?:you\\b|card\\b|your [^.]{0,30}?\\b${ACCOUNT})`,
);
/** A card's issuer thanks the user for paying the card off. */
const CARD_PAYMENT_PATTERN = new RegExp(`thank(?:s| you) for your payment(?: of)? ${BLANK}+ on your`);
const OWN_SOURCE_PATTERN = new RegExp(`debited|\\b(?:from|with|using) [^.]{0,30}?\\b${ACCOUNT}`);

/** "Credit" reports an inflow in these forms. Elsewhere it is part of the name of a bank, a product or a balance. */
const CREDIT_REPORT_PATTERN = new RegExp(
  `(?<![a-z] )credit\\b(?! [a-z])|(?:\\ba|\\bun|direct|account|interest|${BLANK}) credit\\b|` +
    `credit (?:of|from|to|for|alert|amt|amount|trans)|(?<!available )credit:? ?${BLANK}`,
);

/** "Bal $90 CR" gives the sign of the balance. */
const BALANCE_SIGN_PATTERN = new RegExp(`\\bbal[a-z:. ]{0,12}${BLANK}+ ?[cd]r\\b`, 'g');

/** 1 for an inflow. `report` is folded, with its amounts and its payee blanked. See `namesOnlySender` for `hasSender`. */
export function findSign(report: string, amount: MessageAmount, hasSender: boolean): 1 | -1 | null {
  if (REVERSED_INFLOW_PATTERN.test(report)) {
    return -1;
  }
  if (hasKeyword(report, keywords.REVERSALS)) {
    return 1;
  }
  if (amount.sign !== null) {
    return amount.sign;
  }
  if (RECIPIENT_INFLOW_PATTERN.test(report)) {
    return -1;
  }
  if ((OWN_DESTINATION_PATTERN.test(report) || CARD_PAYMENT_PATTERN.test(report)) && !OWN_SOURCE_PATTERN.test(report)) {
    return 1;
  }
  const text = report.replace(BALANCE_SIGN_PATTERN, '');
  return findKeywordSign(CREDIT_REPORT_PATTERN.test(text) ? text : text.replace(/\bcredit\b/g, ''), hasSender);
}

/** The first direction keyword describes the user's account, as in "debited from … and credited to …". */
function findKeywordSign(text: string, hasSender: boolean): 1 | -1 | null {
  const inflowIndex = text.search(keywords.INFLOWS);
  const outflowIndex = text.search(keywords.OUTFLOWS);
  if (inflowIndex !== -1 && (outflowIndex === -1 || inflowIndex <= outflowIndex)) {
    return 1;
  }
  if (outflowIndex === -1 && hasKeyword(text, keywords.TRANSFERS)) {
    return hasSender ? 1 : -1;
  }
  return outflowIndex !== -1 || hasKeyword(text, keywords.PAYMENTS) ? -1 : null;
}
