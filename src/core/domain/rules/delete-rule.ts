import type { Change } from '../../storage/changes/change';
import { isScheduleRule } from './rule-queries';

/** A schedule cannot exist without its rule, so that rule is deleted only with the schedule. */
export function deleteRule(change: Change, ruleId: string): 'deleted' | 'usedBySchedule' {
  if (isScheduleRule(change.database, ruleId)) {
    return 'usedBySchedule';
  }
  change.deleteRow('rules', ruleId);
  return 'deleted';
}
