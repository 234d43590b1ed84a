import type { Database } from '../storage/database/database';
import type { CalendarDate } from '../foundation/dates/calendar-date';
import { listPayees } from '../domain/payees/payee-queries';
import type { OptionalField } from '../domain/transactions/list-filtered-transactions';
import type { Figure } from './figure';
import { getComparedPeriods, type Period } from './period';
import { sumSpending, type PeriodSpending, type SpendingKey } from './sum-spending';

export interface SpendingRequest {
  field: OptionalField;
  period: Period;
  today: CalendarDate;
}

export interface Comparison {
  current: Figure;
  previous: Figure;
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
  uncategorizedDeposits: Figure;
}

const FIELDS = {
  category: { filterKey: 'categoryId', missingName: 'Uncategorized' },
  group: { filterKey: 'groupId', missingName: 'Uncategorized' },
  payee: { filterKey: 'payeeId', missingName: 'No payee' },
  tag: { filterKey: 'tag', missingName: 'Untagged' },
} as const;

export async function calculateSpendingReport(
  database: Database,
  signal: AbortSignal | undefined,
  { field, period, today }: SpendingRequest,
): Promise<SpendingReport> {
  const periods = getComparedPeriods(period, today);
  const current = await sumSpending(database, signal, field, periods.current);
  const previous = await sumSpending(database, signal, field, periods.previous);
  const getName = createNameLookup(database, field);
  const keys = new Set([...current.amountsByKey.keys(), ...previous.amountsByKey.keys()]);
  const keyedRows = [...keys].map((key) => ({
    id: key === null ? 'missing' : `${field}:${key}`,
    name: key === null ? FIELDS[field].missingName : getName(key),
    current: getRowFigure(current, field, key),
    previous: getRowFigure(previous, field, key),
  }));
  const transferRow = {
    id: 'transfers',
    name: 'Transfers in transit',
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

function getRowFigure({ total, amountsByKey }: PeriodSpending, field: OptionalField, key: SpendingKey): Figure {
  const keyFilter = key === null ? { missingField: field } : { [FIELDS[field].filterKey]: key };
  return { amount: amountsByKey.get(key) ?? 0, filter: { ...total.filter, flow: 'spending', ...keyFilter } };
}

function createNameLookup(database: Database, field: OptionalField): (key: string) => string {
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
  return (id) => namesById.get(id) || 'Unnamed';
}
