import { insertCategoryGroup } from '../../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { createCategoryGroup, moveCategoryGroup, renameCategoryGroup } from './category-group-commands';
import { listCategoryGroups } from './list-category-groups';

let budget, everydayId, billsId;

beforeEach(() => {
  budget = createTestBudget();
  everydayId = insertCategoryGroup(budget, { name: 'Everyday' });
  billsId = insertCategoryGroup(budget, { name: 'Bills' });
});

const listGroupNames = () => listCategoryGroups(budget.database).map(({ name }) => name);

describe('createCategoryGroup', () => {
  it('puts the group after the other expense groups', () => {
    runCommand(budget, (change) => createCategoryGroup(change, 'Fun'));

    expect(listGroupNames()).toEqual(['Everyday', 'Bills', 'Fun', 'Income']);
  });

  it('rejects the name of another group', () => {
    expect(() => runCommand(budget, (change) => createCategoryGroup(change, 'bills'))).toThrow(
      expect.objectContaining({ code: 'duplicateName' }),
    );
  });
});

describe('renameCategoryGroup', () => {
  it('rejects a deleted group', () => {
    runCommand(budget, (change) => change.deleteRow('category_groups', billsId));

    expect(() => runCommand(budget, (change) => renameCategoryGroup(change, billsId, 'Utilities'))).toThrow(
      expect.objectContaining({ code: 'rowDeleted' }),
    );
  });
});

describe('moveCategoryGroup', () => {
  it('moves a group before another', () => {
    runCommand(budget, (change) => moveCategoryGroup(change, { id: billsId, beforeId: everydayId }));

    expect(listGroupNames()).toEqual(['Bills', 'Everyday', 'Income']);
  });
});
