import type { Month } from '../dates/month';

export function getMonthNoteId(month: Month): string {
  return `budget-${month}`;
}

/** The general note of a category or group has the id of that row. */
export function getCategoryMonthNoteId(categoryId: string, month: Month): string {
  return `${categoryId}-${month}`;
}
