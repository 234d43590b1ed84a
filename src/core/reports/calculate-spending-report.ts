import type { Database } from '../storage/database/database';
import type { CalendarDate } from '../foundation/dates/calendar-date';
import type { LazyText, Translator } from '../foundation/i18n/translator';
import { listPayees } from '../domain/payees/payee-queries';
import type { OptionalField, TransactionListFilter } from '../domain/registers/list-filtered-transactions';
import { getComparedPeriods, type Period } from './period';
import { sumSpending, type PeriodSpending, type SpendingKey } from './sum-spending';
import type { ReportAmount } from './report-amount';

interface SpendingRequest {
  field: OptionalField;
  period: Period;
  today: CalendarDate;
}

export interface Comparison {
  current: ReportAmount;
  previous: ReportAmount;
}

export interface SpendingRow extends Comparison {
  /** Unique within the report. */
  id: string;
  name: string;
}

export interface SpendingReport extends Comparison {
  field: OptionalField;
  /** The rows that have an amount in either period, largest first. */
  rows: SpendingRow[];
  /** Those of the current period. They are in no row and no total, while Actual's report subtracts them. */
  uncategorizedDeposits: ReportAmount;
}

const FIELDS = {
  category: { filterKey: 'categoryId', getMissingName: (t) => t('Uncategorized') },
  group: { filterKey: 'groupId', getMissingName: (t) => t('Uncategorized') },
  payee: { filterKey: 'payeeId', getMissingName: (t) => t('No payee') },
  tag: { filterKey: 'tag', getMissingName: (t) => t('Untagged') },
} satisfies Record<OptionalField, { filterKey: keyof TransactionListFilter; getMissingName: LazyText }>;

export async function calculateSpendingReport(
  database: Database,
  signal: AbortSignal | undefined,
  t: Translator,
  { field, period, today }: SpendingRequest,
): Promise<SpendingReport> {
  const periods = getComparedPeriods(period, today);
  const current = await sumSpending(database, signal, field, periods.current);
  const previous = await sumSpending(database, signal, field, periods.previous);
  const getName = createNameLookup(database, t, field);
  const keys = new Set([...current.amountsByKey.keys(), ...previous.amountsByKey.keys()]);
  const keyedRows = [...keys].map((key) => ({
    id: key === null ? 'missing' : `${field}:${key}`,
    name: key === null ? FIELDS[field].getMissingName(t) : getName(key),
    current: getRowAmount(current, field, key),
    previous: getRowAmount(previous, field, key),
  }));
  const transferRow = {
    id: 'transfers',
    name: t('Transfers in transit'),
    current: current.transfersInTransit,
    previous: previous.transfersInTransit,
  };
  const rows = [...keyedRows, transferRow]
    .filter((row) => row.current.amount !== 0 || row.previous.amount !== 0)
    .sort(
      (first, second) => second.current.amount - first.current.amount || second.previous.amount - first.previous.amount,
    );
  return {
    field,
    current: current.total,
    previous: previous.total,
    rows,
    uncategorizedDeposits: current.uncategorizedDeposits,
  };
}

function getRowAmount({ total, amountsByKey }: PeriodSpending, field: OptionalField, key: SpendingKey): ReportAmount {
  const keyFilter = key === null ? { missingField: field } : { [FIELDS[field].filterKey]: key };
  return { amount: amountsByKey.get(key) ?? 0, filter: { ...total.filter, flow: 'spending', ...keyFilter } };
}

function createNameLookup(database: Database, t: Translator, field: OptionalField): (key: string) => string {
  if (field === 'tag') {
    return (tag) => `#${tag}`;
  }
  const rows =
    field === 'payee'
      ? listPayees(database)
      : database.selectRows<{ id: string; name: string | null }>(
          `SELECT id, name FROM ${field === 'category' ? 'categories' : 'category_groups'}`,
        );
  const namesById = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => namesById.get(id) || t('Unnamed');
}
