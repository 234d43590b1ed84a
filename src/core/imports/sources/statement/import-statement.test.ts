import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
} from '../../../../../test/support/builders';
import {
  answerQuestion,
  createImportBudget,
  importBankRecords,
  readAmounts,
  readPayments,
  readPendingImports,
  readQuestions,
} from '../../../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../../../test/support/rule-builders';
import { importFile, planFile, previewFile } from '../../../../../test/support/statement-builders';
import { createCsv, createOfx } from '../../../../../test/support/statement-files';
import { createTestBudget, listMessages, mergeBudgets } from '../../../../../test/support/test-budget';
import { getLatestHistoryEntryId, removeTransaction } from '../../../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../../../sync/undo/undo-history-entry';
import { confirmPossibleMatch, rejectPossibleMatch } from '../../reviews/answer-question';
import { importStatement } from './import-statement';

const PURCHASE = '2027-01-10,Corner Shop,-4.50';
const LONG_CSV = createCsv(
  ...Array.from({ length: 60 }, (_, index) => `2027-01-10,Shop ${index % 5},-${index + 1}.00`),
);

const createFares = (...days) => createCsv(...days.map((day) => `2027-01-0${day},Metro,-2.75`));
const createOfxWith = (...transactions) => createOfx({ transactions });

function createSecondClient({ budget, accountId }) {
  const secondBudget = createTestBudget();
  mergeBudgets(budget, secondBudget);
  return { budget: secondBudget, accountId };
}

describe('a first file', () => {
  it('adds cleared transactions after the rules', async () => {
    const client = createImportBudget();
    const categoryId = insertCategory(client.budget);
    insertRule(client.budget, { actions: [createSetAction('category', categoryId)] });

    await importFile(client, createCsv(PURCHASE));

    expect(readPayments(client)).toMatchObject([
      { amount: -450, importedPayee: 'Corner Shop', isCleared: true, categoryId },
    ]);
  });

  it('takes the category that a QIF row names', async () => {
    const client = createImportBudget();
    const categoryId = insertCategory(client.budget, { name: 'Groceries' });

    await importFile(client, '!Type:Bank\nD2027-01-10\nT-4.50\nLFood:Groceries\n^');

    expect(readPayments(client)).toMatchObject([{ categoryId }]);
  });

  it('writes nothing for its preview', () => {
    const client = createImportBudget();
    const messageCount = listMessages(client.budget).length;

    planFile(client, createCsv(PURCHASE));

    expect(listMessages(client.budget)).toHaveLength(messageCount);
  });

  it('matches one of two equal purchases with an entered one', async () => {
    const client = createImportBudget();
    insertTransaction(client.budget, { accountId: client.accountId, date: '2027-01-09', amount: -450 });

    const counts = previewFile(client, createCsv(PURCHASE, PURCHASE));
    await importFile(client, createCsv(PURCHASE, PURCHASE));

    expect(counts).toEqual({ matched: 1, new: 1 });
    expect(readAmounts(client)).toEqual([-450, -450]);
  });

  it('matches a transaction that arrives after the preview', async () => {
    const client = createImportBudget();
    const { plan } = planFile(client, createCsv(PURCHASE));
    insertTransaction(client.budget, { accountId: client.accountId, date: '2027-01-09', amount: -450 });

    await importStatement(client.budget, plan);

    expect(readAmounts(client)).toEqual([-450]);
  });

  it('adds each row once when its import runs twice at the same time', async () => {
    const client = createImportBudget();
    const { plan } = planFile(client, LONG_CSV);

    await Promise.all([importStatement(client.budget, plan), importStatement(client.budget, plan)]);

    expect(readPayments(client)).toHaveLength(60);
  });

  it('makes one transfer of its two sides in two accounts', async () => {
    const client = createImportBudget();
    const savingsId = insertAccount(client.budget, { name: 'Savings' });
    insertRule(client.budget, {
      conditions: [{ field: 'imported_payee', op: 'is', value: 'To savings' }],
      actions: [createSetAction('payee', getTransferPayeeId(client.budget, savingsId))],
    });
    const content = createOfx(
      { account: '1', transactions: [{ name: 'To savings', amount: '-50' }] },
      { account: '2', transactions: [{ name: 'From checking', amount: '50' }] },
    );
    const assignments = [
      { fileAccount: '1', accountId: client.accountId },
      { fileAccount: '2', accountId: savingsId },
    ];

    await importFile(client, content, { assignments });

    expect(readAmounts(client)).toEqual([-5000, 5000]);
  });
});

