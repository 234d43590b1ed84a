import { insertCategory, insertPayee, insertTransaction } from '../../../../test/support/builders';
import {
  answerQuestion,
  createImportBudget,
  importBankRecords,
  readAmounts,
  readPayments,
  readQuestions,
  runOnPendingImport,
} from '../../../../test/support/import-builders';
import { createTestBudget, mergeBudgets } from '../../../../test/support/test-budget';
import { getLatestHistoryEntryId, removeTransaction } from '../../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { listImportReviews } from '../import-reviews';
import { approveAllPendingImports, approvePendingImport, editPendingImport } from '../pending-import-commands';
import { countPendingImports } from '../pending-import-queries';
import { confirmPossibleMatch, rejectPossibleMatch } from './answer-question';

const EARLIER_RECORD = { date: '2027-01-11' };
const PENDING_CHARGE = { transactionId: 'P1', booked: false, date: '2027-01-12' };
const SETTLEMENT = { transactionId: 'B7', amount: '-48.00' };

const ANSWERS = [
  ['Same Payment', confirmPossibleMatch],
  ['Keep Both', rejectPossibleMatch],
];

const countOpenImports = ({ budget }) => countPendingImports(budget.database);
const insertManualTransaction = ({ budget }, name) =>
  insertTransaction(budget, { amount: -4000, payeeId: insertPayee(budget, { name }) });

/** Imports a record of 40.00 that has another name than a manual transaction of 40.00, and is four days earlier. */
async function createClientWithQuestion(records = [EARLIER_RECORD]) {
  const client = createImportBudget({ isAutomatic: true });
  const manualTransactionId = insertManualTransaction(client, 'Pine Florist');
  await importBankRecords(client, ...records);
  return { ...client, manualTransactionId };
}

/** Imports a pending charge of 40.00, categorizes it with `command`, and settles it at 48.00 under a new id. */
async function createClientWithSettlement(command) {
  const client = createImportBudget();
  const categoryId = insertCategory(client.budget);
  await importBankRecords(client, PENDING_CHARGE);
  runOnPendingImport(client, command, { categoryId });
  await importBankRecords(client, SETTLEMENT);
  return { ...client, categoryId };
}

describe('an open question', () => {
  it('is left by Approve All', async () => {
    const client = await createClientWithQuestion();

    await approveAllPendingImports(client.budget);

    expect(readQuestions(client)).toHaveLength(1);
  });

  it('survives another sync', async () => {
    const client = await createClientWithSettlement(approvePendingImport);

    await importBankRecords(client, SETTLEMENT);

    expect(readQuestions(client)).toMatchObject([{ amount: -4800, match: { amount: -4000 } }]);
  });

  it('replaces the review of the pending charge that it shows', async () => {
    expect(countOpenImports(await createClientWithSettlement(approvePendingImport))).toBe(1);
  });
});

describe('confirmPossibleMatch', () => {
  it('links the record to the manual transaction', async () => {
    const client = await createClientWithQuestion();

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ id: client.manualTransactionId, importedId: 'T1', isCleared: true }]);
  });

  it.each([
    ['approved', approvePendingImport],
    ['queued', editPendingImport],
  ])('settles a pending charge that is %s, and keeps its category', async (_name, command) => {
    const client = await createClientWithSettlement(command);

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ amount: -4800, categoryId: client.categoryId, isCleared: true }]);
  });

  it('adds the record when the manual transaction was deleted meanwhile', async () => {
    const client = await createClientWithQuestion();
    removeTransaction(client.budget, client.manualTransactionId);

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
  });

  it('ends another record’s question about the same manual transaction', async () => {
    const client = await createClientWithQuestion([EARLIER_RECORD, { ...EARLIER_RECORD, transactionId: 'T2' }]);

    answerQuestion(client, confirmPossibleMatch);

    expect(readQuestions(client)).toEqual([]);
  });

  it('keeps a repeated record out of later syncs', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, {}, {});
    answerQuestion(client, confirmPossibleMatch);

    await importBankRecords(client, {}, {});

    expect(readAmounts(client)).toEqual([-4000]);
    expect(countOpenImports(client)).toBe(0);
  });
});

describe('rejectPossibleMatch', () => {
  it('adds the record beside the manual transaction', async () => {
    const client = await createClientWithQuestion();

    answerQuestion(client, rejectPossibleMatch);

    expect(readAmounts(client)).toEqual([-4000, -4000]);
  });

  it('asks about the next possible match', async () => {
    const client = await createClientWithQuestion();
    insertManualTransaction(client, 'Oak Barber');

    answerQuestion(client, rejectPossibleMatch);

    expect(readQuestions(client)).toMatchObject([{ match: { name: 'Oak Barber' } }]);
  });

  it('flags the pending charge as missing, without offering that merge again', async () => {
    const client = await createClientWithSettlement(approvePendingImport);

    answerQuestion(client, rejectPossibleMatch);

    expect(listImportReviews(client.budget.database)).toMatchObject([
      { record: { importedId: 'P1' }, settlement: null },
    ]);
  });

  it('adds a repeated record without flagging it as a duplicate', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, {}, {});

    answerQuestion(client, rejectPossibleMatch);

    expect(readAmounts(client)).toEqual([-4000, -4000]);
    expect(countOpenImports(client)).toBe(0);
  });
});

describe.each(ANSWERS)('the answer %s', (_label, command) => {
  it('stands after another sync', async () => {
    const client = await createClientWithQuestion();
    answerQuestion(client, command);

    await importBankRecords(client, EARLIER_RECORD);

    expect(countOpenImports(client)).toBe(0);
  });

  it('is asked for again after Undo', async () => {
    const client = await createClientWithQuestion();
    answerQuestion(client, command);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(readQuestions(client)).toMatchObject([{ match: { name: 'Pine Florist' } }]);
  });

  it('ends the question on another client', async () => {
    const client = await createClientWithQuestion();
    const otherClient = { ...client, budget: createTestBudget() };
    mergeBudgets(client.budget, otherClient.budget);
    await importBankRecords(otherClient, EARLIER_RECORD);
    answerQuestion(client, command);

    mergeBudgets(client.budget, otherClient.budget);

    expect(countOpenImports(otherClient)).toBe(0);
  });
});
