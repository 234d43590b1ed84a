import { listAccounts } from '../../domain/accounts/list-accounts';
import { createFilter } from '../../domain/filters/filter';
import { findTransferPayee } from '../../domain/payees/payee-queries';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import type { Amount } from '../../foundation/money/amount';
import { scanMatchingRows, type RowSelection } from '../cards/card-filter';
import type { CardContext } from '../cards/card-type';
import { createNode, type MoneyFlow } from './money-flow';

const CHUNK_ROW_COUNT = 4000;

interface TransferSide {
  id: string;
  transferId: string;
  accountId: string;
  amount: Amount;
}

/** Lists the flows between accounts of the transfers with both sides in `selection`. Money that returns is left out. */
export async function listTransferFlows(context: CardContext, selection: RowSelection): Promise<MoneyFlow[]> {
  const { database, signal } = context;
  const sides = await scanMatchingRows<TransferSide>(context, {
    ...selection,
    columnsSql: 'txn.id, txn.transferId, txn.accountId, CAST(txn.amount AS INTEGER) AS amount',
    clausesSql: 'AND +txn.transferId IS NOT NULL',
  });
  const accountIdsBySideId = new Map(sides.map(({ id, accountId }) => [id, accountId]));
  const amounts = new Map<string, Amount>();
  await forEachInChunks(sides, CHUNK_ROW_COUNT, signal, ({ accountId, transferId, amount }) => {
    const otherId = accountIdsBySideId.get(transferId);
    // One side stands for the transfer.
    if (otherId !== undefined && accountId < otherId) {
      const key = amount < 0 ? `${accountId}/${otherId}` : `${otherId}/${accountId}`;
      amounts.set(key, (amounts.get(key) ?? 0) + Math.abs(amount));
    }
  });

  // Actual searches for cycles in the order of the ids, on which the result depends.
  const nodes = listAccounts(database)
    .map((account) => createNode('account', account))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const flows = nodes.flatMap((source) =>
    nodes.map((target) => ({ source, target, amount: amounts.get(`${source.id}/${target.id}`) ?? 0 })),
  );
  return cancelCycles(flows).map((flow) => ({
    ...flow,
    createFilters: () => [
      ...selection.filters,
      createFilter([
        { field: 'account', op: 'is', value: flow.target.id },
        { field: 'payee', op: 'is', value: findTransferPayee(database, flow.source.id)?.id ?? null },
      ]),
    ],
  }));
}

/** Subtracts the smallest amount of each cycle from all its flows, and returns the flows that remain. */
function cancelCycles(allFlows: MoneyFlow[]): MoneyFlow[] {
  const flows = allFlows.filter(({ amount }) => amount > 0);
  const cycle = findCycle(flows);
  if (cycle === null) {
    return flows;
  }
  const cycleAmount = Math.min(...cycle.map(({ amount }) => amount));
  return cancelCycles(
    flows.map((flow) => (cycle.includes(flow) ? { ...flow, amount: flow.amount - cycleAmount } : flow)),
  );
}

/** Searches `flows` depth first. */
function findCycle(flows: MoneyFlow[]): MoneyFlow[] | null {
  const visitedFlows = new Set<MoneyFlow>();

  function extendPath(path: MoneyFlow[], nextFlows: MoneyFlow[]): MoneyFlow[] | null {
    for (const flow of nextFlows) {
      if (!visitedFlows.has(flow)) {
        visitedFlows.add(flow);
        const startIndex = path.findIndex(({ source }) => source === flow.target);
        const cycle =
          startIndex === -1
            ? extendPath(
                [...path, flow],
                flows.filter(({ source }) => source === flow.target),
              )
            : [...path.slice(startIndex), flow];
        if (cycle !== null) {
          return cycle;
        }
      }
    }
    return null;
  }

  return extendPath([], flows);
}
