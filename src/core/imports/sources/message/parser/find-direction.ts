import type { Direction } from '../../../import-entry';
import { BLANK, blankMatches, hasKeyword } from './keyword-pattern';
import * as keywords from './keywords';

/** What the message shows besides its keywords. */
interface DirectionEvidence {
  /** The direction of the amount's plus or minus sign. */
  signDirection: Direction | null;
  /** Inflow when the message names only who the money is from, and outflow when it names who it went to. */
  partyDirection: Direction | null;
  /** The text starts or ends with its only amount, as a wallet's receipt does. */
  isAmountAlone: boolean;
}

const ACCOUNT = '(?:account|acct|a/c|card|checking|savings|ending|visa|mastercard)';

/** Such as "deposit of $5 was returned" and "cashback reversal". */
const REVERSED_INFLOW_PATTERN =
  /\b(?:deposit|gutschrift)\b[^.]{0,80}\b(?:was|been|wurde) (?:reversed|returned|storniert)(?! to)|cashback revers|otmena zachisl|отмена зачисл/;

/** Such as "your transfer of $5 to SHOP was deposited": the inflow is the other party's. */
const RECIPIENT_INFLOW_PATTERN = new RegExp(
  `credited to (?:the )?benef|has received (?:your (?:bank )?transfer|the)|your (?:transfer|payment) of ${BLANK}+ to ${BLANK}+ (?:was|has)`,
);

/** Such as "$5 was paid to your account" and "thank you for your payment": the outflow is from another account. */
const OWN_DESTINATION_PATTERN = new RegExp(
  `\\b(?:paid|sent|payment|transfer|transferred)(?: (?:of|for|was|has|been|made|posted|applied|${BLANK}+))* ` +
    `(?:to|into|towards|for) (?:you\\b|card\\b|your [^.]{0,30}?\\b${ACCOUNT})|` +
    `thank(?:s| you) for your payment(?: of)? ${BLANK}+ on your`,
);
const OWN_SOURCE_PATTERN = new RegExp(`debited|\\b(?:from|with|using) [^.]{0,30}?\\b${ACCOUNT}`);

/** "Credit" reports an inflow in these forms. Elsewhere it is part of the name of a bank, a product or a balance. */
const CREDIT_REPORT_PATTERN = new RegExp(
  `(?<![a-z] )credit\\b(?! [a-z])|(?:\\ba|\\bun|direct|account|interest|${BLANK}) credit\\b|` +
    `credit (?:of|from|to|for|alert|amt|amount|trans|approved)|(?<!available |used )credit(?: account)?:? ?${BLANK}`,
);

/** With these words, a transaction on a card can also be an inflow. */
const INFLOW_HINT_PATTERN = /\b(?:(?<!available )credit|cashback|posted|applied|thank|(?:to|for) your)/;

/** A message with one of these verbs can describe both accounts. In any other, opposite keywords leave a doubt. */
const TWO_SIDED_PATTERN = /\b(?:debited|credited|sent|paid|spent)\b/;

/** "Bal $90 CR" gives the sign of the balance. */
const BALANCE_SIGN_PATTERN = new RegExp(`bal[a-z:. ]{0,12}${BLANK}+ ?[cd]r\\b`, 'g');

/**
 * Returns the direction that `report` states, or null when it states none or contradicts itself. No direction is the
 * default, because a word that the tables lack can reverse it. `report` is folded, with its amounts and payee blanked.
 */
export function findDirection(report: string, evidence: DirectionEvidence): Direction | null {
  const { signDirection, partyDirection, isAmountAlone } = evidence;
  if (REVERSED_INFLOW_PATTERN.test(report)) {
    return 'outflow';
  }
  if (hasKeyword(report, keywords.REVERSALS)) {
    return signDirection === 'outflow' ? null : 'inflow';
  }
  if (signDirection !== null) {
    return signDirection;
  }
  if (RECIPIENT_INFLOW_PATTERN.test(report)) {
    return 'outflow';
  }
  if (OWN_DESTINATION_PATTERN.test(report) && !OWN_SOURCE_PATTERN.test(report)) {
    return 'inflow';
  }
  const text = (CREDIT_REPORT_PATTERN.test(report) ? report : report.replace(/\bcredit\b/g, '')).replace(
    BALANCE_SIGN_PATTERN,
    '',
  );
  if (hasKeyword(text, keywords.INFLOWS, keywords.OUTFLOWS, keywords.PAYMENTS)) {
    return findKeywordDirection(text);
  }
  const isFromOwnAccount = OWN_SOURCE_PATTERN.test(report) || isCardPurchase(report, isAmountAlone);
  return partyDirection ?? (isFromOwnAccount ? 'outflow' : null);
}

/** Recognizes a purchase that has no direction keyword, such as "Card transaction: $5" or "$5 with Visa 1234". */
function isCardPurchase(report: string, isAmountAlone: boolean): boolean {
  return (
    hasKeyword(report, keywords.CARD_WORDS) &&
    (isAmountAlone || hasKeyword(report, keywords.TRANSACTIONS)) &&
    !hasKeyword(report, keywords.TRANSFERS, INFLOW_HINT_PATTERN)
  );
}

/**
 * Returns the direction of the first keyword, which describes the user's account in "debited from … and credited to …".
 */
function findKeywordDirection(text: string): Direction | null {
  const inflowIndex = text.search(keywords.INFLOWS);
  const outflowIndex = blankMatches(text, keywords.INFLOWS).search(keywords.OUTFLOWS);
  if (inflowIndex === -1 || outflowIndex === -1) {
    return inflowIndex === -1 ? 'outflow' : 'inflow';
  }
  if (!TWO_SIDED_PATTERN.test(text)) {
    return null;
  }
  return inflowIndex < outflowIndex ? 'inflow' : 'outflow';
}
