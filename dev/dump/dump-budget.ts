import { parseArgs } from 'node:util';
import { createBudgetDump } from './create-budget-dump';
import { BUDGET_OPTIONS, printDump, reportFailure } from './run-dump-command';

const USAGE = 'Usage: SERVER_PASSWORD=… [KEY_PASSWORD=…] npm run -s dump-budget -- --server-url URL --budget-name NAME';

async function main(): Promise<void> {
  await printDump(USAGE, parseArgs({ options: BUDGET_OPTIONS }).values, createBudgetDump);
}

main().catch(reportFailure);
