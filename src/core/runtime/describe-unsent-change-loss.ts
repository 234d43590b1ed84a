import { countUnsentChanges } from '../changes/outbox';
import { formatCount } from '../encoding/format-count';
import type { LocalBudget } from './local-budgets';
import { readLocalBudget } from './read-local-budget';
import type { Runtime } from './runtime';

/** The warning to show before `localBudgets` are deleted, or null when the server has all of their changes. */
export async function describeUnsentChangeLoss(runtime: Runtime, localBudgets: LocalBudget[]): Promise<string | null> {
  const warnings: string[] = [];
  for (const localBudget of localBudgets) {
    const unsentCount = await readLocalBudget(runtime, localBudget, countUnsentChanges);
    if (unsentCount === null) {
      warnings.push(`“${localBudget.name}” can’t be read. Any unsent changes in it will be lost.`);
    } else if (unsentCount > 0) {
      warnings.push(`${formatCount(unsentCount, 'unsent change')} in “${localBudget.name}” will be lost.`);
    }
  }
  return warnings.length === 0 ? null : warnings.join(' ');
}
