import type { CardType } from '../../../core/reports/cards/card-type';
import type { CardTypeId, CardTypeOf } from '../../../core/reports/dashboards/card-types';
import type { CardView } from '../cards/card-view';

type CardViewOf<Id extends CardTypeId> =
  CardTypeOf<Id> extends CardType<infer Meta, infer Data> ? CardView<Meta, Data> : never;

/** Each value is a function, so that `inlineRequires` evaluates only the views in use. */
const CARD_VIEWS: { [Id in CardTypeId]?: () => CardViewOf<Id> } = {};

export function getCardView(typeId: CardTypeId): CardView {
  // The table pairs each view with the meta and data of its type, which the frames only pass on.
  return CARD_VIEWS[typeId]?.() as unknown as CardView;
}
