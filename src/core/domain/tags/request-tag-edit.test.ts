import { insertTag } from '../../../../test/support/insert-tag';
import { listDisplayedTags, removeTag, requestCreation, requestRename } from '../../../../test/support/tag-builders';
import { createTestBudget, listMessages } from '../../../../test/support/test-budget';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { listTags } from './list-tags';
import { requestTagEdit } from './request-tag-edit';

const RED = '#D32F2F';
const BLUE = '#1565C0';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('requestTagEdit', () => {
  it('creates no message for a new tag', () => {
    requestCreation(budget, 'trip', RED);

    expect(listMessages(budget).filter(({ dataset }) => dataset === 'tags')).toEqual([]);
  });

  it('displays a new tag at once', () => {
    requestCreation(budget, ' #trip ', RED);

    expect(listDisplayedTags(budget)).toMatchObject([{ name: 'trip', color: RED, isPending: true }]);
  });

  it('keeps the request across a restart', () => {
    requestCreation(budget, 'trip');

    const restartedBudget = { ...budget, settings: createBudgetSettings(budget.database) };

    expect(listDisplayedTags(restartedBudget)).toMatchObject([{ name: 'trip' }]);
  });

  it('leaves the row unchanged for a rename', () => {
    insertTag(budget, { name: 'work' });

    requestRename(budget, 'work', 'job');

    expect(listTags(budget.database)).toMatchObject([{ name: 'work' }]);
  });

  it('commits the color of an existing row at once', () => {
    insertTag(budget, { name: 'work' });

    requestTagEdit(budget, { previousName: 'work', name: 'work', color: BLUE });

    expect(listTags(budget.database)).toMatchObject([{ color: BLUE }]);
  });

  it.each([
    ['emptyName', ' # '],
    ['invalidName', 'two words'],
    ['invalidName', 'a#b'],
    ['nameTooLong', 'x'.repeat(101)],
    ['duplicateName', 'home'],
    ['deletedName', 'old'],
  ])('rejects a rename with %s (case %#)', (expectedRejection, name) => {
    insertTag(budget, { name: 'work' });
    insertTag(budget, { name: 'home' });
    insertTag(budget, { name: 'old', isDeleted: true });

    expect(requestRename(budget, 'work', name)).toEqual({ isOk: false, rejection: expectedRejection });
  });

  it('accepts a name that differs only in letter case', () => {
    insertTag(budget, { name: 'work' });

    expect(requestCreation(budget, 'Work').isOk).toBe(true);
  });

  it('rejects the old name of a tag whose rename is pending', () => {
    insertTag(budget, { name: 'work' });
    requestRename(budget, 'work', 'job');

    expect(requestCreation(budget, 'work')).toEqual({ isOk: false, rejection: 'duplicateName' });
  });
});

describe('deleteTag', () => {
  it('cancels a pending creation', () => {
    requestCreation(budget, 'trip');

    removeTag(budget, 'trip');

    expect(listDisplayedTags(budget)).toEqual([]);
  });

  it('deletes the row of a tag whose rename is pending', () => {
    insertTag(budget, { name: 'work' });
    requestRename(budget, 'work', 'job');

    removeTag(budget, 'job');

    expect(listDisplayedTags(budget)).toEqual([]);
  });
});
