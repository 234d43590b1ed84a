import { listAccounts } from '../../domain/accounts/list-accounts';
import { listCategoryGroups, type Category, type CategoryGroup } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { listPayees } from '../../domain/payees/payee-queries';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import type { Amount } from '../../foundation/money/amount';
import { scanMatchingRows, type RowSelection } from '../cards/card-filter';
import { AMOUNT_SUM_SQL } from '../cards/card-sums';
import type { CardContext } from '../cards/card-type';
import { createNode, getFlowKey, type FlowNode, type MoneyFlow } from './money-flow';

const CHUNK_SUM_COUNT = 1000;

/** The account of every net when the accounts are merged. */
const ALL_ACCOUNTS_ID = '';

/** The sum of the transactions with one category, account and payee. Its sign decides the direction of its flows. */
interface Net {
  categoryId: string;
  accountId: string;
  payeeId: string | null;
  amount: Amount;
}

type Link = [source: FlowNode, target: FlowNode];

/** Lists the flows of the categorized rows in `selection`: payee → category → account, and account → group → category. */
export async function listSpentFlows(
  context: CardContext,
  selection: RowSelection,
  mergesAccounts: boolean,
): Promise<MoneyFlow[]> {
  const { database, signal, t } = context;
  const nets = await sumNets(context, selection, mergesAccounts);
  const accounts = [...listAccounts(database), { id: ALL_ACCOUNTS_ID, name: t('Income') }];
  const accountNodes = new Map(accounts.map((account) => [account.id, createNode('account', account)]));
  const payeeNames = new Map<string | null, string>(listPayees(database).map(({ id, name }) => [id, name]));
  const categories = new Map(
    listCategoryGroups(database).flatMap((group) =>
      group.categories.map((category) => [category.id, { category, group }]),
    ),
  );

  function listLinks({ payeeId, amount }: Net, account: FlowNode, category: Category, group: CategoryGroup): Link[] {
    if (amount > 0) {
      const payeeNode = createNode('payee', { id: payeeId ?? '', name: payeeNames.get(payeeId) ?? t('(No payee)') });
      const categoryNode = createNode('income_category', category);
      return [
        [payeeNode, categoryNode],
        [categoryNode, account],
      ];
    }
    if (group.isIncome) {
      return [[account, createNode('category_group', category)]];
    }
    const groupNode = createNode('category_group', group);
    return [
      [account, groupNode],
      [groupNode, createNode('category', category)],
    ];
  }

  const flows = new Map<string, MoneyFlow & { nets: Net[] }>();
  function addToFlow([source, target]: Link, net: Net): void {
    const key = getFlowKey({ source, target });
    const flow = flows.get(key) ?? { source, target, amount: 0, nets: [] };
    flow.amount += Math.abs(net.amount);
    flow.nets.push(net);
    flows.set(key, flow);
  }

  await forEachInChunks(nets, CHUNK_SUM_COUNT, signal, (net) => {
    const account = accountNodes.get(net.accountId);
    const { category, group } = categories.get(net.categoryId) ?? {};
    if (account && category && group && net.amount !== 0) {
      listLinks(net, account, category, group).forEach((link) => addToFlow(link, net));
    }
  });
  return [...flows.values()].map(({ nets: flowNets, ...flow }) => ({
    ...flow,
    createFilters: () => [...selection.filters, ...createNetFilters(flowNets, nets)],
  }));
}

async function sumNets(context: CardContext, selection: RowSelection, mergesAccounts: boolean): Promise<Net[]> {
  const sums = await scanMatchingRows<Net>(context, {
    ...selection,
    columnsSql: `txn.categoryId, txn.accountId, txn.payeeId, ${AMOUNT_SUM_SQL}`,
    clausesSql:
      'AND txn.unmappedCategoryId IS NOT NULL GROUP BY +txn.unmappedCategoryId, +txn.accountId, +txn.unmappedPayeeId',
  });
  const nets = new Map<string, Net>();
  await forEachInChunks(sums, CHUNK_SUM_COUNT, context.signal, (sum) => {
    const accountId = mergesAccounts ? ALL_ACCOUNTS_ID : sum.accountId;
    const key = `${sum.categoryId}/${accountId}/${sum.payeeId}`;
    nets.set(key, { ...sum, accountId, amount: sum.amount + (nets.get(key)?.amount ?? 0) });
  });
  return [...nets.values()];
}

/** Returns the filters that select the transactions of `flowNets`, and of no other net in `allNets` that is not 0. */
function createNetFilters(flowNets: Net[], allNets: Net[]): Filter[] {
  const isInflow = flowNets.some(({ amount }) => amount > 0);
  const dimensions = [
    { field: 'category', key: 'categoryId' as const },
    ...(flowNets.some(({ accountId }) => accountId === ALL_ACCOUNTS_ID)
      ? []
      : [{ field: 'account', key: 'accountId' as const }]),
    { field: 'payee', key: 'payeeId' as const },
  ];
  // An outflow has too many payees to list, but few of its payees have a positive net.
  const restrictions = dimensions
    .filter(({ field }) => isInflow || field !== 'payee')
    .map(({ field, key }) => ({ field, key, ids: new Set(flowNets.map((net) => net[key])) }));
  const oppositeNets = allNets.filter(
    (net) => (isInflow ? net.amount < 0 : net.amount > 0) && restrictions.every(({ key, ids }) => ids.has(net[key])),
  );
  return [
    createFilter(restrictions.map(({ field, ids }) => ({ field, op: 'oneOf', value: [...ids] }))),
    ...oppositeNets.map((net): Filter => ({
      conditions: dimensions.map(({ field, key }) => ({ field, op: 'isNot', value: net[key] })),
      conditionsOp: 'or',
    })),
  ];
}
