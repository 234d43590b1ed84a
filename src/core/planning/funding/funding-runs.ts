import { getPreference } from '../../domain/preferences/preferences';
import type { Month } from '../../foundation/dates/month';
import { isValidAmount, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';

export type FundingTrigger = 'schedule' | 'user';

export interface MonthlyFundingRuns {
  hasRun: boolean;
  movedAmount: Amount;
}

/** Returns the key of the synced preference that stores the amount moved, so that no other client repeats the run. */
export function getFundingRunKey(automationId: string, month: Month, trigger: FundingTrigger): string {
  return `budgetclient:funding_run:${automationId}:${month}:${trigger}`;
}

/** Returns the keys of both triggers for the automation and month of `key`, or none when `key` is not a run key. */
export function listEquivalentRunKeys(key: string): string[] {
  const prefix = /^budgetclient:funding_run:.+:/.exec(key)?.[0];
  return prefix === undefined ? [] : [`${prefix}schedule`, `${prefix}user`];
}

/** Returns the key of the synced preference that stores the amount moved in `month` for the previous month's run. */
export function getCatchUpKey(automationId: string, month: Month): string {
  return `budgetclient:funding_catch_up:${automationId}:${month}`;
}

export function getCatchUpAmount(database: Database, automationId: string, month: Month): Amount {
  return parseMovedAmount(getPreference(database, getCatchUpKey(automationId, month)));
}

export function getMonthlyFundingRuns(database: Database, automationId: string, month: Month): MonthlyFundingRuns {
  const userRunValue = getPreference(database, getFundingRunKey(automationId, month, 'user'));
  // Undo clears a preference's value and keeps its row. The row counts, or the next sync would repeat an undone run.
  const scheduledRun = database.selectRow<{ value: string | null }>('SELECT value FROM preferences WHERE id = ?', [
    getFundingRunKey(automationId, month, 'schedule'),
  ]);
  return {
    hasRun: scheduledRun !== null || userRunValue !== null,
    movedAmount: parseMovedAmount(scheduledRun?.value ?? null) + parseMovedAmount(userRunValue),
  };
}

function parseMovedAmount(value: string | null): Amount {
  const amount = Number(value);
  return isValidAmount(amount) ? amount : 0;
}
