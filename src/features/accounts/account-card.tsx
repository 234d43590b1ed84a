import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Account } from '../../core/domain/accounts/list-accounts';
import type { Amount } from '../../core/foundation/money/amount';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { AccountRow } from './account-row';

interface CardHeaderProps {
  title: string;
  subtotal?: Amount;
  isExpanded: boolean;
  onToggle: () => void;
}

/** A card of accounts. With a header, it can be collapsed. */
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