describe.each([
  ['the same phone', (client) => client],
  ['another phone', createSecondClient],
])('a second file on %s', (_name, getSecondClient) => {
  it.each([
    ['overlaps the first', createFares(1, 2, 3), createFares(2, 3, 4), { matched: 2, new: 1 }, 4],
    ['follows the first', createFares(1, 2), createFares(3, 4), { new: 2 }, 4],
    ['precedes the first', createFares(3, 4), createFares(1, 2), { new: 2 }, 4],
    ['has a second equal purchase', createFares(1), createFares(1, 1), { matched: 1, new: 1 }, 2],
    ['has the period as OFX', createCsv(PURCHASE, PURCHASE), createOfxWith({}, { id: 'F2' }), { matched: 2 }, 2],
    ['has the period as CSV', createOfxWith({ name: 'CORNER SHOP 12' }), createCsv(PURCHASE), { matched: 1 }, 1],
    ['has a later booking date as OFX', createCsv(PURCHASE), createOfxWith({ date: '20270112' }), { question: 1 }, 1],
    ['reuses an id', createOfxWith({}), createOfxWith({ date: '20270112', amount: '-9', name: 'Cafe' }), { new: 1 }, 2],
    ['has another id on its first day', createOfxWith({}), createOfxWith({ id: 'F2' }), { question: 1 }, 1],
  ])('that %s adds no duplicate', async (_case, firstContent, secondContent, expectedCounts, expectedPaymentCount) => {
    const firstClient = createImportBudget();
    await importFile(firstClient, firstContent);
    const client = getSecondClient(firstClient);

    const counts = previewFile(client, secondContent);
    await importFile(client, secondContent);

    expect(counts).toEqual(expectedCounts);
    expect(readPayments(client)).toHaveLength(expectedPaymentCount);
  });

  it.each([
    [false, []],
    [true, [-450]],
  ])(
    'with shouldRestoreDeleted %s leaves %j of a deleted transaction',
    async (shouldRestoreDeleted, expectedAmounts) => {
      const firstClient = createImportBudget();
      await importFile(firstClient, createCsv(PURCHASE));
      removeTransaction(firstClient.budget, readPayments(firstClient)[0].id);
      const client = getSecondClient(firstClient);

      await importFile(client, createCsv(PURCHASE), { shouldRestoreDeleted });

      expect(readAmounts(client)).toEqual(expectedAmounts);
    },
  );
});

describe('a file and other sources', () => {
  it('becomes one transaction when two offline phones import it', async () => {
    const client = createImportBudget();
    const secondClient = createSecondClient(client);
    await importFile(client, createCsv(PURCHASE));
    await importFile(secondClient, createCsv(PURCHASE));

    mergeBudgets(client.budget, secondClient.budget);

    expect(readAmounts(client)).toEqual([-450]);
  });

  it('is matched by a later bank sync, which supplies the id', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importFile(client, createOfxWith({}));

    await importBankRecords(client, { date: '2027-01-11', amount: '-4.50', payeeName: 'CORNER SHOP' });

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
  });

  it.each([true, false])('keeps the id of a bank record with isAutomatic %s', async (isAutomatic) => {
    const client = createImportBudget({ isAutomatic });
    await importBankRecords(client, { date: '2027-01-10', amount: '-4.50', payeeName: 'CORNER SHOP' });

    await importFile(client, createOfxWith({}));

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
    expect(readPendingImports(client)).toEqual([]);
  });
});

describe('a fare beside one that Actual imported before the period of the file', () => {
  async function importFare() {
    const client = createImportBudget();
    const fields = { date: '2027-01-01', amount: -275, importedPayee: 'Metro', isCleared: true };
    insertTransaction(client.budget, { accountId: client.accountId, ...fields });
    const { historyEntryId } = await importFile(client, createFares(2));
    return { ...client, historyEntryId };
  }

  it.each([
    ['Same Payment', confirmPossibleMatch, [-275]],
    ['Keep Both', rejectPossibleMatch, [-275, -275]],
  ])('is a question that %s settles for good', async (_name, command, expectedAmounts) => {
    const client = await importFare();

    answerQuestion(client, command);

    expect(readAmounts(client)).toEqual(expectedAmounts);
    expect(previewFile(client, createFares(2))).toEqual({ matched: 1 });
  });

  it('is no question after the import is undone', async () => {
    const client = await importFare();

    await undoHistoryEntry(client.budget, client.historyEntryId);

    expect(readQuestions(client)).toEqual([]);
  });

  it('is a question again after the answer is undone', async () => {
    const client = await importFare();
    answerQuestion(client, rejectPossibleMatch);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(readQuestions(client)).toHaveLength(1);
  });
});

describe('one undo', () => {
  async function importAndUndo(content = LONG_CSV) {
    const client = createImportBudget();
    const { historyEntryId } = await importFile(client, content);
    await undoHistoryEntry(client.budget, historyEntryId);
    return client;
  }

  it('removes the whole file, and queues nothing', async () => {
    const client = await importAndUndo();

    expect(readPayments(client)).toEqual([]);
    expect(readPendingImports(client)).toEqual([]);
  });

  it('leaves no duplicate when it is reversed and the file is imported again', async () => {
    const client = await importAndUndo(createCsv(PURCHASE));
    const { id } = client.budget.database.selectRow('SELECT max(id) AS id FROM client_history WHERE batch_id IS NULL');
    await undoHistoryEntry(client.budget, id);

    expect(previewFile(client, createCsv(PURCHASE))).toEqual({ matched: 1 });
  });

  it('lets the file be imported again', async () => {
    const client = await importAndUndo();

    await importFile(client, LONG_CSV);

    expect(readPayments(client)).toHaveLength(60);
  });
});
