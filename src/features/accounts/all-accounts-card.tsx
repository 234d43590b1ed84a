import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import type { Amount } from '../../core/money/amount';
import { createStyles } from '../../ui/create-styles';
import { Icon } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDetailLink } from '../../ui/use-detail-link';

export function AllAccountsCard({ total }: { total: Amount }): ReactElement {
  const styles = useStyles();
  const { isSelected, onPress } = useDetailLink('/accounts/all');
  return (
    <Section>
      <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
        <View style={styles.content}>
          <Text variant="secondary" color="textSecondary">
            All Accounts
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
