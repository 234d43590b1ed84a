import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import type { Runtime } from '../runtime';
import type { ReportEntry } from './report-entry';

/** Each column's name is its label in the report. */
const ROW_COUNTS_SQL = `
  SELECT
    (SELECT count(*) FROM accounts WHERE tombstone IS NOT 1) AS "Accounts",
    (SELECT count(*) FROM transactions WHERE tombstone IS NOT 1) AS "Transactions",
    (SELECT count(*) FROM categories WHERE tombstone IS NOT 1) AS "Categories",
    (SELECT count(*) FROM payees WHERE tombstone IS NOT 1) AS "Payees",
    (SELECT count(*) FROM rules WHERE tombstone IS NOT 1) AS "Rules",
    (SELECT count(*) FROM schedules WHERE tombstone IS NOT 1) AS "Schedules",
    (SELECT count(*) FROM messages_crdt) AS "Sync messages",
    (SELECT count(*) FROM __migrations__) AS "Migrations"`;

export async function listDatabaseEntries({ state, services }: Runtime): Promise<ReportEntry[]> {
  const { session } = state.getState();
  if (session === null) {
    return [];
  }
  const { backgroundReader } = services;
  const file = { database: session.budget.database, path: `${session.localBudget.directory}/${DATABASE_FILE_NAME}` };
  const [rowCounts = {}] = await backgroundReader.selectRows<Record<string, number>>(file, ROW_COUNTS_SQL);
  const [integrity] = await backgroundReader.selectRows<{ integrity_check: string }>(file, 'PRAGMA integrity_check(1)');
  const isIntact = integrity?.integrity_check === 'ok';
  return [
    { label: 'Integrity', value: isIntact ? 'OK' : 'Damaged', isProblem: !isIntact },
    ...Object.entries(rowCounts).map(([label, rowCount]) => ({ label, value: String(rowCount) })),
  ];
}
