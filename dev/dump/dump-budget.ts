import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AppError } from '../../src/core/foundation/errors/app-error';
import { createTranslator } from '../../src/core/foundation/i18n/translator';
import { describeError } from '../../src/core/foundation/errors/describe-error';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { createRuntime, type Runtime } from '../../src/core/runtime/runtime';
import { getServerConnection, signIn } from '../../src/core/runtime/auth/server-profile';
import { listRemoteBudgets, type RemoteBudget } from '../../src/core/server/file-requests';
import { findServer } from '../../src/core/server/find-server';
import { createNodeServices } from '../node/create-node-services';
import { createBudgetDump } from './create-budget-dump';

const USAGE = 'Usage: SERVER_PASSWORD=… [KEY_PASSWORD=…] npm run -s dump-budget -- --server-url URL --budget-name NAME';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'server-url': { type: 'string' }, 'budget-name': { type: 'string' } } });
  const { 'server-url': serverUrl, 'budget-name': budgetName } = values;
  const serverPassword = process.env.SERVER_PASSWORD;
  const keyPassword = process.env.KEY_PASSWORD;
  if (!serverUrl || !budgetName || !serverPassword) {
    throw new Error(USAGE);
  }

  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'dump-budget-'));
  const runtime = createRuntime(createNodeServices(rootDirectory));
  try {
    const { endpoint } = await findServer(runtime.services.httpClient, serverUrl);
    await signIn(runtime, endpoint, { method: 'password', password: serverPassword });
    const { budget } = await openRemoteBudget(runtime, await findRemoteBudget(runtime, budgetName), { keyPassword });
    console.log(JSON.stringify(createBudgetDump(budget)));
  } finally {
    await closeBudgetSession(runtime);
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}

async function findRemoteBudget(runtime: Runtime, budgetName: string): Promise<RemoteBudget> {
  const budgets = await listRemoteBudgets(await getServerConnection(runtime));
  const [match, ...otherMatches] = budgets.filter(({ name }) => name === budgetName);
  if (match === undefined) {
    throw new Error(
      `No budget is named "${budgetName}". The server has: ${budgets.map(({ name }) => name).join(', ')}`,
    );
  }
  if (otherMatches.length > 0) {
    throw new Error(`Several budgets are named "${budgetName}". Rename one in Actual.`);
  }
  return match;
}

main().catch((error: Error) => {
  console.error(
    error instanceof AppError
      ? describeError(createTranslator({ languageTag: 'en-US', uses24HourClock: false }), error)
      : error.message,
  );
  process.exitCode = 1;
});
