import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
  readAccount,
  readCategoryMonth,
  setBudgetRow,
} from '../../../../test/support/builders';
import {
  createTestBudget,
  getStoredRow,
  listMessages,
  mergeBudgets,
  runCommand,
} from '../../../../test/support/test-budget';
import {
  editTransaction,
  getLatestHistoryEntryId,
  removeTransaction,
} from '../../../../test/support/transaction-builders';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { findTransaction } from '../../domain/transactions/transaction-queries';
import { applyListedChange, canApplyListedChange } from './listed-changes';
import { replayChanges } from './replay-changes';
import { REPLAY_REPORT } from './replay-report';

const markAsSent = (budget) => budget.database.runStatement('DELETE FROM client_outbox');
const listReasons = (report) => report.refusedChanges.map(({ reason }) => reason);

function syncDevices(client, desktop) {
  mergeBudgets(client, desktop);
  markAsSent(client);
}

/** Returns two devices that are in sync. `desktop` stands for the one that resets, and then for the new download. */
function createDevices() {
  const [client, desktop] = [createTestBudget(), createTestBudget()];
  const accountId = insertAccount(client);
  const savingsId = insertAccount(client, { name: 'Savings' });
  const categoryId = insertCategory(client);
  const transactionId = insertTransaction(client, { amount: -1000 });
  insertPayee(client);
  syncDevices(client, desktop);
  return { client, desktop, accountId, savingsId, categoryId, transactionId };
}

async function resetAndReplay(client, desktop, options = {}) {
  desktop.database.runScript(`
    DELETE FROM messages_crdt;
    DELETE FROM client_outbox;
    DELETE FROM transactions WHERE tombstone = 1;
    DELETE FROM accounts WHERE tombstone = 1;
    DELETE FROM rules WHERE tombstone = 1;
    DELETE FROM categories WHERE tombstone = 1`);
  return runReplay(client, desktop, options);
}

async function runReplay(client, desktop, options = {}) {
  await replayChanges(client, desktop, { shouldApplyChanges: true, ...options });
  return desktop.settings.getValue(REPLAY_REPORT);
}

function applyFirstListedChange(budget, options) {
  return applyListedChange(budget, budget.settings.getValue(REPLAY_REPORT).refusedChanges[0], options);
}

/**
 * Replays a budget edit after a reset. Both devices have 680 budgeted. The phone syncs 900, and the desktop then sets
 * `desktopAmount` and resets.
 */
async function resetAfterBudgeting(desktopAmount) {
  const { client, desktop, categoryId } = createDevices();
  setBudgetRow(desktop, { categoryId, amount: 680 });
  syncDevices(client, desktop);
  setBudgetRow(client, { categoryId, amount: 900 });
  syncDevices(client, desktop);
  setBudgetRow(desktop, { categoryId, amount: desktopAmount });
  const report = await resetAndReplay(client, desktop);
  return { desktop, report, getBudgeted: () => readCategoryMonth(desktop, categoryId).budgeted };
}

