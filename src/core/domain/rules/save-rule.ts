import { AppError } from '../../foundation/errors/app-error';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import type { Change } from '../../storage/changes/change';
import { isLiveRow } from '../../storage/database/is-live-row';
import type { RuleDraft } from './rule';
import { isScheduleRule } from './rule-queries';
import { toRuleColumns } from './rule-row';

/** Creates or replaces the rule and returns its id. Parts are stored as given, also those that this app cannot run. */
export function saveRule(change: Change, rule: RuleDraft): string {
  const { id = change.createId() } = rule;
  if (change.database.selectRow('SELECT 1 FROM rules WHERE id = ? AND tombstone = 1', [id]) !== null) {
    throw new AppError('rowDeleted', `Rule ${id} is deleted`);
  }
  change.writeRows('rules', [{ ...toRuleColumns(rule), id }]);
  return id;
}

/** Replaces only the fields in `patch`, so an edit that a sync has since made to another field stays. */
export function updateRule(change: Change, ruleId: string, patch: Partial<RuleDraft>): void {
  if (!isLiveRow(change.database, 'rules', ruleId)) {
    throw new AppError('rowDeleted', `ruleId ${ruleId} is not a live rule`);
  }
  change.updateRow('rules', ruleId, toRuleColumns(patch));
}

/** Deletes the rule `ruleId`. Rejects a schedule's rule, which is deleted only with its schedule. */
export function deleteRule(change: Change, ruleId: string): Result<void, 'usedBySchedule'> {
  if (isScheduleRule(change.database, ruleId)) {
    return createRejection('usedBySchedule');
  }
  change.deleteRow('rules', ruleId);
  return createSuccess();
}
