import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { toStoredDate } from '../../src/core/foundation/dates/calendar-date';
import { saveRule } from '../../src/core/domain/rules/save-rule';
import { runRulesOnDraft } from '../../src/core/domain/transactions/run-rules-on-draft';
import { insertAccount } from './builders';
import { runCommand, TEST_TODAY } from './test-budget';

export const ANY_TRANSACTION = { field: 'date', op: 'gte', value: '1995-01-01' };

export function createSetAction(field, value, options = undefined) {
  return { op: 'set', field, value, options };
}

/** By default the rule matches every transaction and sets its notes to "matched". */
export function insertRule(budget, fields = {}) {
  return runCommand(budget, (change) =>
    saveRule(change, {
      stage: 'default',
      conditionsOp: 'and',
      conditions: [ANY_TRANSACTION],
      actions: [createSetAction('notes', 'matched')],
      ...fields,
    }),
  );
}

/** Writes a schedule's three rows as Actual does. `columns` and `nextDateColumns` are raw columns. */
export function insertScheduleRows(
  budget,
  { date = TEST_TODAY, conditions = [], actions = [], columns = {}, nextDateColumns = {} } = {},
) {
  const scheduleId = runCommand(budget, (change) => change.createId());
  const ruleId = insertRule(budget, {
    conditions: [{ field: 'date', op: 'is', value: date }, ...conditions],
    actions: [{ op: 'link-schedule', value: scheduleId }, ...actions],
  });
  runCommand(budget, (change) => {
    change.insertRow('schedules', { id: scheduleId, rule: ruleId, ...columns });
    change.insertRow('schedules_next_date', {
      schedule_id: scheduleId,
      local_next_date: toStoredDate(TEST_TODAY),
      local_next_date_ts: 1,
      base_next_date: toStoredDate(TEST_TODAY),
      base_next_date_ts: 1,
      ...nextDateColumns,
    });
  });
  return { scheduleId, ruleId };
}

/** Runs the rules on a draft in the first account, which is created when there is none. */
export function runRules(budget, fields = {}) {
  const accountId = listAccounts(budget.database)[0]?.id ?? insertAccount(budget);
  return runRulesOnDraft(budget.database, { accountId, date: TEST_TODAY, amount: -1000, ...fields }, TEST_TODAY);
}
