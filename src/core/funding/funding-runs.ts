import type { Change } from '../changes/change';
import type { Database } from '../database/database';
import type { Month } from '../dates/month';
import { isValidAmount, type Amount } from '../money/amount';
import { getPreference, setPreference } from '../preferences/preferences';

export type FundingTrigger = 'schedule' | 'user';

export interface MonthlyFundingRuns {
  hasRun: boolean;
  movedAmount: Amount;
}

/** The key of the synced preference that holds the amount moved, so that no other phone repeats the run. */
export function getFundingRunKey(automationId: string, month: Month, trigger: FundingTrigger): string {
  return `budgetclient:funding_run:${automationId}:${month}:${trigger}`;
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

export function recordFundingRun(change: Change, runKey: string, amount: Amount): void {
  setPreference(change, runKey, String(parseMovedAmount(getPreference(change.database, runKey)) + amount));
}

function parseMovedAmount(value: string | null): Amount {
  const amount = Number(value);
  return isValidAmount(amount) ? amount : 0;
}
