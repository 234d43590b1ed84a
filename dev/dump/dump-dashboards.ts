import { parseArgs } from 'node:util';
import { toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { isReportDate } from '../../src/core/reports/period';
import { createDashboardDump } from './create-dashboard-dump';
import { BUDGET_OPTIONS, printDump, reportFailure, t } from './run-dump-command';

const USAGE =
  'Usage: SERVER_PASSWORD=… [KEY_PASSWORD=…] npm run -s dump-dashboards -- --server-url URL --budget-name NAME [--today YYYY-MM-DD]';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { ...BUDGET_OPTIONS, today: { type: 'string' } } });
  const { today = toCalendarDate(Date.now()) } = values;
  if (!isReportDate(today)) {
    throw new Error(`--today must be a date from 1900 to 2199 as YYYY-MM-DD, received "${today}"`);
  }
  await printDump(USAGE, values, ({ database }) => createDashboardDump(database, t, today));
}

main().catch(reportFailure);
