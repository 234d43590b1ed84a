import type { RemoteBudget } from '../../server/file-requests';
import type { LocalBudget } from './local-budgets';

/** One file, which the phone has from another address. Only the user knows whether the server moved or was copied. */
export interface MovedBudget {
  localBudget: LocalBudget;
  remoteBudget: RemoteBudget;
}

export interface BudgetListing {
  serverUrl: string;
  /** The budgets of the server at `serverUrl`. */
  remoteBudgets: RemoteBudget[];
  localBudgets: LocalBudget[];
}

/** The remote budgets of which the phone has no copy from the same address. */
export function listDownloadableBudgets({ serverUrl, remoteBudgets, localBudgets }: BudgetListing): RemoteBudget[] {
  return remoteBudgets.filter(
    ({ fileId }) => !localBudgets.some((copy) => copy.fileId === fileId && copy.serverUrl === serverUrl),
  );
}

export function findMovedBudget(listing: BudgetListing, fileId: string): MovedBudget | null {
  const remoteBudget = listDownloadableBudgets(listing).find((budget) => budget.fileId === fileId);
  const localBudget = listing.localBudgets.find((budget) => budget.fileId === fileId);
  return remoteBudget && localBudget ? { localBudget, remoteBudget } : null;
}
