import { countUnsentChanges } from '../../storage/changes/outbox';
import type { Database } from '../../storage/database/database';
import { formatList } from '../../foundation/i18n/format-list';
import { countPendingImports } from '../../imports/pending-import-queries';
import { waitWithTimeout } from '../../foundation/async/wait-with-timeout';
import { listRemoteBudgets } from '../../server/file-requests';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { REPLAY_REPORT } from '../../sync/recovery/replay-report';
import { PENDING_TAG_EDITS } from '../../domain/tags/pending-tag-edits';
import type { LocalBudget } from '../local-budgets/local-budgets';
import type { QueuedCapture } from '../background/queued-captures';
import { readLocalBudget } from '../local-budgets/read-local-budget';
import { type Runtime, getTranslator } from '../runtime';
import { getAccountConnection } from '../auth/server-profile';
import type { Translator } from '../../foundation/i18n/translator';
import { listCapturesErasedWith } from './remove-local-budget';
import { isFromServer, isLocalOnly } from '../budget-origin';
import { listCapturesErasedBySignOut, listServerBudgets } from './sign-out';

interface ServerListing {
  serverId: string;
  fileIds: string[];
}

/** The user is waiting for the confirmation. */
const SERVER_CHECK_TIMEOUT_MS = 3000;

/** Returns a warning about what removing `localBudget` from the phone would lose. */
export async function describeRemovalLoss(runtime: Runtime, localBudget: LocalBudget): Promise<string> {
  if (isLocalOnly(localBudget)) {
    const t = getTranslator(runtime);
    return t('No server has this budget, so this deletes its only copy.');
  }
  return describeLoss(runtime, [localBudget], await listCapturesErasedWith(runtime, localBudget));
}

/** Returns a warning about what a sign-out would lose. */
export async function describeSignOutLoss(runtime: Runtime): Promise<string> {
  return describeLoss(runtime, listServerBudgets(runtime), await listCapturesErasedBySignOut(runtime));
}

async function describeLoss(runtime: Runtime, localBudgets: LocalBudget[], captures: QueuedCapture[]): Promise<string> {
  const t = getTranslator(runtime);
  const listing = await waitWithTimeout(fetchServerListing(runtime), SERVER_CHECK_TIMEOUT_MS);
  const warnings = [
    ...localBudgets.map((localBudget) => describeLastCopy(t, localBudget, listing)),
    await describeUnsentChangeLoss(runtime, localBudgets),
  ];
  if (captures.length > 0) {
    warnings.push(
      t('{{count}} payments waiting to be imported will be lost.', {
        count: captures.length,
        defaultValue_one: '{{count}} payment waiting to be imported will be lost.',
      }),
    );
  }
  return warnings.filter((warning) => warning !== null).join(' ') || t('Nothing is deleted from your server.');
}

/** Returns undefined when the request fails, which the warning then says. */
async function fetchServerListing(runtime: Runtime): Promise<ServerListing | undefined> {
  try {
    const connection = await getAccountConnection(runtime);
    return {
      serverId: connection.serverId,
      fileIds: (await listRemoteBudgets(connection)).map(({ fileId }) => fileId),
    };
  } catch {
    return undefined;
  }
}

function describeLastCopy(t: Translator, localBudget: LocalBudget, listing: ServerListing | undefined): string | null {
  const { name, fileId } = localBudget;
  if (listing === undefined || !isFromServer(localBudget, listing.serverId)) {
    return t('The app couldn’t check that “{{name}}” is still on its server.', { name });
  }
  return listing.fileIds.includes(fileId)
    ? null
    : t(
        '“{{name}}” is no longer on your server, so this may be its last copy. To keep it, first open it and share a backup.',
        { name },
      );
}

/** Returns null when the server has every change of `localBudgets`. */
export async function describeUnsentChangeLoss(runtime: Runtime, localBudgets: LocalBudget[]): Promise<string | null> {
  const t = getTranslator(runtime);
  const warnings: string[] = [];
  for (const localBudget of localBudgets) {
    const { name } = localBudget;
    const items = await readLocalBudget(runtime, localBudget, (database) => describeUnsyncedData(database, t));
    if (items === null) {
      warnings.push(t('“{{name}}” can’t be read. Any unsent changes in it will be lost.', { name }));
    } else if (items.length > 0) {
      warnings.push(t('{{items}} in “{{name}}” will be lost.', { items: formatList(t, items), name }));
    }
  }
  return warnings.length === 0 ? null : warnings.join(' ');
}

function describeUnsyncedData(database: Database, t: Translator): string[] {
  const settings = createBudgetSettings(database);
  const changeCount = countUnsentChanges(database) + settings.getValue(PENDING_TAG_EDITS).length;
  const listedCount = settings.getValue(REPLAY_REPORT)?.refusedChanges.length ?? 0;
  const importCount = countPendingImports(database);
  return [
    changeCount > 0 &&
      t('{{count}} unsent changes', { count: changeCount, defaultValue_one: '{{count}} unsent change' }),
    listedCount > 0 &&
      t('{{count}} changes waiting for review', {
        count: listedCount,
        defaultValue_one: '{{count}} change waiting for review',
      }),
    importCount > 0 &&
      t('{{count}} pending imports', { count: importCount, defaultValue_one: '{{count}} pending import' }),
  ].filter((item) => item !== false);
}
