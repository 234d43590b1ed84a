import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import type { GroupMonth } from '../../core/budget/get-budget-month';
import { createStyles } from '../../ui/create-styles';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';

export function GroupHeader({ group }: { group: GroupMonth }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="headline" numberOfLines={1} style={styles.name}>
        {group.name}
      </Text>
      <AmountText amount={group.isIncome ? group.spent : group.balance} variant="headline" showSymbol />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  name: { flex: 1 },
}));
