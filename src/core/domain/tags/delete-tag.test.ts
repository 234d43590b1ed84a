import { insertTag } from '../../../../test/support/insert-tag';
import { listDisplayedTags, removeTag, requestCreation, requestRename } from '../../../../test/support/tag-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;
beforeEach(() => {
  budget = createTestBudget();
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
