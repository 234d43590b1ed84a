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
import { editTransaction, getLatestEntryId, removeTransaction } from '../../../../test/support/transaction-builders';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { findTransaction } from '../../domain/transactions/transaction-queries';
import { applyListedChange, canApplyListedChange } from './listed-changes';
import { replayChanges } from './replay-changes';
import { REPLAY_REPORT } from './replay-report';

const markAsSent = (budget) => budget.database.runStatement('DELETE FROM client_outbox');
const listReasons = (report) => report.refusedChanges.map(({ reason }) => reason);

function syncDevices(phone, desktop) {
  mergeBudgets(phone, desktop);
  markAsSent(phone);
}

/** Two devices that are in sync. `desktop` stands for the one that resets, and then for the new download. */
function createDevices() {
  const [phone, desktop] = [createTestBudget(), createTestBudget()];
  const accountId = insertAccount(phone);
  const savingsId = insertAccount(phone, { name: 'Savings' });
  const categoryId = insertCategory(phone);
  const transactionId = insertTransaction(phone, { amount: -1000 });
  insertPayee(phone);
  syncDevices(phone, desktop);
  return { phone, desktop, accountId, savingsId, categoryId, transactionId };
}

async function resetAndReplay(phone, desktop, options = {}) {
  desktop.database.runScript(`
    DELETE FROM messages_crdt;
    DELETE FROM client_outbox;
    DELETE FROM transactions WHERE tombstone = 1;
    DELETE FROM accounts WHERE tombstone = 1;
    DELETE FROM rules WHERE tombstone = 1;
    DELETE FROM categories WHERE tombstone = 1`);
  return runReplay(phone, desktop, options);
}

async function runReplay(phone, desktop, options = {}) {
  await replayChanges(phone, desktop, { shouldApplyChanges: true, ...options });
  return desktop.settings.getValue(REPLAY_REPORT);
}

function applyFirstListedChange(budget, options) {
  return applyListedChange(budget, budget.settings.getValue(REPLAY_REPORT).refusedChanges[0], options);
}

/** Both devices have 680 budgeted. The phone syncs 900, and the desktop then sets `desktopAmount` and resets. */
async function resetAfterBudgeting(desktopAmount) {
  const { phone, desktop, categoryId } = createDevices();
  setBudgetRow(desktop, { categoryId, amount: 680 });
  syncDevices(phone, desktop);
  setBudgetRow(phone, { categoryId, amount: 900 });
  syncDevices(phone, desktop);
  setBudgetRow(desktop, { categoryId, amount: desktopAmount });
  const report = await resetAndReplay(phone, desktop);
  return { desktop, report, getBudgeted: () => readCategoryMonth(desktop, categoryId).budgeted };
}

