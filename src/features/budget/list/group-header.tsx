import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { GroupView } from '../../../core/domain/budget/get-budget-view';
import { COLLAPSED_GROUP_IDS, VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import { getPrimaryAmount, listOptionalAmounts, type LabeledAmount } from '../shared/labeled-amounts';
import { useIdFlag } from '../shared/use-id-flag';
import { PILL_PADDING } from './balance-pill';

interface GroupHeaderProps {
  group: GroupView;
  /** Null in the Clean view. */
  columnWidth: number | null;
  onOpenMenu: (groupId: string) => void;
  onToggle?: () => void;
}

export const GroupHeader = memo(function GroupHeader({
  group,
  columnWidth,
  onOpenMenu,
  onToggle,
}: GroupHeaderProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const [viewOptions] = useSetting(VIEW_OPTIONS);
  const [isCollapsed, toggleCollapsed] = useIdFlag(COLLAPSED_GROUP_IDS, group.id);
  const primaryAmount = getPrimaryAmount(t, group);

  function toggleGroup(): void {
    toggleCollapsed();
    onToggle?.();
  }

  return (
    <View style={styles.backdrop}>
      <Touchable
        aria-label={describeGroup(t, group, describeAmount(primaryAmount.amount))}
        aria-expanded={!isCollapsed}
        accessibilityActions={[{ name: 'longpress', label: t('Group Actions') }]}
        onAccessibilityAction={() => onOpenMenu(group.id)}
        onPress={toggleGroup}
        onLongPress={() => onOpenMenu(group.id)}
        style={[
          styles.header,
          columnWidth === null ? styles.cleanHeader : styles.compactHeader,
          isLargeText && styles.stackedHeader,
        ]}
      >
        <View style={styles.title}>
          <Icon source={isCollapsed ? ICONS.chevronForward : ICONS.chevronDown} size={14} />
          <Text
            variant={columnWidth === null ? 'headline' : 'secondary'}
            numberOfLines={columnWidth === null ? 1 : 2}
            style={styles.name}
          >
            {group.name}
          </Text>
          {group.isHidden && <Icon source={ICONS.hidden} size={14} />}
        </View>
        {columnWidth === null ? (
          <AmountText
            amount={primaryAmount.amount}
            variant="secondary"
            color="textSecondary"
            showSymbol
            style={styles.amount}
          />
        ) : (
          <>
            {listOptionalAmounts(t, { ...group, spent: group.displayedSpent }, viewOptions).map((total, index) => (
              <ColumnTotal key={index} {...total} width={columnWidth} />
            ))}
            <ColumnTotal {...primaryAmount} width={columnWidth + PILL_PADDING} />
          </>
        )}
      </Touchable>
    </View>
  );
});

function describeGroup(t: Translator, { name, isIncome, isBudgetable }: GroupView, amount: string): string {
  if (!isBudgetable) {
    return t('Group {{name}}, {{amount}} received', { name, amount });
  }
  return isIncome
    ? t('Group {{name}}, {{amount}} expected', { name, amount })
    : t('Group {{name}}, {{amount}} available', { name, amount });
}

function ColumnTotal({ label, amount, width }: LabeledAmount & { width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.column, { minWidth: width }]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <AmountText amount={amount} variant="caption" style={styles.amount} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The pressed state fades the touchable only, so the pinned header stays opaque.
  backdrop: { backgroundColor: colors.background },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  cleanHeader: { paddingStart: SPACING.lg, paddingEnd: SPACING.xxl + PILL_PADDING },
  compactHeader: { paddingStart: SPACING.sm, paddingEnd: SPACING.sm + PILL_PADDING },
  stackedHeader: { flexDirection: 'column', alignItems: 'stretch' },
  title: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1, fontWeight: '600' },
  column: { alignItems: 'flex-end' },
  amount: { fontWeight: '600' },
}));
