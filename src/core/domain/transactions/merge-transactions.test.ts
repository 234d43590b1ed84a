// test/conformance/register-commands.test.ts compares the accepted merges with the official engine's.
import { getTransferPayeeId, insertAccount, insertTransaction } from '../../../../test/support/builders';
import { createTestBudget, runCommand, TEST_CHANGE } from '../../../../test/support/test-budget';
import { commitChange } from '../../storage/changes/commit-change';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { mergeTransactions } from './merge-transactions';
import { findTransaction } from './transaction-queries';

const children = [{ amount: -600 }, { amount: -400 }];
let budget;

beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const insertRow = (fields) => insertTransaction(budget, { amount: -1000, ...fields });
const readTransaction = (id) => findTransaction(budget.database, id);
const insertTransferPayee = () => getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' }));
const mergeRows = (ids) => runCommand(budget, (change) => mergeTransactions(change, ...ids));

describe('mergeTransactions', () => {
  it.each([
    ['accountsDiffer', () => [insertRow(), insertRow({ accountId: insertAccount(budget, { name: 'Cash' }) })]],
    ['amountsDiffer', () => [insertRow(), insertRow({ amount: -1001 })]],
    ['splitLine', () => [insertRow({ amount: -600 }), readTransaction(insertRow({ children })).children[0].id]],
    ['splitAndTransfer', () => [insertRow({ children }), insertRow({ payeeId: insertTransferPayee() })]],
    [
      'destinationsDiffer',
      () => [insertRow({ payeeId: insertTransferPayee() }), insertRow({ payeeId: insertTransferPayee() })],
    ],
  ])('rejects with %s and writes nothing', (expectedRejection, insertPair) => {
    const ids = insertPair();

    const committedChange = commitChange(budget, TEST_CHANGE, (change) => mergeTransactions(change, ...ids));

    expect(committedChange).toEqual({ result: { isOk: false, rejection: expectedRejection }, historyEntryId: null });
  });

  it('keeps both the schedule and the imported id', () => {
    const importedRowId = insertRow({ importedId: 'K9' });

    mergeRows([importedRowId, insertRow({ scheduleId: 'rent' })]);

    expect(readTransaction(importedRowId)).toMatchObject({ importedId: 'K9', scheduleId: 'rent' });
  });

  it.each([
    ['SHOP 12', 'Lunch #work', 'SHOP 12 Lunch #work'],
    ['Lunch', 'Lunch', 'Lunch'],
    ['Lunch', 'Lunch #work', 'Lunch #work'],
    ['#trips', '#trip', '#trips #trip'],
    [null, 'Lunch', 'Lunch'],
  ])('joins the notes %p and %p into %p', (retainedNotes, removedNotes, expectedNotes) => {
    const retainedId = insertRow({ importedId: 'K9', notes: retainedNotes });

    mergeRows([retainedId, insertRow({ notes: removedNotes })]);

    expect(readTransaction(retainedId).notes).toBe(expectedNotes);
  });

  it('moves the notes of a removed split line to the retained line with its amount', () => {
    const retainedId = insertRow({ importedId: 'K9', children });

    mergeRows([retainedId, insertRow({ children: [{ amount: -400, notes: '#tax' }, { amount: -600 }] })]);

    expect(readTransaction(retainedId).children).toMatchObject([{ notes: null }, { amount: -400, notes: '#tax' }]);
  });

  it("gives moved split lines the retained row's date and status", () => {
    const retainedFields = { date: '2027-01-12', isCleared: true };
    const retainedId = insertRow({ ...retainedFields, importedId: 'K9' });

    mergeRows([retainedId, insertRow({ date: '2026-12-30', children })]);

    expect(readTransaction(retainedId).children).toMatchObject([retainedFields, retainedFields]);
  });

  it.each([
    ['a split', () => [{ importedId: 'K9' }, { children }]],
    ['two transfers', (payeeId) => [{ payeeId }, { payeeId }]],
  ])('can be undone for %s', async (_title, getPairFields) => {
    const ids = getPairFields(insertTransferPayee()).map(insertRow);
    const expectedTransactions = ids.map(readTransaction);
    const { historyEntryId } = commitChange(budget, TEST_CHANGE, (change) => mergeTransactions(change, ...ids));

    await undoHistoryEntry(budget, historyEntryId);

    expect(ids.map(readTransaction)).toEqual(expectedTransactions);
  });
});
