import type { Change } from '../../storage/changes/change';
import { listCategoryGroups } from '../categories/list-category-groups';
import { addTransaction } from '../transactions/add-transaction';
import type { TransactionDraft } from '../transactions/transaction-draft';

/** Adds `draft` as a cleared income transaction. Actual finds its payee and category by their English names. */
export function addStartingBalance(
  change: Change,
  draft: Pick<TransactionDraft, 'id' | 'accountId' | 'date' | 'amount'>,
): void {
  const categories = listCategoryGroups(change.database).flatMap((group) =>
    group.categories.filter(({ isIncome }) => isIncome),
  );
  const category = categories.find(({ name }) => name.toLowerCase() === 'starting balances') ?? categories[0];
  addTransaction(change, {
    ...draft,
    newPayeeName: 'Starting Balance',
    categoryId: category?.id,
    isCleared: true,
    isStartingBalance: true,
  });
}
