// Each case is inserted twice. The app edits one copy, and the official engine edits the other with the request that
// its own screens send. The official engine then reads both.
import {
  categorizeTransactions,
  deleteTransactions,
  tagTransactions,
} from '../../src/core/domain/transactions/bulk-commands';
import { linkTransfer } from '../../src/core/domain/transactions/link-transfer';
import { listParentAndSplitLines } from '../../src/core/domain/transactions/list-transactions-by-id';
import { mergeTransactions } from '../../src/core/domain/transactions/merge-transactions';
import { getTransaction } from '../../src/core/domain/transactions/transaction-queries';
import { setTransactionStatus } from '../../src/core/domain/transactions/transaction-status';
import { getTransferPayeeId, insertAccount, insertCategory, insertPayee, insertTransaction } from '../support/builders';
import { runCommand } from '../support/test-budget';
import { openInOfficialEngine, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();
const rowsByTitle = new Map();
let budget, engine, checkingId, savingsId, loanId, categoryId, payeeId;

const createSplit = (fields) => ({ children: [{ amount: -600, categoryId }, { amount: -400 }], ...fields });
const createTransfer = (accountId, fields) => ({ payeeId: getTransferPayeeId(budget, accountId), ...fields });
const updateBatch = (request) => engine.callHandler('transactions-batch-update', request);
const updateOwnRows = (rows, values) =>
  updateBatch({ updated: rows.flatMap(listParentAndSplitLines).map(({ id }) => ({ id, ...values })) });

const COMMANDS = {
  merge: {
    runInApp: (change, ids) => mergeTransactions(change, ...ids),
    runInEngine: (rows) => engine.callHandler('transactions-merge', rows),
  },
  link: {
    runInApp: (change, ids) => linkTransfer(change, ...ids),
    runInEngine(rows) {
      const leavesBudget = rows.some((row) => row.accountId === loanId);
      const updated = rows.map(({ id }, index) => ({
        id,
        payee: getTransferPayeeId(budget, rows[1 - index].accountId),
        transfer_id: rows[1 - index].id,
        ...(!leavesBudget && { category: null }),
      }));
      return updateBatch({ updated, runTransfers: false });
    },
  },
  categorize: {
    runInApp: (change, ids) => categorizeTransactions(change, ids, categoryId),
    runInEngine: (rows) =>
      updateBatch({ updated: rows.map(({ id, accountId }) => ({ id, account: accountId, category: categoryId })) }),
  },
  tag: {
    runInApp: (change, ids) => tagTransactions(change, ids, 'trip'),
    runInEngine: (rows) => updateBatch({ updated: rows.map(({ id, notes }) => ({ id, notes: `${notes} #trip` })) }),
  },
  clear: {
    runInApp: (change, ids) => setTransactionStatus(change, ids, 'cleared'),
    runInEngine: (rows) => updateOwnRows(rows, { cleared: true }),
  },
  lock: {
    runInApp: (change, ids) => setTransactionStatus(change, ids, 'reconciled'),
    runInEngine: (rows) => updateOwnRows(rows, { reconciled: true }),
  },
  delete: {
    runInApp: deleteTransactions,
    runInEngine: (rows) => updateBatch({ deleted: rows.flatMap(listParentAndSplitLines).map(({ id }) => ({ id })) }),
  },
};

const CASES = [
  [
    'merge',
    'a manual and an imported row',
    () => [
      { payeeId, categoryId, notes: 'lunch' },
      { importedId: 'K9', isCleared: true },
    ],
  ],
  ['merge', 'a file import and an earlier row', () => [{ importedPayee: 'SHOP' }, { date: '2027-01-02', payeeId }]],
  ['merge', 'rows on different dates', () => [{ date: '2027-01-02' }, { isCleared: true, isReconciled: true }]],
  ['merge', 'rows on one date', () => [{ notes: 'first' }, { payeeId }]],
  ['merge', 'an imported row and a split', () => [{ importedId: 'K9', categoryId }, createSplit()]],
  ['merge', 'two splits', () => [createSplit(), createSplit()]],
  [
    'merge',
    'an imported row and a transfer',
    () => [{ importedId: 'K9', payeeId, categoryId }, createTransfer(savingsId)],
  ],
  ['merge', 'a transfer and a later row', () => [createTransfer(savingsId, { date: '2027-01-02' }), { categoryId }]],
  ['merge', 'a row and an off-budget transfer', () => [{ importedId: 'K9', categoryId }, createTransfer(loanId)]],
  [
    'merge',
    'two transfers',
    () => [createTransfer(savingsId, { importedId: 'K9' }), createTransfer(savingsId, { notes: 'saving' })],
  ],
  [
    'link',
    'rows within the budget',
    () => [
      { categoryId, notes: 'out' },
      { accountId: savingsId, amount: 1000, categoryId },
    ],
  ],
  ['link', 'an on-budget and an off-budget row', () => [{ categoryId }, { accountId: loanId, amount: 1000 }]],
  [
    'categorize',
    'rows and transfers',
    () => [{}, { accountId: loanId }, createTransfer(savingsId), createTransfer(loanId)],
  ],
  [
    'tag',
    'a row, a split and a transfer',
    () => [{ notes: 'a' }, createSplit({ notes: 'b' }), createTransfer(savingsId, { notes: 'c' })],
  ],
  ['clear', 'a row, a split and a transfer', () => [{}, createSplit(), createTransfer(savingsId)]],
  [
    'lock',
    'a split and a transfer',
    () => [createSplit({ isCleared: true }), createTransfer(savingsId, { isCleared: true })],
  ],
  ['delete', 'a row, a split and a transfer', () => [{}, createSplit(), createTransfer(savingsId)]],
].map(([command, subject, getDrafts]) => ({ title: `${command} ${subject}`, getDrafts, ...COMMANDS[command] }));

function insertCopy({ getDrafts }) {
  return getDrafts().map((draft) =>
    getTransaction(budget.database, insertTransaction(budget, { accountId: checkingId, ...draft })),
  );
}

/** The live rows of one copy, with each id replaced by the row's index in the copy. */
async function readCopy(transactions) {
  const ids = transactions.flatMap(listParentAndSplitLines).flatMap((row) => [row.id, row.transferId].filter(Boolean));
  const rows = await engine.selectRows(
    `SELECT t.id, account, date, amount, payee, category, notes, cleared, reconciled, imported_id, is_parent, parent_id, transfer_id
     FROM json_each(?) AS ids JOIN v_transactions AS t ON t.id = ids.value ORDER BY ids.key`,
    [JSON.stringify(ids)],
  );
  const getIndex = (id) => id && ids.indexOf(id);
  return rows.map((row) => ({
    ...row,
    id: getIndex(row.id),
    parent_id: getIndex(row.parent_id),
    transfer_id: getIndex(row.transfer_id),
  }));
}

beforeAll(async () => {
  const remoteBudget = await uploadBudget(server);
  const client = await openInClient(server, remoteBudget);
  budget = client.budget;
  checkingId = insertAccount(budget);
  savingsId = insertAccount(budget, { name: 'Savings' });
  loanId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
  categoryId = insertCategory(budget);
  payeeId = insertPayee(budget);
  const insertedCases = CASES.map((testCase) => ({
    ...testCase,
    appCopy: insertCopy(testCase),
    engineCopy: insertCopy(testCase),
  }));
  for (const { runInApp, appCopy } of insertedCases) {
    const ids = appCopy.map(({ id }) => id);
    runCommand(budget, (change) => runInApp(change, ids));
  }
  await client.syncNow();

  engine = await openInOfficialEngine(server, remoteBudget);
  for (const { title, runInEngine, appCopy, engineCopy } of insertedCases) {
    await runInEngine(engineCopy);
    rowsByTitle.set(title, { actualRows: await readCopy(appCopy), expectedRows: await readCopy(engineCopy) });
  }
});

describe('the official engine sees the same rows as after its own command', () => {
  it.each(CASES)('$title', ({ title }) => {
    const { actualRows, expectedRows } = rowsByTitle.get(title);

    expect(actualRows).toEqual(expectedRows);
  });
});
