import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { linkSimpleFinAccount } from '../../src/core/imports/sources/bank/linked-accounts';
import { signIn } from '../../src/core/runtime/auth/server-profile';
import { startBudget } from '../../src/core/runtime/lifecycle/create-budget';
import { prepareUpload } from '../../src/core/runtime/local-budgets/pending-upload';
import { createRuntime, getTranslator, type Runtime } from '../../src/core/runtime/runtime';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { addSampleData } from '../../src/core/setup/sample/add-sample-data';
import { createStepCommitter } from '../../src/core/setup/sample/sample-context';
import type { Budget } from '../../src/core/storage/changes/budget';
import { FAKE_BANK_CHECKING } from '../fakes/fake-bank-sync-client';
import { createNodeServices } from '../node/create-node-services';
import { SERVER_PASSWORD } from '../server/start-sync-server';

/** Creates the budget `name` on the server as the app does, with the demo's data and a link to the fake bank. */
export async function uploadSampleBudget(serverUrl: string, name: string): Promise<void> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'budget-seed-'));
  const runtime = createRuntime(createNodeServices(rootDirectory));
  try {
    await signIn(runtime, { serverUrl }, { method: 'password', password: SERVER_PASSWORD });
    const pendingUpload = await prepareUpload(runtime, { name });
    const { syncScheduler } = await startBudget(runtime, { name, pendingUpload }, (budget) =>
      fillBudget(runtime, budget),
    );
    const error = await syncScheduler.syncNow();
    if (error !== null) {
      throw error;
    }
  } finally {
    await closeBudgetSession(runtime);
    rmSync(rootDirectory, { recursive: true });
  }
}

async function fillBudget(runtime: Runtime, budget: Budget): Promise<void> {
  const commitStep = createStepCommitter(budget, getTranslator(runtime));
  await addSampleData(commitStep);
  await commitStep(({ change, getAccountId }) => {
    linkSimpleFinAccount(change, FAKE_BANK_CHECKING, getAccountId('Checking'));
  });
}