describe('an unsent change', () => {
  it('is applied with both sides of its transfer', async () => {
    const { phone, desktop, accountId, savingsId } = createDevices();
    insertTransfer(phone, { amount: 5000, fromAccountId: accountId, toAccountId: savingsId });

    await resetAndReplay(phone, desktop);

    expect([readAccount(desktop, accountId).balance, readAccount(desktop, savingsId).balance]).toEqual([-6000, 5000]);
  });

  it('is applied after the change that created its row', async () => {
    const { phone, desktop } = createDevices();
    const id = insertTransaction(phone, { amount: -300, children: [{ amount: -100 }, { amount: -200 }] });
    editTransaction(phone, id, { amount: -900, children: [{ amount: -400 }, { amount: -500 }] });

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, id)).toEqual(findTransaction(phone.database, id));
  });

  it('is merged with an edit of another field', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { notes: 'Phone' });
    editTransaction(desktop, transactionId, { amount: -2000 });

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, transactionId)).toMatchObject({ notes: 'Phone', amount: -2000 });
  });

  it('does not overwrite an edit of the same field, and is listed with its details', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { amount: -3000 });
    editTransaction(desktop, transactionId, { amount: -2000 });

    const { refusedChanges } = await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-2000);
    expect(refusedChanges).toMatchObject([
      { reason: 'changed', details: { fieldChanges: [{ label: 'Amount', value: -3000 }] } },
    ]);
  });

  it('keeps the lines that both devices added to a note', async () => {
    const { phone, desktop } = createDevices();
    runCommand(phone, (change) => change.updateRow('notes', 'budget-2027-01', { note: 'Phone' }));
    runCommand(desktop, (change) => change.updateRow('notes', 'budget-2027-01', { note: 'Desktop' }));

    await resetAndReplay(phone, desktop);

    expect(getStoredRow(desktop, 'notes', 'budget-2027-01').note).toBe('Desktop\nPhone');
  });

  it('does not recreate a purged transaction as a partial row', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { notes: 'Phone' });
    removeTransaction(desktop, transactionId);

    const report = await resetAndReplay(phone, desktop);

    expect([listReasons(report), getStoredRow(desktop, 'transactions', transactionId)]).toEqual([['deleted'], null]);
  });

  it('is not listed when both devices deleted the row', async () => {
    const { phone, desktop, transactionId } = createDevices();
    removeTransaction(phone, transactionId);
    removeTransaction(desktop, transactionId);

    expect(await resetAndReplay(phone, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('restores the whole row when it undid a deletion that the reset purged', async () => {
    const { phone, desktop, transactionId } = createDevices();
    removeTransaction(phone, transactionId);
    syncDevices(phone, desktop);
    runCommand(phone, (change) => change.updateRow('transactions', transactionId, { tombstone: 0 }));

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-1000);
  });

  it('leaves no side of a transfer to a deleted account', async () => {
    const { phone, desktop, accountId, savingsId } = createDevices();
    insertTransfer(phone, { fromAccountId: accountId, toAccountId: savingsId });
    runCommand(desktop, (change) => change.deleteRow('accounts', savingsId));

    const report = await resetAndReplay(phone, desktop);

    expect([listReasons(report), readAccount(desktop, accountId).balance]).toEqual([['dependencyDeleted'], -1000]);
  });

  it('follows a category that was merged into another', async () => {
    const { phone, desktop, categoryId } = createDevices();
    const id = insertTransaction(phone, { categoryId });
    const targetId = insertCategory(desktop, { name: 'Food' });
    runCommand(desktop, (change) => {
      change.updateRow('category_mapping', categoryId, { transferId: targetId });
      change.deleteRow('categories', categoryId);
    });

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, id).categoryId).toBe(targetId);
  });

  it('does not assign money to a deleted category', async () => {
    const { phone, desktop, categoryId } = createDevices();
    setBudgetRow(phone, { categoryId, amount: 100 });
    syncDevices(phone, desktop);
    setBudgetRow(phone, { categoryId, amount: 200 });
    runCommand(desktop, (change) => change.deleteRow('categories', categoryId));

    expect(listReasons(await resetAndReplay(phone, desktop))).toEqual(['dependencyDeleted']);
  });

  it('fills a budget row that the other device created without an amount', async () => {
    const { phone, desktop, categoryId } = createDevices();
    setBudgetRow(phone, { categoryId, amount: 700 });
    setBudgetRow(desktop, { categoryId, hasCarryover: true });

    await resetAndReplay(phone, desktop);

    expect(readCategoryMonth(desktop, categoryId).budgeted).toBe(700);
  });

  it('does not unbalance a transaction that has become a split', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { amount: -3000 });
    editTransaction(desktop, transactionId, { children: [{ amount: -400 }, { amount: -600 }] });

    expect(listReasons(await resetAndReplay(phone, desktop))).toEqual(['inconsistent']);
  });

  it('does not delete one side of a transaction that has become a transfer', async () => {
    const { phone, desktop, transactionId, savingsId } = createDevices();
    removeTransaction(phone, transactionId);
    editTransaction(desktop, transactionId, { payeeId: getTransferPayeeId(desktop, savingsId) });

    expect(listReasons(await resetAndReplay(phone, desktop))).toEqual(['inconsistent']);
  });

  it.each([
    ['bank transaction', (budget) => insertTransaction(budget, { importedId: 'TRN-1' })],
    ['tag', (budget) => runCommand(budget, (change) => change.insertRow('tags', { tag: 'trip' }))],
  ])('does not add a %s that the other device also added', async (_title, insertRow) => {
    const { phone, desktop } = createDevices();
    insertRow(phone);
    insertRow(desktop);

    expect(listReasons(await resetAndReplay(phone, desktop))).toEqual(['duplicate']);
  });
});

