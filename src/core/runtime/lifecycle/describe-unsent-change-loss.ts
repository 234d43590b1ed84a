import { countUnsentChanges } from '../../storage/changes/outbox';
import type { Database } from '../../storage/database/database';
import { formatCount } from '../../foundation/i18n/format-count';
import { formatList } from '../../foundation/i18n/format-list';
import { countPendingImports } from '../../imports/pending-import-queries';
import { waitWithTimeout } from '../../foundation/async/wait-with-timeout';
import { listRemoteBudgets } from '../../server/file-requests';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { REPLAY_REPORT } from '../../sync/recovery/replay-report';
import { PENDING_TAG_EDITS } from '../../domain/tags/pending-tag-edits';
import { LOCAL_BUDGETS, type LocalBudget } from '../local-budgets/local-budgets';
import { listQueuedCaptures, type QueuedCapture } from '../background/queued-captures';
import { readLocalBudget } from '../local-budgets/read-local-budget';
import { listCapturesErasedWith } from './remove-local-budget';
import type { Runtime } from '../runtime';
import { getAccountConnection } from '../auth/server-profile';

interface ServerListing {
  serverUrl: string;
  fileIds: string[];
}

/** The user is waiting for the confirmation. */
const SERVER_CHECK_TIMEOUT_MS = 3000;

/** Says what removing `localBudget` from the phone would lose. */
export async function describeRemovalLoss(runtime: Runtime, localBudget: LocalBudget): Promise<string> {
  return describeLoss(runtime, [localBudget], await listCapturesErasedWith(runtime, localBudget));
}

/** Says what a sign-out, which erases every local budget and queued payment, would lose. */
export async function describeSignOutLoss(runtime: Runtime): Promise<string> {
  return describeLoss(runtime, runtime.settings.getValue(LOCAL_BUDGETS), await listQueuedCaptures(runtime));
}

async function describeLoss(runtime: Runtime, localBudgets: LocalBudget[], captures: QueuedCapture[]): Promise<string> {
  const listing = await waitWithTimeout(fetchServerListing(runtime), SERVER_CHECK_TIMEOUT_MS);
  const warnings = [
    ...localBudgets.map((localBudget) => describeLastCopy(localBudget, listing)),
    await describeUnsentChangeLoss(runtime, localBudgets),
  ];
  if (captures.length > 0) {
    warnings.push(`${formatCount(captures.length, 'payment')} waiting to be imported will be lost.`);
  }
  return warnings.filter((warning) => warning !== null).join(' ') || 'Nothing is deleted from your server.';
}

/** Returns undefined when the request fails, which the warning then says. */
async function fetchServerListing(runtime: Runtime): Promise<ServerListing | undefined> {
  try {
    const connection = await getAccountConnection(runtime);
    return {
      serverUrl: connection.serverUrl,
      fileIds: (await listRemoteBudgets(connection)).map(({ fileId }) => fileId),
    };
  } catch {
    return undefined;
  }
}

function describeLastCopy({ name, serverUrl, fileId }: LocalBudget, listing: ServerListing | undefined): string | null {
  if (listing?.serverUrl !== serverUrl) {
    return `The app couldn’t check that “${name}” is still on its server.`;
  }
  return listing.fileIds.includes(fileId)
    ? null
    : `“${name}” is no longer on your server, so this may be its last copy. To keep it, first open it and share a backup.`;
}

/** Returns null when the server has every change of `localBudgets`. */
export async function describeUnsentChangeLoss(runtime: Runtime, localBudgets: LocalBudget[]): Promise<string | null> {
  const warnings: string[] = [];
  for (const localBudget of localBudgets) {
    const losses = await readLocalBudget(runtime, localBudget, describeUnsyncedData);
    if (losses === null) {
      warnings.push(`“${localBudget.name}” can’t be read. Any unsent changes in it will be lost.`);
    } else if (losses.length > 0) {
      warnings.push(`${formatList(losses)} in “${localBudget.name}” will be lost.`);
    }
  }
  return warnings.length === 0 ? null : warnings.join(' ');
}

function describeUnsyncedData(database: Database): string[] {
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
