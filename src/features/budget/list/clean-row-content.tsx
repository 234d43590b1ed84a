import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isUnderfunded } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Touchable, type TouchableProps } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import { CategoryProgressBar, StatusCaption, useBillStatus, useGoalStatus } from '../shared/category-status';
import { BalancePill } from './balance-pill';
import { CategoryName } from './category-name';
import { formatCategoryCaption } from './describe-category';

interface CleanRowContentProps {
  category: CategoryView;
  pillProps: TouchableProps;
}

export function CleanRowContent({ category, pillProps }: CleanRowContentProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [viewOptions] = useSetting(VIEW_OPTIONS);
  const caption = formatCategoryCaption(t, category, viewOptions, useMoneyFormatter());
  const goalStatus = useGoalStatus(category);
  const billStatus = useBillStatus(category);
  // A due bill replaces a goal that needs no action, so that the captions fit on one line.
  const showsGoal = billStatus === null || isUnderfunded(category);
  return (
    <View style={styles.content}>
      <View style={isLargeText ? styles.stackedTitle : styles.title}>
        <CategoryName category={category} variant="body" />
        <Touchable {...pillProps} style={styles.pillTarget}>
          <BalancePill category={category} />
        </Touchable>
      </View>
      <CategoryProgressBar category={category} />
      {(caption ?? billStatus ?? goalStatus) !== null && (
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
          {billStatus && <StatusCaption status={billStatus} />}
          {goalStatus && showsGoal && <StatusCaption status={goalStatus} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  content: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { zIndex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  stackedTitle: { zIndex: 1, alignItems: 'flex-start' },
  // The margins cancel the padding, which makes the target 48 high without making the row taller.
  pillTarget: { padding: SPACING.lg, margin: -SPACING.lg, paddingTop: SPACING.sm, marginTop: -SPACING.sm },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  caption: { flexGrow: 1, fontVariant: ['tabular-nums'] },
}));
