import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { PINNED_CATEGORY_IDS } from '../../../core/domain/budget/view-settings';
import { Icon, type IconSource } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text, type TextProps } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { BUDGET_ICONS } from '../shared/budget-icons';
import { useIdFlag } from '../shared/use-id-flag';

export function useCategoryIndicators(category: CategoryView): { label: string; icon: IconSource }[] {
  const t = useTranslator();
  const [isPinned] = useIdFlag(PINNED_CATEGORY_IDS, category.id);
  return [
    isPinned && { label: t('Pinned'), icon: BUDGET_ICONS.pin },
    category.hasCarryover && { label: t('Rolls over'), icon: BUDGET_ICONS.rollover },
    category.isExcludedFromSpent && { label: t('Excluded from Spent'), icon: BUDGET_ICONS.excluded },
    category.isHidden && { label: t('Hidden'), icon: ICONS.hidden },
  ].filter((indicator) => indicator !== false);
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
  const indicators = useCategoryIndicators(category);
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
      {indicators.map(({ icon }, index) => (
        <Icon key={index} source={icon} size={14} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  line: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
}));
