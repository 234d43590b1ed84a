import type { CardType } from '../cards/card-type';
import { MARKDOWN_CARD } from '../cards/markdown-card';

/**
 * The supported values of `dashboard.type`, in the order of the Add Card menu. Each value is a function, so that
 * `inlineRequires` evaluates only the types in use.
 */
const CARD_TYPES = {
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
