import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { formatMonth } from '../../foundation/dates/format-date';
import { addMonths, listMonths, type Month } from '../../foundation/dates/month';
import { negateAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import { ON_BUDGET_FILTER } from '../cards/card-sums';
import type { CardContext } from '../cards/card-type';
import type { TimeRange } from '../time-frame';
import { filterBudgetCategories, mapBudgetMonths } from './category-months';
import { createNode, type FlowNode, type MoneyFlow } from './money-flow';

/** Lists how an envelope budget assigned its funds in the months of `range`. `filter` selects the categories. */
export async function listBudgetedFlows(
  context: CardContext,
  { start, end }: TimeRange,
  filter: Filter,
): Promise<MoneyFlow[]> {
  const { database, t } = context;
  const amountsByCategoryId = new Map<string, Amount>();
  const summaries = await mapBudgetMonths(context, listMonths(start, end), ({ groups, envelope }) => {
    for (const { id, isIncome, spent, budgeted } of groups.flatMap((group) => group.categories)) {
      amountsByCategoryId.set(id, (amountsByCategoryId.get(id) ?? 0) + (isIncome ? spent : budgeted));
    }
    return envelope;
  });
  const funds = createNode('account', { id: 'funds', name: t('Available funds') });
  const budgeted = createNode('budget', { id: 'budgeted', name: t('Budgeted') });

  const flows: MoneyFlow[] = [];
  const groups = listCategoryGroups(database);
  const categories = filterBudgetCategories(
    database,
    groups.flatMap((group) => group.categories),
    filter,
  );
  for (const group of groups) {
    const groupFlow = { source: budgeted, target: createNode('category_group', group), amount: 0 };
    flows.push(groupFlow);
    for (const category of categories.filter(({ groupId }) => groupId === group.id)) {
      const { id, name } = category;
      const amount = amountsByCategoryId.get(id) ?? 0;
      if (group.isIncome) {
        const createFilters = (): Filter[] => [
          ON_BUDGET_FILTER,
          createFilter([{ field: 'category', op: 'is', value: id }]),
        ];
        flows.push({ source: createNode('income_category', category), target: funds, amount, createFilters });
      } else if (amount < 0) {
        flows.push({
          source: createNode('account', { id, name: t('From {{name}}', { name }) }),
          target: budgeted,
          amount: -amount,
        });
      } else {
        flows.push({ source: groupFlow.target, target: createNode('category', category), amount });
        groupFlow.amount += amount;
      }
    }
  }

  const toBudget = summaries.at(-1)?.toBudget ?? 0;
  flows.push(
    toBudget > 0
      ? {
          source: funds,
          target: createNode('category_group', { id: 'toBudget', name: t('To budget') }),
          amount: toBudget,
        }
      : {
          source: createNode('account', { id: 'toBudget', name: t('Overbudgeted') }),
          target: budgeted,
          amount: negateAmount(toBudget),
        },
  );
  const sumFlows = (isIncluded: (flow: MoneyFlow) => boolean): Amount =>
    sumAmounts(flows.filter(isIncluded), ({ amount }) => amount);

  function createMonthNode(layer: FlowNode['layer'], month: Month, getName: (monthText: string) => string): FlowNode {
    return { id: month, layer, name: getName(formatMonth(t, month, 'shortMonthYear')), dumpName: getName(month) };
  }

  return [
    ...flows,
    {
      source: funds,
      target: budgeted,
      amount: sumFlows(({ source }) => source === budgeted) - sumFlows(({ target }) => target === budgeted),
    },
    {
      source: createMonthNode('income_category', addMonths(start, -1), (name) => t('From {{name}}', { name })),
      target: funds,
      amount: summaries[0]?.fromLastMonth ?? 0,
    },
    {
      source: funds,
      target: createMonthNode('budget', addMonths(end, 1), (month) => t('For {{month}}', { month })),
      amount: summaries.at(-1)?.heldForNextMonth ?? 0,
    },
    {
      source: funds,
      target: createNode('budget', { id: 'overspent', name: t('Overspent') }),
      amount: negateAmount(sumAmounts(summaries, (summary) => summary?.lastMonthOverspent ?? 0)),
    },
  ];
}
