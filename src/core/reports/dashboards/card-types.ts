import { AGE_OF_MONEY_CARD } from '../advanced-cards/age-of-money-card';
import { BALANCE_FORECAST_CARD } from '../advanced-cards/balance-forecast-card';
import { BUDGET_ANALYSIS_CARD } from '../advanced-cards/budget-analysis-card';
import { CROSSOVER_CARD } from '../advanced-cards/crossover-card';
import { FORMULA_CARD } from '../advanced-cards/formula-card';
import { SANKEY_CARD } from '../advanced-cards/sankey-card';
import { CUSTOM_REPORT_CARD } from '../custom-reports/custom-report-card';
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
  'custom-report': () => CUSTOM_REPORT_CARD,
  'budget-analysis-card': () => BUDGET_ANALYSIS_CARD,
  'age-of-money-card': () => AGE_OF_MONEY_CARD,
  'crossover-card': () => CROSSOVER_CARD,
  'balance-forecast-card': () => BALANCE_FORECAST_CARD,
  'sankey-card': () => SANKEY_CARD,
  'formula-card': () => FORMULA_CARD,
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