describe('a synced change', () => {
  it('is applied when its missing payee proves that the resetting device had not fetched it', async () => {
    const { phone, desktop } = createDevices();
    const id = insertTransaction(phone, { payeeId: insertPayee(phone, { name: 'Harbor Deli' }) });
    markAsSent(phone);

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, id)).not.toBeNull();
  });

  it('is offered although the other device made the same later edit', async () => {
    const { phone, desktop, transactionId } = createDevices();
    insertTransaction(phone);
    editTransaction(phone, transactionId, { isCleared: true });
    markAsSent(phone);
    editTransaction(desktop, transactionId, { isCleared: true });

    expect(listReasons(await resetAndReplay(phone, desktop))).toEqual(['possiblyDeleted']);
  });

  it('stays deleted when the resetting device had received a later change too', async () => {
    const { phone, desktop, transactionId } = createDevices();
    insertTransaction(phone);
    syncDevices(phone, desktop);
    removeTransaction(desktop, transactionId);

    expect(await resetAndReplay(phone, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('changes no balance when the resetting device may have deleted its transaction', async () => {
    const { phone, desktop, accountId } = createDevices();
    const id = insertTransaction(phone, { amount: -250 });
    syncDevices(phone, desktop);
    removeTransaction(desktop, id);

    const report = await resetAndReplay(phone, desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1000);
    expect(report).toMatchObject({ appliedCount: 0, refusedChanges: [{ reason: 'possiblyDeleted' }] });
  });

  it('can be restored with its later unsent edit and both sides of its transfer', async () => {
    const { phone, desktop, accountId, savingsId } = createDevices();
    const { sourceId } = insertTransfer(phone, { amount: 200, fromAccountId: accountId, toAccountId: savingsId });
    markAsSent(phone);
    editTransaction(phone, sourceId, { amount: -300 });
    await resetAndReplay(phone, desktop);

    applyFirstListedChange(desktop);

    expect([readAccount(desktop, accountId).balance, readAccount(desktop, savingsId).balance]).toEqual([-1300, 300]);
  });

  it('can be applied again when it made a transfer of a transaction that the download has', async () => {
    const { phone, desktop, transactionId, accountId, savingsId } = createDevices();
    editTransaction(phone, transactionId, { payeeId: getTransferPayeeId(phone, savingsId) });
    markAsSent(phone);
    await resetAndReplay(phone, desktop);

    applyFirstListedChange(desktop);

    expect([readAccount(desktop, accountId).balance, readAccount(desktop, savingsId).balance]).toEqual([-1000, 1000]);
  });

  it('does not overwrite the earlier value that the resetting device wrote back', async () => {
    const { report, getBudgeted } = await resetAfterBudgeting(680);

    expect([getBudgeted(), listReasons(report)]).toEqual([680, ['possiblyReverted']]);
  });

  it('does not recreate a rule that the resetting device deleted', async () => {
    const { phone, desktop } = createDevices();
    const id = runCommand(phone, (change) => change.insertRow('rules', { conditions: '[]', actions: '[]' }));
    syncDevices(phone, desktop);
    runCommand(desktop, (change) => change.deleteRow('rules', id));

    const report = await resetAndReplay(phone, desktop);

    expect([getStoredRow(desktop, 'rules', id), listReasons(report)]).toEqual([null, ['possiblyDeleted']]);
  });

  it('is applied when the download lacks its budget row, which no device can remove', async () => {
    const { phone, desktop, categoryId } = createDevices();
    setBudgetRow(phone, { categoryId, amount: 900 });
    markAsSent(phone);

    await resetAndReplay(phone, desktop);

    expect(readCategoryMonth(desktop, categoryId).budgeted).toBe(900);
  });

  it('is applied when the download certainly lacks an earlier one', async () => {
    const { phone, desktop, transactionId } = createDevices();
    insertPayee(phone, { name: 'Harbor Deli' });
    editTransaction(phone, transactionId, { amount: -3000 });
    markAsSent(phone);

    await resetAndReplay(phone, desktop);

    expect(findTransaction(desktop.database, transactionId).amount).toBe(-3000);
  });

  it('is not listed when the log of the download has it', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { amount: -3000 });
    syncDevices(phone, desktop);
    editTransaction(desktop, transactionId, { amount: -1000 });

    expect(await runReplay(phone, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('is not applied when this phone had seen it reverted', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { amount: -3000 });
    syncDevices(phone, desktop);
    editTransaction(desktop, transactionId, { amount: -1000 });
    syncDevices(phone, desktop);

    expect(await resetAndReplay(phone, desktop)).toEqual({ appliedCount: 0, refusedChanges: [] });
  });

  it('is not a conflict when the resetting device has a later edit of this phone', async () => {
    const { phone, desktop, transactionId } = createDevices();
    editTransaction(phone, transactionId, { amount: -2000 });
    editTransaction(phone, transactionId, { amount: -3000 });
    syncDevices(phone, desktop);
    editTransaction(phone, transactionId, { amount: -4000 });

    expect(await resetAndReplay(phone, desktop)).toEqual({ appliedCount: 1, refusedChanges: [] });
  });
});

describe('an unsent edit of a row that was left out', () => {
  async function resetWithEditedTransaction() {
    const { phone, desktop } = createDevices();
    const id = insertTransaction(phone, { amount: -200 });
    markAsSent(phone);
    editTransaction(phone, id, { amount: -300 });
    return { desktop, report: await resetAndReplay(phone, desktop) };
  }

  it('is listed, and not counted as applied', async () => {
    const { report } = await resetWithEditedTransaction();

    expect([report.appliedCount, listReasons(report)]).toEqual([0, ['possiblyDeleted', 'dependencyListed']]);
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

    applyFirstListedChange(desktop);

    expect(desktop.settings.getValue(REPLAY_REPORT)).toEqual({ appliedCount: 2, refusedChanges: [] });
  });
});

describe('applyListedChange', () => {
  it('writes a change that may have been reverted', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(680);

    applyFirstListedChange(desktop);

    expect(getBudgeted()).toBe(900);
  });

  it('refuses to replace another value', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(700);

    expect([applyFirstListedChange(desktop), getBudgeted()]).toEqual(['changed', 700]);
  });

  it('replaces another value with shouldOverwrite', async () => {
    const { desktop, getBudgeted } = await resetAfterBudgeting(700);

    applyFirstListedChange(desktop, { shouldOverwrite: true });

    expect(getBudgeted()).toBe(900);
  });

  it('counts a change once when it is called twice', async () => {
    const { desktop, report } = await resetAfterBudgeting(680);
    applyListedChange(desktop, report.refusedChanges[0]);

    applyListedChange(desktop, report.refusedChanges[0]);

    expect(desktop.settings.getValue(REPLAY_REPORT).appliedCount).toBe(1);
  });

  it('writes a change that has stayed listed through a second reset', async () => {
    const { phone, desktop } = createDevices();
    const secondDownload = createTestBudget();
    mergeBudgets(desktop, secondDownload);
    const id = insertTransaction(phone);
    markAsSent(phone);
    await resetAndReplay(phone, desktop);
    await resetAndReplay(desktop, secondDownload);

    applyFirstListedChange(secondDownload);

    expect(findTransaction(secondDownload.database, id)).not.toBeNull();
  });

  it('restores a transaction that storage format 1 listed', () => {
    const { phone, transactionId } = createDevices();
    removeTransaction(phone, transactionId);
    const listedChange = { reason: 'possiblyDeleted', deletionEntryId: getLatestEntryId(phone) };
    phone.settings.setValue(REPLAY_REPORT, { appliedCount: 0, refusedChanges: [listedChange] });

    applyFirstListedChange(phone);

    expect(findTransaction(phone.database, transactionId)).not.toBeNull();
  });
});

