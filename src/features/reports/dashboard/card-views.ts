import type { CardType } from '../../../core/reports/cards/card-type';
import type { CardTypeId, CardTypeOf } from '../../../core/reports/dashboards/card-types';
import { AGE_OF_MONEY_VIEW } from '../advanced-cards/age-of-money-view';
import { BALANCE_FORECAST_VIEW } from '../advanced-cards/balance-forecast-view';
import { BUDGET_ANALYSIS_VIEW } from '../advanced-cards/budget-analysis-view';
import { CROSSOVER_VIEW } from '../advanced-cards/crossover-view';
import { FORMULA_VIEW } from '../advanced-cards/formula-view';
import { SANKEY_VIEW } from '../advanced-cards/sankey-view';
import { CUSTOM_REPORT_VIEW } from '../custom-reports/custom-report-view';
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
  'custom-report': () => CUSTOM_REPORT_VIEW,
  'budget-analysis-card': () => BUDGET_ANALYSIS_VIEW,
  'age-of-money-card': () => AGE_OF_MONEY_VIEW,
  'crossover-card': () => CROSSOVER_VIEW,
  'balance-forecast-card': () => BALANCE_FORECAST_VIEW,
  'sankey-card': () => SANKEY_VIEW,
  'formula-card': () => FORMULA_VIEW,
};

export function getCardView(typeId: CardTypeId): CardView {
  // The table pairs each view with the meta and data of its type, which the frames only pass on.
  return CARD_VIEWS[typeId]() as unknown as CardView;
}
