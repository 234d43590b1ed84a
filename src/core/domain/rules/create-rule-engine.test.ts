import { insertPayee } from '../../../../test/support/builders';
import { createSetAction, insertRule, insertScheduleRows, runRules } from '../../../../test/support/rule-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { deleteRule, updateRule } from './save-rule';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('createRuleEngine after an earlier run', () => {
  it('runs an edit that a sync delivered', () => {
    const ruleId = insertRule(budget);
    const otherBudget = createTestBudget();
    mergeBudgets(budget, otherBudget);
    runCommand(otherBudget, (change) => updateRule(change, ruleId, { actions: [createSetAction('notes', 'edited')] }));
    runRules(budget);

    mergeBudgets(budget, otherBudget);

    expect(runRules(budget).notes).toBe('edited');
  });

  it('skips a deleted rule', () => {
    const ruleId = insertRule(budget);
    runRules(budget);

    runCommand(budget, (change) => deleteRule(change, ruleId));

    expect(runRules(budget).notes).toBeNull();
  });

  it('skips the rule of a completed schedule', () => {
    const { scheduleId } = insertScheduleRows(budget);
    runRules(budget);

    runCommand(budget, (change) => change.updateRow('schedules', scheduleId, { completed: 1 }));

    expect(runRules(budget).scheduleId).toBeNull();
  });

  it('sets the target of a merged payee', () => {
    const [mergedId, targetId] = [insertPayee(budget), insertPayee(budget, { name: 'Green Basket' })];
    insertRule(budget, { actions: [createSetAction('payee', mergedId)] });
    runRules(budget);

    runCommand(budget, (change) => change.updateRow('payee_mapping', mergedId, { targetId }));

    expect(runRules(budget).payeeId).toBe(targetId);
  });
});

describe('createRuleEngine on a transaction without an imported payee', () => {
  const CONTAINS_PINE = { field: 'imported_payee', op: 'contains', value: 'pine' };

  it.each([
    ['a negative condition', { conditions: [{ ...CONTAINS_PINE, op: 'doesNotContain' }] }],
    ['an alternative', { conditionsOp: 'or', conditions: [CONTAINS_PINE, { field: 'amount', op: 'lt', value: 0 }] }],
  ])('runs a rule that matches through %s', (_title, ruleFields) => {
    insertRule(budget, ruleFields);

    expect(runRules(budget).notes).toBe('matched');
  });

  it('tests the imported payee that an earlier rule set', () => {
    insertRule(budget, { stage: 'pre', actions: [createSetAction('imported_payee', 'PINE 42')] });
    insertRule(budget, { conditions: [CONTAINS_PINE] });

    expect(runRules(budget).notes).toBe('matched');
  });
});