describe('an unsent change', () => {
  it('is applied with both sides of its transfer', async () => {
    const { client, desktop, accountId, savingsId } = createDevices();
    insertTransfer(client, { amount: 5000, fromAccountId: accountId, toAccountId: savingsId });

    await resetAndReplay(client, desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-6000);
    expect(readAccount(desktop, savingsId).balance).toBe(5000);
  });

  it('is applied after the change that created its row', async () => {
    const { client, desktop } = createDevices();
    const id = insertTransaction(client, { amount: -300, children: [{ amount: -100 }, { amount: -200 }] });
    editTransaction(client, id, { amount: -900, children: [{ amount: -400 }, { amount: -500 }] });

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, id)).toEqual(findTransaction(client.database, id));
  });

  it('is merged with an edit of another field', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { notes: 'Phone' });
    editTransaction(desktop, transactionId, { amount: -2000 });

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, transactionId)).toMatchObject({ notes: 'Phone', amount: -2000 });
  });

  it('does not overwrite an edit of the same field, and is listed with its details', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { amount: -3000 });
    editTransaction(desktop, transactionId, { amount: -2000 });

    const { refusedChanges } = await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-2000);
    expect(refusedChanges).toMatchObject([
      { reason: 'changed', details: { fieldChanges: [{ label: { type: 'amount' }, value: -3000 }] } },
    ]);
  });

  it('keeps the lines that both devices added to a note', async () => {
    const { client, desktop } = createDevices();
    runCommand(client, (change) => change.updateRow('notes', 'budget-2027-01', { note: 'Phone' }));
    runCommand(desktop, (change) => change.updateRow('notes', 'budget-2027-01', { note: 'Desktop' }));

    await resetAndReplay(client, desktop);

    expect(getStoredRow(desktop, 'notes', 'budget-2027-01').note).toBe('Desktop\nPhone');
  });

  it('does not recreate a purged transaction as a partial row', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { notes: 'Phone' });
    removeTransaction(desktop, transactionId);

    const report = await resetAndReplay(client, desktop);

    expect(listReasons(report)).toEqual(['deleted']);
    expect(getStoredRow(desktop, 'transactions', transactionId)).toBeNull();
  });

  it('is not listed when both devices deleted the row', async () => {
    const { client, desktop, transactionId } = createDevices();
    removeTransaction(client, transactionId);
    removeTransaction(desktop, transactionId);

    expect(await resetAndReplay(client, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('restores the whole row when it undid a deletion that the reset purged', async () => {
    const { client, desktop, transactionId } = createDevices();
    removeTransaction(client, transactionId);
    syncDevices(client, desktop);
    runCommand(client, (change) => change.updateRow('transactions', transactionId, { tombstone: 0 }));

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-1000);
  });

  it('leaves no side of a transfer to a deleted account', async () => {
    const { client, desktop, accountId, savingsId } = createDevices();
    insertTransfer(client, { fromAccountId: accountId, toAccountId: savingsId });
    runCommand(desktop, (change) => change.deleteRow('accounts', savingsId));

    const report = await resetAndReplay(client, desktop);

    expect(listReasons(report)).toEqual(['dependencyDeleted']);
    expect(readAccount(desktop, accountId).balance).toBe(-1000);
  });

  it('follows a category that was merged into another', async () => {
    const { client, desktop, categoryId } = createDevices();
    const id = insertTransaction(client, { categoryId });
    const targetId = insertCategory(desktop, { name: 'Food' });
    runCommand(desktop, (change) => {
      change.updateRow('category_mapping', categoryId, { transferId: targetId });
      change.deleteRow('categories', categoryId);
    });

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, id).categoryId).toBe(targetId);
  });

  it('does not assign money to a deleted category', async () => {
    const { client, desktop, categoryId } = createDevices();
    setBudgetRow(client, { categoryId, amount: 100 });
    syncDevices(client, desktop);
    setBudgetRow(client, { categoryId, amount: 200 });
    runCommand(desktop, (change) => change.deleteRow('categories', categoryId));

    expect(listReasons(await resetAndReplay(client, desktop))).toEqual(['dependencyDeleted']);
  });

  it('fills a budget row that the other device created without an amount', async () => {
    const { client, desktop, categoryId } = createDevices();
    setBudgetRow(client, { categoryId, amount: 700 });
    setBudgetRow(desktop, { categoryId, hasCarryover: true });

    await resetAndReplay(client, desktop);

    expect(readCategoryMonth(desktop, categoryId).budgeted).toBe(700);
  });

  it('does not unbalance a transaction that has become a split', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { amount: -3000 });
    editTransaction(desktop, transactionId, { children: [{ amount: -400 }, { amount: -600 }] });

    expect(listReasons(await resetAndReplay(client, desktop))).toEqual(['inconsistent']);
  });

  it('does not delete one side of a transaction that has become a transfer', async () => {
    const { client, desktop, transactionId, savingsId } = createDevices();
    removeTransaction(client, transactionId);
    editTransaction(desktop, transactionId, { payeeId: getTransferPayeeId(desktop, savingsId) });

    expect(listReasons(await resetAndReplay(client, desktop))).toEqual(['inconsistent']);
  });

  it.each([
    ['bank transaction', (budget) => insertTransaction(budget, { importedId: 'TRN-1' })],
    ['tag', (budget) => runCommand(budget, (change) => change.insertRow('tags', { tag: 'trip' }))],
  ])('does not add a %s that the other device also added', async (_title, insertRow) => {
    const { client, desktop } = createDevices();
    insertRow(client);
    insertRow(desktop);

    expect(listReasons(await resetAndReplay(client, desktop))).toEqual(['duplicate']);
  });
});

