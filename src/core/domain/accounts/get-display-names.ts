import type { Database } from '../../storage/database/database';
import { listCategoryGroups } from '../categories/list-category-groups';
import { getPayeesById, type Payee } from '../payees/payee-queries';
import { listAccounts, type Account } from './list-accounts';

/** Lookups by id for labelling rows. They contain no amounts, so an ordinary edit leaves them unchanged. */
export interface DisplayNames {
  accounts: Record<string, Pick<Account, 'name' | 'isOffBudget'>>;
  categories: Record<string, { name: string }>;
  payees: Record<string, Payee>;
}

export function getDisplayNames(database: Database): DisplayNames {
  const categories = listCategoryGroups(database).flatMap((group) => group.categories);
  return {
    accounts: Object.fromEntries(
      listAccounts(database).map(({ id, name, isOffBudget }) => [id, { name, isOffBudget }]),
    ),
    categories: Object.fromEntries(categories.map(({ id, name }) => [id, { name }])),
    payees: getPayeesById(database),
  };
}
