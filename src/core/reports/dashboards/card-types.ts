import type { CardType } from '../cards/card-type';
import { CALENDAR_CARD } from '../cards/calendar-card';
import { CASH_FLOW_CARD } from '../cards/cash-flow-card';
import { MARKDOWN_CARD } from '../cards/markdown-card';
import { NET_WORTH_CARD } from '../cards/net-worth-card';
import { SPENDING_CARD } from '../cards/spending-card';
import { SUMMARY_CARD } from '../cards/summary-card';

/**
 * The supported values of `dashboard.type`, in the order of the Add Card menu. Each value is a function, so that
 * `inlineRequires` evaluates only the types in use.
 */
const CARD_TYPES = {
  'summary-card': () => SUMMARY_CARD,
  'net-worth-card': () => NET_WORTH_CARD,
  'cash-flow-card': () => CASH_FLOW_CARD,
  'spending-card': () => SPENDING_CARD,
  'calendar-card': () => CALENDAR_CARD,
  'markdown-card': () => MARKDOWN_CARD,
};

export type CardTypeId = keyof typeof CARD_TYPES;
export type CardTypeOf<Id extends CardTypeId> = ReturnType<(typeof CARD_TYPES)[Id]>;

export const CARD_TYPE_IDS = Object.keys(CARD_TYPES) as CardTypeId[];

export function isCardTypeId(value: unknown): value is CardTypeId {
  return CARD_TYPE_IDS.some((id) => id === value);
}

export function getCardType(typeId: CardTypeId): CardType {
  return CARD_TYPES[typeId]();
}
