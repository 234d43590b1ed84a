import type { Database } from '../storage/database/database';
import { scanTransactions } from '../storage/database/scan-transactions';
import { parseTags } from '../foundation/text/parse-tags';
import type { Amount } from '../foundation/money/amount';
import { FLOW_SQL } from '../domain/registers/flow-conditions';
import { NOTES_WITH_PARENT_SQL, type OptionalField } from '../domain/registers/list-filtered-transactions';
import type { Period } from './period';
import { sumCategories, type CategorySum } from './sum-categories';
import { getTotalSpending, getTransfersInTransit, getUncategorizedDeposits, type ReportAmount } from './report-amount';

/** An id or a tag name. Null represents the transactions that have none. */
export type SpendingKey = string | null;

export interface PeriodSpending {
  total: ReportAmount;
  transfersInTransit: ReportAmount;
  uncategorizedDeposits: ReportAmount;
  /** Spending is positive. */
  amountsByKey: Map<SpendingKey, Amount>;
}

interface KeyedSum {
  key: SpendingKey;
  amount: Amount;
}

function buildSpendingSumsSql(keySql: string): string {
  return `
    SELECT ${keySql} AS key, CAST(total(amount) AS INTEGER) AS amount FROM client_live_transactions AS txn
    WHERE date BETWEEN ? AND ? AND isParent = 0 AND ${FLOW_SQL.spending} GROUP BY key`;
}

const PAYEE_SUMS_SQL = buildSpendingSumsSql('payeeId');
const TAGGED_NOTES_SUMS_SQL = buildSpendingSumsSql(
  `iif(instr(${NOTES_WITH_PARENT_SQL}, '#') > 0, ${NOTES_WITH_PARENT_SQL}, NULL)`,
);

export async function sumSpending(
  database: Database,
  signal: AbortSignal | undefined,
  field: OptionalField,
  period: Period,
): Promise<PeriodSpending> {
  const categorySums = await sumCategories(database, signal, period);
  const sums =
    field === 'category' || field === 'group'
      ? toKeyedSums(categorySums, field)
      : await scanTransactions(database, { signal, ...period }, (bounds) =>
          field === 'payee'
            ? database.selectRows<KeyedSum>(PAYEE_SUMS_SQL, bounds)
            : database.selectRows<KeyedSum>(TAGGED_NOTES_SUMS_SQL, bounds).flatMap(toTagSums),
        );
  const amountsByKey = new Map<SpendingKey, Amount>();
  sums.forEach(({ key, amount }) => amountsByKey.set(key, (amountsByKey.get(key) ?? 0) - amount));
  return {
    total: getTotalSpending(categorySums, period),
    transfersInTransit: getTransfersInTransit(categorySums, period),
    uncategorizedDeposits: getUncategorizedDeposits(categorySums, period),
    amountsByKey,
  };
}

function toKeyedSums(categorySums: CategorySum[], field: 'category' | 'group'): KeyedSum[] {
  return categorySums
    .filter(({ flow }) => flow === 'spending')
    .map(({ categoryId, groupId, amount }) => ({ key: field === 'category' ? categoryId : groupId, amount }));
}

/** Returns one sum with the whole `amount` for each tag in the notes. */
function toTagSums({ key: notes, amount }: KeyedSum): KeyedSum[] {
  const tags = parseTags(notes);
  return tags.length === 0 ? [{ key: null, amount }] : tags.map((tag) => ({ key: tag, amount }));
}
