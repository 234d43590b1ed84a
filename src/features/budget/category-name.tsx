import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text, type TextProps } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { BUDGET_ICONS } from './budget-icons';

export function listCategoryMarks(category: CategoryView): { label: string; icon: IconSource }[] {
  return [
    category.hasCarryover && { label: 'Rolls over', icon: BUDGET_ICONS.rollover },
    category.isExcludedFromSpent && { label: 'Excluded from Spent', icon: BUDGET_ICONS.excluded },
    category.isHidden && { label: 'Hidden', icon: ICONS.hidden },
  ].filter((mark) => mark !== false);
}

/** The name, followed by an icon for each option that is on. */
export function CategoryName({
  category,
  variant,
}: {
  category: CategoryView;
  variant: TextProps['variant'];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        color={category.isHidden ? 'textSecondary' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {category.name}
      </Text>
      {listCategoryMarks(category).map(({ label, icon }) => (
        <Icon key={label} source={icon} size={14} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  line: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
}));
