import { getCategoryMonthNoteId, getMonthNoteId } from '../../../src/core/domain/budget/budget-notes';
import { getMonth } from '../../../src/core/foundation/dates/month';
import type { SeedContext } from '../seed-context';

/** A month note, and both kinds of category note. */
export async function seedFeature({ engine, today, getId }: SeedContext): Promise<void> {
  const month = getMonth(today);
  const categoryId = await getId('categories', 'Entertainment');
  const notesById = {
    [getMonthNoteId(month)]: 'Car service is due this month.',
    [categoryId]: 'Films, books and concerts.',
    [getCategoryMonthNoteId(categoryId, month)]: 'The festival passes are a one-off.',
  };
  for (const [id, note] of Object.entries(notesById)) {
    await engine.callHandler('notes-save', { id, note });
  }
}
