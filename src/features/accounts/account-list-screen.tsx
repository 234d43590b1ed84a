import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { SyncBanner } from '../../components/status/sync-banner';
import { ADD_BUTTON_CLEARANCE, AddTransactionButton } from '../../components/transactions/add-transaction-button';
import { PendingImportsCard } from '../../components/transactions/pending-imports-card';
import { groupAccounts } from '../../core/domain/accounts/group-accounts';
import { calculateAccountsTotal, listAccounts } from '../../core/domain/accounts/list-accounts';
import type { Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AccountCard } from './account-card';
import { AccountSectionView } from './account-section-view';
import { BankSyncCard } from './bank-sync-card';

export function AccountListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const refresh = useSyncRefresh();
  const accounts = useBudgetQuery(listAccounts);
  const sections = groupAccounts(accounts, useAccountGroups() ?? []);
  const closedAccounts = accounts.filter((account) => account.isClosed);
  const [areClosedAccountsShown, setAreClosedAccountsShown] = useState(false);
  return (
    <>
      <SyncBanner />
      <ScrollScreen bottomClearance={ADD_BUTTON_CLEARANCE} refresh={refresh}>
        {accounts.length === 0 ? (
          <EmptyState
            title={t('No accounts yet')}
            message={t('Add the account that you spend from, with today’s balance.')}
            action={{ label: t('Add Account'), onPress: () => router.navigate('/edit-account') }}
          />
        ) : (
          <AllAccountsCard total={calculateAccountsTotal(accounts)} />
        )}
        <BankSyncCard />
        <PendingImportsCard />
        {sections.map((section) => (
          <AccountSectionView key={section.id} section={section} />
        ))}
        {closedAccounts.length > 0 && (
          <AccountCard
            accounts={closedAccounts}
            header={{
              title: t('Closed ({{accountCount}})', { accountCount: closedAccounts.length }),
              isExpanded: areClosedAccountsShown,
              onToggle: () => setAreClosedAccountsShown(!areClosedAccountsShown),
            }}
          />
        )}
      </ScrollScreen>
      {accounts.length > closedAccounts.length && <AddTransactionButton />}
    </>
  );
}

function AllAccountsCard({ total }: { total: Amount }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { isSelected, onPress } = useDetailLink('/accounts/all');
  return (
    <Section>
      <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
        <View style={styles.content}>
          <Text variant="secondary" color="textSecondary">
            {t('All Accounts')}
          </Text>
          <AmountText amount={total} variant="display" showSymbol />
        </View>
        <Icon source={ICONS.chevronForward} size={16} />
      </Touchable>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  selectedRow: { backgroundColor: colors.accentFill },
  content: { flex: 1 },
}));
