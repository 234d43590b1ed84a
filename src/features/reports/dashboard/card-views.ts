import type { CardType } from '../../../core/reports/cards/card-type';
import type { CardTypeId, CardTypeOf } from '../../../core/reports/dashboards/card-types';
import { CALENDAR_VIEW } from '../cards/calendar-view';
import type { CardView } from '../cards/card-view';
import { CASH_FLOW_VIEW } from '../cards/cash-flow-view';
import { MARKDOWN_VIEW } from '../cards/markdown-view';
import { NET_WORTH_VIEW } from '../cards/net-worth-view';
import { SPENDING_VIEW } from '../cards/spending-view';
import { SUMMARY_VIEW } from '../cards/summary-view';

type CardViewOf<Id extends CardTypeId> =
  CardTypeOf<Id> extends CardType<infer Meta, infer Data> ? CardView<Meta, Data> : never;

/** Each value is a function, so that `inlineRequires` evaluates only the views in use. */
const CARD_VIEWS: { [Id in CardTypeId]: () => CardViewOf<Id> } = {
  'summary-card': () => SUMMARY_VIEW,
  'net-worth-card': () => NET_WORTH_VIEW,
  'cash-flow-card': () => CASH_FLOW_VIEW,
  'spending-card': () => SPENDING_VIEW,
  'calendar-card': () => CALENDAR_VIEW,
  'markdown-card': () => MARKDOWN_VIEW,
};

export function getCardView(typeId: CardTypeId): CardView {
  // The table pairs each view with the meta and data of its type, which the frames only pass on.
  return CARD_VIEWS[typeId]() as unknown as CardView;
}
