import { insertTag } from '../../../../test/support/insert-tag';
import { createTestBudget } from '../../../../test/support/test-budget';
import { listTags } from './list-tags';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('listTags', () => {
  it('reads a malformed color as the default color', () => {
    insertTag(budget, { color: 'url(x)' });

    expect(listTags(budget.database)).toMatchObject([{ color: null }]);
  });

  it('omits a row whose name has not arrived', () => {
    insertTag(budget, { name: null, color: '#D32F2F' });

    expect(listTags(budget.database)).toEqual([]);
  });
});
