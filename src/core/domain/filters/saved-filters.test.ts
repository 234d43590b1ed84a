import { createTestBudget, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { createTagConditions } from './create-conditions';
import { createFilter } from './filter';
import { createSavedFilter, deleteSavedFilter, listSavedFilters } from './saved-filters';

const FILTER = createFilter(createTagConditions(['trip']));

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const saveFilter = (name, target = budget) => runCommand(target, (change) => createSavedFilter(change, name, FILTER));

describe('a saved filter', () => {
  it('is listed with its conditions', () => {
    const id = saveFilter(' Trips ');

    expect(listSavedFilters(budget.database)).toEqual([{ id, name: 'Trips', filter: FILTER }]);
  });

  it('cannot have the name of another', () => {
    saveFilter('Trips');

    expect(() => saveFilter('trips')).toThrow(expect.objectContaining({ code: 'duplicateName' }));
  });

  it('is kept beside one that another device saved with the same name', () => {
    const otherBudget = createTestBudget();
    saveFilter('Trips');
    saveFilter('Trips', otherBudget);

    mergeBudgets(budget, otherBudget);

    expect(listSavedFilters(budget.database)).toHaveLength(2);
  });

  it('is not listed after its deletion', () => {
    const id = saveFilter('Trips');

    runCommand(budget, (change) => deleteSavedFilter(change, id));

    expect(listSavedFilters(budget.database)).toEqual([]);
  });

  it.each(['{', '{}', '[1]', null])('has no filter when its conditions are %j', (conditions) => {
    writeRow(budget, 'transaction_filters', saveFilter('Trips'), { conditions });

    expect(listSavedFilters(budget.database)).toMatchObject([{ name: 'Trips', filter: null }]);
  });
});