describe('replayChanges', () => {
  it('applies an edit that is made during the replay', async () => {
    const { phone, desktop, accountId } = createDevices();
    insertTransaction(phone, { amount: -20 });
    const unsubscribe = desktop.lastCommit.subscribe(() => {
      unsubscribe();
      insertTransaction(phone, { amount: -3 });
    });

    await resetAndReplay(phone, desktop);

    expect(readAccount(desktop, accountId).balance).toBe(-1023);
  });

  it('applies more changes than one page of history holds', async () => {
    const { phone, desktop } = createDevices();
    Array.from({ length: 120 }, () => insertPayee(phone));

    expect((await resetAndReplay(phone, desktop)).appliedCount).toBe(120);
  });

  it('only lists the missing changes when the user declines them', async () => {
    const { phone, desktop } = createDevices();
    const id = insertTransaction(phone);

    const report = await resetAndReplay(phone, desktop, { shouldApplyChanges: false });

    expect([listReasons(report), findTransaction(desktop.database, id)]).toEqual([['declined'], null]);
  });

  it('copies the settings of the budget', async () => {
    const { phone, desktop } = createDevices();
    phone.settings.setValue(HIDE_BALANCES, true);

    await resetAndReplay(phone, desktop);

    expect(desktop.settings.getValue(HIDE_BALANCES)).toBe(true);
  });
});
