import { countUnsentChanges } from '../changes/outbox';
import type { Database } from '../database/database';
import { formatCount } from '../encoding/format-count';
import { formatList } from '../encoding/format-list';
import { countPendingImports } from '../imports/pending-import-queries';
import { createBudgetSettings } from '../settings/create-budget-settings';
import { isCapture } from '../shortcuts/invocation';
import { REPLAY_REPORT } from '../sync/replay/replay-report';
import { PENDING_TAG_EDITS } from '../tags/pending-tag-edits';
import { LOCAL_BUDGETS, type LocalBudget } from './local-budgets';
import { readLocalBudget } from './read-local-budget';
import type { Runtime } from './runtime';

/** The warning to show before `localBudgets` are deleted, or null when the server has all of their changes. */
export async function describeUnsentChangeLoss(runtime: Runtime, localBudgets: LocalBudget[]): Promise<string | null> {
  const warnings: string[] = [];
  for (const localBudget of localBudgets) {
    const losses = await readLocalBudget(runtime, localBudget, listLosses);
    if (losses === null) {
      warnings.push(`“${localBudget.name}” can’t be read. Any unsent changes in it will be lost.`);
    } else if (losses.length > 0) {
      warnings.push(`${formatList(losses)} in “${localBudget.name}” will be lost.`);
    }
  }
  return warnings.length === 0 ? null : warnings.join(' ');
}

/** The warning to show before sign-out, which erases every local budget and the captures in the invocation queue. */
export async function describeSignOutLoss(runtime: Runtime): Promise<string | null> {
  const budgetWarning = await describeUnsentChangeLoss(runtime, runtime.settings.getValue(LOCAL_BUDGETS));
  const captures = (await runtime.services.invocationQueue.listInvocations()).filter(isCapture);
  if (captures.length === 0) {
    return budgetWarning;
  }
  const captureWarning = `${formatCount(captures.length, 'payment')} waiting to be imported will be lost.`;
  return budgetWarning === null ? captureWarning : `${budgetWarning} ${captureWarning}`;
}

function listLosses(database: Database): string[] {
  const settings = createBudgetSettings(database);
  const changeCount = countUnsentChanges(database) + settings.getValue(PENDING_TAG_EDITS).length;
  const listedCount = settings.getValue(REPLAY_REPORT)?.refusedChanges.length ?? 0;
  const importCount = countPendingImports(database);
  return [
    ...(changeCount > 0 ? [formatCount(changeCount, 'unsent change')] : []),
    ...(listedCount > 0 ? [`${formatCount(listedCount, 'change')} waiting for review`] : []),
    ...(importCount > 0 ? [formatCount(importCount, 'pending import')] : []),
  ];
}
