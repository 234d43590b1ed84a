import { throwIfRejected } from '../../foundation/errors/result';
import { addDemoData } from '../../setup/sample/add-demo-data';
import { setUpBudget, type BudgetSetup } from '../../setup/set-up-budget';
import { createEmptyDatabase } from '../../storage/budget-file/create-empty-database';
import type { Budget } from '../../storage/changes/budget';
import { commitChange } from '../../storage/changes/commit-change';
import { isLocalOnly } from '../budget-origin';
import { addLocalOnlyBudget } from '../local-budgets/add-local-only-budget';
import { updateBudgetIdentity } from '../local-budgets/budget-identity';
import { renameBudget, validateLocalBudgetName } from '../local-budgets/budget-name';
import { LOCAL_BUDGETS, type LocalBudget } from '../local-budgets/local-budgets';
import { prepareUpload, type UploadOptions } from '../local-budgets/pending-upload';
import { getTranslator, type BudgetSession, type Runtime } from '../runtime';
import { startBudgetSession } from '../session/budget-session';
import { openLocalBudget } from './open-budget';

export type BudgetDestination = 'phone' | 'server';

export interface NewBudget extends BudgetSetup, UploadOptions {
  /** `keyPassword` applies only to `server`. */
  destination: BudgetDestination;
}

/** Creates `newBudget` on the phone and opens it. For the server, the budget's first sync uploads it. */
export async function createNewBudget(runtime: Runtime, newBudget: NewBudget): Promise<BudgetSession> {
  const name = newBudget.name.trim();
  throwIfRejected(validateLocalBudgetName(runtime, name));
  const pendingUpload = newBudget.destination === 'server' ? await prepareUpload(runtime, newBudget) : undefined;
  newBudget.signal?.throwIfAborted();
  return startBudget(runtime, { name, pendingUpload }, (budget) =>
    commitChange(budget, { type: 'createBudget' }, (change) => setUpBudget(change, getTranslator(runtime), newBudget)),
  );
}

/** Opens the demo, which is an ordinary local-only budget with sample data. It is created unless the phone has it. */
export function openDemoBudget(runtime: Runtime): Promise<BudgetSession> {
  const t = getTranslator(runtime);
  const name = t('Demo Budget');
  const existingDemo = runtime.settings
    .getValue(LOCAL_BUDGETS)
    .find((other) => isLocalOnly(other) && other.name === name);
  return existingDemo === undefined
    ? startBudget(runtime, { name }, (budget) => addDemoData(budget, t, runtime.services.deviceInfo.getCurrencyCode()))
    : openLocalBudget(runtime, existingDemo);
}

/** Creates an empty local-only budget, runs `fillBudget` on it, and opens it. */
export async function startBudget(
  runtime: Runtime,
  identity: Pick<LocalBudget, 'name' | 'pendingUpload'>,
  fillBudget: (budget: Budget) => unknown,
): Promise<BudgetSession> {
  const { localBudget, budget } = await addLocalOnlyBudget(runtime, {
    ...identity,
    writeDatabase: (path) => writeEmptyDatabase(runtime, path),
    fillBudget,
  });
  return startBudgetSession(runtime, localBudget, budget);
}

/**
 * Starts to upload the open local-only budget as `options.name`. The budget's syncs do the work, so it resumes after a
 * failure and at the next launch.
 */
export async function startUpload(runtime: Runtime, session: BudgetSession, options: UploadOptions): Promise<void> {
  const pendingUpload = await prepareUpload(runtime, options);
  options.signal?.throwIfAborted();
  renameBudget(runtime, session, options.name);
  updateBudgetIdentity(runtime, session.localBudget.directory, { pendingUpload });
  void session.syncScheduler.syncNow();
}

async function writeEmptyDatabase({ services }: Runtime, path: string): Promise<void> {
  // SQLite does not create the directory.
  await services.fileSystem.writeFile(path, new Uint8Array());
  const connection = await services.openSqliteConnection(path);
  await createEmptyDatabase(connection).finally(() => connection.close());
}