describe('a synced change', () => {
  it('is applied when its missing payee proves that the resetting device had not fetched it', async () => {
    const { client, desktop } = createDevices();
    const id = insertTransaction(client, { payeeId: insertPayee(client, { name: 'Harbor Deli' }) });
    markAsSent(client);

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, id)).not.toBeNull();
  });

  it('is offered although the other device made the same later edit', async () => {
    const { client, desktop, transactionId } = createDevices();
    insertTransaction(client);
    editTransaction(client, transactionId, { isCleared: true });
    markAsSent(client);
    editTransaction(desktop, transactionId, { isCleared: true });

    expect(listReasons(await resetAndReplay(client, desktop))).toEqual(['possiblyDeleted']);
  });

  it('stays deleted when the resetting device had received a later change too', async () => {
    const { client, desktop, transactionId } = createDevices();
    insertTransaction(client);
    syncDevices(client, desktop);
    removeTransaction(desktop, transactionId);

    expect(await resetAndReplay(client, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('changes no balance when the resetting device may have deleted its transaction', async () => {
    const { client, desktop, accountId } = createDevices();
    const id = insertTransaction(client, { amount: -250 });
    syncDevices(client, desktop);
    removeTransaction(desktop, id);

    const report = await resetAndReplay(client, desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1000);
    expect(report).toMatchObject({ appliedCount: 0, refusedChanges: [{ reason: 'possiblyDeleted' }] });
  });

  it('can be restored with its later unsent edit and both sides of its transfer', async () => {
    const { client, desktop, accountId, savingsId } = createDevices();
    const { sourceId } = insertTransfer(client, { amount: 200, fromAccountId: accountId, toAccountId: savingsId });
    markAsSent(client);
    editTransaction(client, sourceId, { amount: -300 });
    await resetAndReplay(client, desktop);

    await applyFirstListedChange(desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1300);
    expect(readAccount(desktop, savingsId).balance).toBe(300);
  });

  it('can be applied again when it made a transfer of a transaction that the download has', async () => {
    const { client, desktop, transactionId, accountId, savingsId } = createDevices();
    editTransaction(client, transactionId, { payeeId: getTransferPayeeId(client, savingsId) });
    markAsSent(client);
    await resetAndReplay(client, desktop);

    await applyFirstListedChange(desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1000);
    expect(readAccount(desktop, savingsId).balance).toBe(1000);
  });

  it('does not overwrite the earlier value that the resetting device wrote back', async () => {
    const { report, getBudgeted } = await resetAfterBudgeting(680);

    expect(getBudgeted()).toBe(680);
    expect(listReasons(report)).toEqual(['possiblyReverted']);
  });

  it('does not recreate a rule that the resetting device deleted', async () => {
    const { client, desktop } = createDevices();
    const id = runCommand(client, (change) => change.insertRow('rules', { conditions: '[]', actions: '[]' }));
    syncDevices(client, desktop);
    runCommand(desktop, (change) => change.deleteRow('rules', id));

    const report = await resetAndReplay(client, desktop);

    expect(getStoredRow(desktop, 'rules', id)).toBeNull();
    expect(listReasons(report)).toEqual(['possiblyDeleted']);
  });

  it('is applied when the download lacks its budget row, which no device can remove', async () => {
    const { client, desktop, categoryId } = createDevices();
    setBudgetRow(client, { categoryId, amount: 900 });
    markAsSent(client);

    await resetAndReplay(client, desktop);

    expect(readCategoryMonth(desktop, categoryId).budgeted).toBe(900);
  });

  it('is applied when the download certainly lacks an earlier one', async () => {
    const { client, desktop, transactionId } = createDevices();
    insertPayee(client, { name: 'Harbor Deli' });
    editTransaction(client, transactionId, { amount: -3000 });
    markAsSent(client);

    await resetAndReplay(client, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-3000);
  });

  it('is not listed when the log of the download has it', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { amount: -3000 });
    syncDevices(client, desktop);
    editTransaction(desktop, transactionId, { amount: -1000 });

    expect(await runReplay(client, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('is not applied when this phone had seen it reverted', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { amount: -3000 });
    syncDevices(client, desktop);
    editTransaction(desktop, transactionId, { amount: -1000 });
    syncDevices(client, desktop);

    expect(await resetAndReplay(client, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('is not a conflict when the resetting device has a later edit of this phone', async () => {
    const { client, desktop, transactionId } = createDevices();
    editTransaction(client, transactionId, { amount: -2000 });
    editTransaction(client, transactionId, { amount: -3000 });
    syncDevices(client, desktop);
    editTransaction(client, transactionId, { amount: -4000 });

    expect(await resetAndReplay(client, desktop)).toEqual({ appliedCount: 1, refusedChanges: [] });
  });
});

describe('an unsent edit of a row that was left out', () => {
  async function resetWithEditedTransaction() {
    const { client, desktop } = createDevices();
    const id = insertTransaction(client, { amount: -200 });
    markAsSent(client);
    editTransaction(client, id, { amount: -300 });
    return { desktop, report: await resetAndReplay(client, desktop) };
  }

  it('is listed, and not counted as applied', async () => {
    const { report } = await resetWithEditedTransaction();

    expect(report.appliedCount).toBe(0);
    expect(listReasons(report)).toEqual(['possiblyDeleted', 'dependencyListed']);
  });

  it('sends nothing to the server', async () => {
    const { desktop } = await resetWithEditedTransaction();

    expect(listMessages(desktop)).toEqual([]);
  });

  it('cannot be applied on its own', async () => {
    const { report } = await resetWithEditedTransaction();

    expect(report.refusedChanges.map(canApplyListedChange)).toEqual([true, false]);
  });

  it('leaves the list together with the change that creates the row', async () => {
    const { desktop } = await resetWithEditedTransaction();

    await applyFirstListedChange(desktop);

    expect(desktop.settings.getValue(REPLAY_REPORT)).toEqual({ appliedCount: 2, refusedChanges: [] });
  });
});

describe('applyListedChange', () => {
  it('writes a change that may have been reverted', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(680);

    await applyFirstListedChange(desktop);

    expect(getBudgeted()).toBe(900);
  });

  it('does not replace another value', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(700);

    const result = await applyFirstListedChange(desktop);

    expect(result).toEqual({ isOk: false, rejection: 'changed' });
    expect(getBudgeted()).toBe(700);
  });

  it('replaces another value with shouldOverwrite', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(700);

    await applyFirstListedChange(desktop, { shouldOverwrite: true });

    expect(getBudgeted()).toBe(900);
  });

  it('counts a change once when it is called twice', async () => {
    const { desktop, report } = await resetAfterBudgeting(680);
    await applyListedChange(desktop, report.refusedChanges[0]);

    await applyListedChange(desktop, report.refusedChanges[0]);

    expect(desktop.settings.getValue(REPLAY_REPORT).appliedCount).toBe(1);
  });

  it('writes a change that has stayed listed through a second reset', async () => {
    const { client, desktop } = createDevices();
    const secondDownload = createTestBudget();
    mergeBudgets(desktop, secondDownload);
    const id = insertTransaction(client);
    markAsSent(client);
    await resetAndReplay(client, desktop);
    await resetAndReplay(desktop, secondDownload);

    await applyFirstListedChange(secondDownload);

    expect(findTransaction(secondDownload.database, id)).not.toBeNull();
  });

  it('restores a transaction that storage format 1 listed', async () => {
    const { client, transactionId } = createDevices();
    removeTransaction(client, transactionId);
    const listedChange = { reason: 'possiblyDeleted', deletionEntryId: getLatestHistoryEntryId(client) };
    client.settings.setValue(REPLAY_REPORT, { appliedCount: 0, refusedChanges: [listedChange] });

    await applyFirstListedChange(client);

    expect(findTransaction(client.database, transactionId)).not.toBeNull();
  });
});

describe('replayChanges', () => {
  it('applies an edit that is made during the replay', async () => {
    const { client, desktop, accountId } = createDevices();
    insertTransaction(client, { amount: -20 });
    const unsubscribe = desktop.lastCommit.subscribe(() => {
      unsubscribe();
      insertTransaction(client, { amount: -3 });
    });

    await resetAndReplay(client, desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1023);
  });

  it('applies more changes than one page of history holds', async () => {
    const { client, desktop } = createDevices();
    Array.from({ length: 120 }, () => insertPayee(client));

    expect((await resetAndReplay(client, desktop)).appliedCount).toBe(120);
  });

  it('only lists the missing changes when the user declines them', async () => {
    const { client, desktop } = createDevices();
    const id = insertTransaction(client);

    const report = await resetAndReplay(client, desktop, { shouldApplyChanges: false });

    expect(listReasons(report)).toEqual(['declined']);
    expect(findTransaction(desktop.database, id)).toBeNull();
  });

  it('copies the settings of the budget', async () => {
    const { client, desktop } = createDevices();
    client.settings.setValue(HIDE_BALANCES, true);

    await resetAndReplay(client, desktop);

    expect(desktop.settings.getValue(HIDE_BALANCES)).toBe(true);
  });
});
