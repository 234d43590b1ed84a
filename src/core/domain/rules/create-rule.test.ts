import { insertCategory, insertPayee } from '../../../../test/support/builders';
import { createSetAction, insertRule, runRules } from '../../../../test/support/rule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { createRenamingRule, createRule } from './create-rule';
import { addSplitLine } from './edit-actions';
import { listRules } from './rule-queries';

const APPEND_ACTION = { op: 'append-notes', value: ' #home' };

let budget, payeeId, conditions, oldAction, newAction;
beforeEach(() => {
  budget = createTestBudget();
  payeeId = insertPayee(budget);
  conditions = [{ field: 'payee', op: 'is', value: payeeId }];
  oldAction = createSetAction('category', insertCategory(budget));
  newAction = createSetAction('category', insertCategory(budget, { name: 'Gifts' }));
});

function commitNewRule() {
  runCommand(budget, (change) =>
    createRule(change, { stage: 'default', conditionsOp: 'and', conditions, actions: [newAction] }),
  );
}

const listActionValues = () => listRules(budget.database).map(({ actions }) => actions.map(({ value }) => value));

describe('createRule', () => {
  it('updates the rule with the same conditions and keeps its other actions', () => {
    insertRule(budget, { conditions, actions: [oldAction, APPEND_ACTION] });

    commitNewRule();

    expect(listActionValues()).toEqual([[' #home', newAction.value]]);
  });

  it('replaces a split with a category', () => {
    insertRule(budget, { conditions, actions: addSplitLine([]) });

    commitNewRule();

    expect(listActionValues()).toEqual([[newAction.value]]);
  });

  it('leaves one of two rules that two devices learned', () => {
    insertRule(budget, { conditions, actions: [oldAction] });
    insertRule(budget, { conditions, actions: [oldAction] });

    commitNewRule();

    expect(listActionValues()).toEqual([[newAction.value]]);
  });

  it.each([
    ['other conditions', { conditions: [{ field: 'amount', op: 'lt', value: 0 }] }],
    ['another stage', { stage: 'pre' }],
    ['no conflicting action', { actions: [APPEND_ACTION] }],
  ])('adds a rule beside one with %s', (_title, fields) => {
    insertRule(budget, { conditions, actions: [oldAction], ...fields });

    commitNewRule();

    expect(listRules(budget.database)).toHaveLength(2);
  });
});

describe('createRenamingRule', () => {
  it.each(['0', 'z'])("gives an import the payee's new category despite an older rule with the id %s", (id) => {
    insertRule(budget, {
      id,
      conditions: [{ field: 'imported_payee', op: 'is', value: 'crnr mkt' }],
      actions: [oldAction],
    });
    commitNewRule();

    runCommand(budget, (change) => createRenamingRule(change, { importedPayee: 'CRNR MKT', payeeId }));

    expect(runRules(budget, { importedPayee: 'CRNR MKT' })).toMatchObject({ payeeId, categoryId: newAction.value });
  });
});
