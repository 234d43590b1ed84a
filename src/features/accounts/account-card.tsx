import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFutureAmountNote } from '../../components/accounts/use-future-amount-note';
import { AmountText } from '../../components/amounts/amount-text';
import type { AccountKind } from '../../core/domain/accounts/account-kind';
import type { Account } from '../../core/domain/accounts/list-accounts';
import type { Amount } from '../../core/foundation/money/amount';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';

export const ACCOUNT_KIND_ICONS: Record<AccountKind, IconSource> = {
  checking: ICONS.bank,
  savings: { ios: 'chart.line.uptrend.xyaxis', material: 'savings' },
  credit: ICONS.creditCard,
  cash: ICONS.cash,
  loan: { ios: 'percent', material: 'percent' },
};

interface CardHeaderProps {
  title: string;
  subtotal?: Amount;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Renders a card of accounts. With a header, it can be collapsed. */
export function AccountCard({
  accounts,
  header,
}: {
  accounts: Account[];
  header: CardHeaderProps | null;
}): ReactElement {
  const isExpanded = header?.isExpanded ?? true;
  return (
    <Section>
      {header && <CardHeader {...header} />}
      {isExpanded && accounts.map((account) => <AccountRow key={account.id} account={account} />)}
    </Section>
  );
}

function CardHeader({ title, subtotal, isExpanded, onToggle }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <Text variant="headline" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtotal !== undefined && <AmountText amount={subtotal} variant="headline" showSymbol />}
      </View>
      <Icon source={isExpanded ? { ios: 'chevron.up', material: 'expand_less' } : ICONS.chevronDown} size={16} />
    </Touchable>
  );
}

function AccountRow({ account }: { account: Account }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const link = useDetailLink(`/accounts/${encodeURIComponent(account.id)}`);
  const futureAmountNote = useFutureAmountNote([account]);
  const params = { accountId: account.id };
  const openEditor = (): void => router.navigate({ pathname: '/edit-account', params });
  return (
    <ListRow
      title={account.name}
      subtitle={futureAmountNote}
      titleColor={account.isClosed ? 'textSecondary' : undefined}
      icon={ACCOUNT_KIND_ICONS[account.kind]}
      value={<AmountText amount={account.balance} />}
      {...link}
      onLongPress={openEditor}
      accessibilityActions={[{ name: 'edit', label: t('Edit Account') }]}
      onAccessibilityAction={openEditor}
    />
  );
}

const useStyles = createStyles(() => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  content: { flex: 1, paddingVertical: SPACING.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  title: { flexShrink: 1 },
}));
