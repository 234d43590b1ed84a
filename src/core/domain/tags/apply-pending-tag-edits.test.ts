import * as fc from 'fast-check';
import { insertAccount, insertTransaction } from '../../../../test/support/builders';
import { insertTag } from '../../../../test/support/insert-tag';
import { listDisplayedTags, removeTag, requestCreation, requestRename } from '../../../../test/support/tag-builders';
import { createTestBudget, getStoredRow, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { applyPendingTagEdits } from './apply-pending-tag-edits';
import { listTags } from './list-tags';
import { PENDING_TAG_EDITS } from './pending-tag-edits';
import { requestTagEdit } from './request-tag-edit';

const RED = '#D32F2F';
const BLUE = '#1565C0';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

/** Edits or deletes the displayed tag at `tagIndex`, or creates a tag when there is none. */
function runStep(editedBudget, { tagIndex, name, color, isDeletion }) {
  const previousName = listDisplayedTags(editedBudget)[tagIndex]?.name ?? null;
  if (isDeletion && previousName !== null) {
    removeTag(editedBudget, previousName);
  } else {
    requestTagEdit(editedBudget, { previousName, name, color });
  }
}

describe('applyPendingTagEdits', () => {
  it('gives a tag the same id on two clients', () => {
    const otherBudget = createTestBudget();
    requestCreation(budget, 'trip');
    requestCreation(otherBudget, 'trip');

    applyPendingTagEdits(budget);
    applyPendingTagEdits(otherBudget);

    expect(listTags(budget.database)[0].id).toBe(listTags(otherBudget.database)[0].id);
  });

  it('uses the row that another device created since the request', () => {
    const otherBudget = createTestBudget();
    const id = insertTag(otherBudget, { name: 'trip', color: BLUE });
    requestCreation(budget, 'trip');
    mergeBudgets(budget, otherBudget);

    applyPendingTagEdits(budget);

    expect(listTags(budget.database)).toMatchObject([{ id, color: BLUE }]);
  });

  it('restores a deleted row', () => {
    const id = insertTag(budget, { name: 'trip', color: BLUE, isDeleted: true });
    requestCreation(budget, 'trip');

    applyPendingTagEdits(budget);

    expect(listTags(budget.database)).toMatchObject([{ id, color: null }]);
  });

  it('derives another id when a renamed tag has the first one', () => {
    requestCreation(budget, 'trip');
    requestRename(budget, 'trip', 'holiday');
    applyPendingTagEdits(budget);
    requestCreation(budget, 'trip');

    applyPendingTagEdits(budget);

    expect(listTags(budget.database)).toMatchObject([{ name: 'holiday' }, { name: 'trip' }]);
  });

  it('renames a tag that exists only in notes', () => {
    const transactionId = insertTransaction(budget, { notes: 'Lunch #work #workshop' });
    requestRename(budget, 'work', 'job');

    applyPendingTagEdits(budget);

    expect(getStoredRow(budget, 'transactions', transactionId).notes).toBe('Lunch #job #workshop');
  });

  it('merges a renamed tag into the row that took its new name since the request', () => {
    insertTag(budget, { name: 'work' });
    requestRename(budget, 'work', 'job');
    const id = insertTag(budget, { name: 'job' });

    applyPendingTagEdits(budget);

    expect(listTags(budget.database)).toMatchObject([{ id, name: 'job' }]);
  });

  it('empties the queue', () => {
    requestCreation(budget, 'trip');

    applyPendingTagEdits(budget);

    expect(budget.settings.getValue(PENDING_TAG_EDITS)).toEqual([]);
  });

  it('produces the tags that were displayed, for any sequence of requests', async () => {
    const name = fc.constantFrom('a', 'b', 'c', 'd');
    const color = fc.constantFrom(undefined, null, RED, BLUE);
    const step = fc.record({ tagIndex: fc.nat(3), name, color, isDeletion: fc.constantFrom(false, false, true) });
    const getColorsByName = (tags) => Object.fromEntries(tags.map((tag) => [tag.name, tag.color]));

    await fc.assert(
      fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
        const editedBudget = createTestBudget();
        insertTag(editedBudget, { name: 'a', color: RED });
        insertTag(editedBudget, { name: 'b' });
        steps.forEach((nextStep) => runStep(editedBudget, nextStep));
        const displayedTags = listDisplayedTags(editedBudget);

        applyPendingTagEdits(editedBudget);

        expect(getColorsByName(listTags(editedBudget.database))).toEqual(getColorsByName(displayedTags));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  describe('with 501 notes to rename', () => {
    const countRenamedNotes = () =>
      budget.database.selectRows(`SELECT 1 FROM transactions WHERE notes = '#workshop'`).length;

    beforeEach(() => {
      const acct = insertAccount(budget);
      const rows = Array.from({ length: 501 }, (_, index) => ({
        id: `t${index}`,
        acct,
        date: 20270115,
        notes: '#work',
      }));
      runCommand(budget, (change) => change.writeRows('transactions', rows));
      // The renamed notes still contain the old name, so the second call must read past them.
      requestRename(budget, 'work', 'workshop');
    });

    it('rewrites 500 in one call', () => {
      applyPendingTagEdits(budget);

      expect(countRenamedNotes()).toBe(500);
    });

    it('rewrites the rest in the next call', () => {
      applyPendingTagEdits(budget);

      applyPendingTagEdits(budget);

      expect(countRenamedNotes()).toBe(501);
    });
  });
});
