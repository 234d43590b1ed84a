import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountProjectionRow } from '../../components/accounts/account-projection-row';
import { AmountText } from '../../components/amounts/amount-text';
import { LabelledAmount } from '../../components/amounts/labelled-amount';
import { calculateAccountsTotal, listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import { isCreditCard } from '../../core/planning/credit-cards/card-details';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Chip } from '../../ui/controls/chip';
import { createStyles } from '../../ui/theme/create-styles';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { CardStatementLink } from './card-statement-link';
import { UpcomingSection } from './upcoming-section';

/** `account` is undefined for All Accounts. */
export function RegisterHeader({ account }: { account: Account | undefined }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const accounts = useBudgetQuery(listAccounts);
  const isCard = useBudgetQuery(isCreditCard, account);
  return (
    <>
      <View style={styles.header}>
        <AmountText amount={account?.balance ?? calculateAccountsTotal(accounts)} variant="display" showSymbol />
        {account && (
          <View style={styles.details}>
            <LabelledAmount label="Cleared" amount={account.clearedBalance} />
            <LabelledAmount label="Uncleared" amount={account.balance - account.clearedBalance} />
            <View style={styles.action}>
              <Chip
                label="Reconcile"
                onPress={() => router.navigate({ pathname: '/reconcile', params: { accountId: account.id } })}
              />
            </View>
          </View>
        )}
        {account && isCard && <CardStatementLink accountId={account.id} />}
        {account && (
          <Section>
            <AccountProjectionRow accountId={account.id} />
          </Section>
        )}
      </View>
      <UpcomingSection accountId={account?.id ?? null} />
    </>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  action: { flexGrow: 1, alignItems: 'flex-end' },
}));
