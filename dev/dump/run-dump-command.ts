import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AppError } from '../../src/core/foundation/errors/app-error';
import { createTranslator } from '../../src/core/foundation/i18n/translator';
import { describeError } from '../../src/core/foundation/errors/describe-error';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { createRuntime, type Runtime } from '../../src/core/runtime/runtime';
import { getServerConnection, signIn } from '../../src/core/runtime/auth/server-profile';
import { listRemoteBudgets, type RemoteBudget } from '../../src/core/server/file-requests';
import { findServer } from '../../src/core/server/find-server';
import type { Budget } from '../../src/core/storage/changes/budget';
import { createNodeServices } from '../node/create-node-services';

/** The options of `parseArgs` that select the budget. */
export const BUDGET_OPTIONS = { 'server-url': { type: 'string' }, 'budget-name': { type: 'string' } } as const;

export const t = createTranslator({ languageTag: 'en-US', uses24HourClock: false });

/** Downloads the budget into a temporary directory and prints `createDump` as JSON. Throws `usage` if an input is missing. */
export async function printDump(
  usage: string,
  { 'server-url': serverUrl, 'budget-name': budgetName }: Partial<Record<keyof typeof BUDGET_OPTIONS, string>>,
  createDump: (budget: Budget) => object | Promise<object>,
): Promise<void> {
  const serverPassword = process.env.SERVER_PASSWORD;
  const keyPassword = process.env.KEY_PASSWORD;
  if (!serverUrl || !budgetName || !serverPassword) {
    throw new Error(usage);
  }

  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'dump-budget-'));
  const runtime = createRuntime(createNodeServices(rootDirectory));
  try {
    const { endpoint } = await findServer(runtime.services.httpClient, serverUrl);
    await signIn(runtime, endpoint, { method: 'password', password: serverPassword });
    const { budget } = await openRemoteBudget(runtime, await findRemoteBudget(runtime, budgetName), { keyPassword });
    console.log(JSON.stringify(await createDump(budget)));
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

export function reportFailure(error: Error): void {
  console.error(error instanceof AppError ? describeError(t, error) : error.message);
  process.exitCode = 1;
}
