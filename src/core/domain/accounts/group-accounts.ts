import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { AccountGroup } from './account-groups';
import { calculateAccountsTotal, type Account } from './list-accounts';

export interface AccountSubsection {
  /** Distinguishes a group's on-budget subsection from its off-budget one. */
  id: string;
  /** Null for the ungrouped accounts. */
  group: AccountGroup | null;
  accounts: Account[];
  subtotal: Amount;
}

export interface AccountSection {
  title: 'On Budget' | 'Off Budget';
  isOffBudget: boolean;
  total: Amount;
  /** The ungrouped accounts, then every group. A subsection can be empty. */
  subsections: AccountSubsection[];
}

/** Arranges the open accounts for display. An account whose group is not in `groups` is ungrouped. */
export function groupAccounts(accounts: readonly Account[], groups: readonly AccountGroup[]): AccountSection[] {
  const findGroup = (account: Account): AccountGroup | null => groups.find(({ id }) => id === account.groupId) ?? null;
  return [false, true].map((isOffBudget) => {
    const title = isOffBudget ? 'Off Budget' : 'On Budget';
    const sectionAccounts = accounts.filter((account) => !account.isClosed && account.isOffBudget === isOffBudget);
    const subsections = [null, ...groups].map((group) => {
      const members = sectionAccounts.filter((account) => findGroup(account) === group);
      const subtotal = sumAmounts(members, (account) => account.balance);
      return { id: `${title}/${group?.id ?? 'ungrouped'}`, group, accounts: members, subtotal };
    });
    return { title, isOffBudget, total: calculateAccountsTotal(sectionAccounts), subsections };
  });
}
