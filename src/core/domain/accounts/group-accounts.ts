import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Translator } from '../../foundation/i18n/translator';
import type { AccountGroup } from './account-groups';
import { calculateAccountsTotal, type Account } from './list-accounts';

interface AccountSubsection {
  /** Distinguishes a group's on-budget subsection from its off-budget one. */
  id: string;
  /** Null for the ungrouped accounts. */
  group: AccountGroup | null;
  accounts: Account[];
  subtotal: Amount;
}

export interface AccountSection {
  id: 'onBudget' | 'offBudget';
  isOffBudget: boolean;
  total: Amount;
  /** The ungrouped accounts, then every group. A subsection can be empty. */
  subsections: AccountSubsection[];
}

/** The prefixes of subsection ids. The `collapsedAccountSubsectionIds` setting stores them, so they never change. */
const SUBSECTION_ID_PREFIXES = { onBudget: 'On Budget', offBudget: 'Off Budget' };

/** Arranges the open accounts for display. An account whose group is not in `groups` is ungrouped. */
export function groupAccounts(accounts: readonly Account[], groups: readonly AccountGroup[]): AccountSection[] {
  const findGroup = (account: Account): AccountGroup | null => groups.find(({ id }) => id === account.groupId) ?? null;
  return [false, true].map((isOffBudget) => {
    const sectionId = isOffBudget ? 'offBudget' : 'onBudget';
    const sectionAccounts = accounts.filter((account) => !account.isClosed && account.isOffBudget === isOffBudget);
    const subsections = [null, ...groups].map((group) => {
      const members = sectionAccounts.filter((account) => findGroup(account) === group);
      const subtotal = sumAmounts(members, (account) => account.balance);
      return {
        id: `${SUBSECTION_ID_PREFIXES[sectionId]}/${group?.id ?? 'ungrouped'}`,
        group,
        accounts: members,
        subtotal,
      };
    });
    return { id: sectionId, isOffBudget, total: calculateAccountsTotal(sectionAccounts), subsections };
  });
}

export function getAccountSectionTitle(t: Translator, { isOffBudget }: AccountSection): string {
  return isOffBudget ? t('Off Budget') : t('On Budget');
}
