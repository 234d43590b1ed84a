import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeTemplate } from '../../../components/categories/describe-template';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { countMonthsBetween, type Month } from '../../../core/foundation/dates/month';
import { getStoredTemplates } from '../../../core/planning/templates/stored-templates';
import { getNextDueMonth, listExpiredTargets } from '../../../core/planning/templates/target-templates';
import { filterTemplates, fromMajorUnits, type Template } from '../../../core/planning/templates/template';
import { MAX_TEMPLATE_COUNT } from '../../../core/planning/templates/validate-templates';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useBudgetMonth } from '../../../hooks/domain/use-budget-month';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { BUDGET_ICONS } from '../shared/budget-icons';
import { StatusCaption, useGoalStatus } from '../shared/category-status';

/** The templates of `category` in words, with what `month` still needs. It opens the template editor. */
export function CategoryTarget({ month, category }: { month: Month; category: CategoryView }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const targetTexts = useTargetTexts(month, category);
  const goalStatus = useGoalStatus(category);
  const openEditor = (): void => router.navigate({ pathname: '/edit-template', params: { categoryId: category.id } });

  if (targetTexts.length === 0) {
    return <ListRow title={t('Add Template')} titleColor="accent" icon={BUDGET_ICONS.target} onPress={openEditor} />;
  }
  return (
    <Touchable
      aria-label={[...targetTexts, goalStatus?.text, t('Edit')].filter(Boolean).join(', ')}
      onPress={openEditor}
      style={styles.row}
    >
      <Icon source={BUDGET_ICONS.target} color="accent" />
      <View style={styles.texts}>
        {targetTexts.map((text, index) => (
          <Text key={index}>{text}</Text>
        ))}
        {goalStatus && <StatusCaption status={goalStatus} />}
      </View>
      <Text color="accent">{t('Edit')}</Text>
    </Touchable>
  );
}

/** Returns one text for each template of `category`. One that saves up to an amount is compared with the balance. */
function useTargetTexts(month: Month, category: CategoryView): string[] {
  const t = useTranslator();
  const formatter = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const categories = useBudgetMonth(month).groups.flatMap((group) => group.categories);
  const templates = useBudgetQuery(getStoredTemplates, category.id).items.map((item) => item.template);
  // Several targets share the balance, so it would overstate the progress of each.
  const hasOneActiveTarget =
    filterTemplates(templates, 'by').length === 1 && listExpiredTargets(templates, month).length === 0;

  function describeTarget(template: Template): string {
    const amount = formatter.formatAmount(category.balance);
    if (template.type === 'goal') {
      return t('{{amount}} of {{total}}', { amount, total: formatter.formatAmount(fromMajorUnits(template.amount)) });
    }
    if (template.type === 'by' && hasOneActiveTarget) {
      const dueMonth = getNextDueMonth(template, month);
      return t('{{amount}} of {{total}} by {{month}}', {
        amount,
        total: formatter.formatAmount(fromMajorUnits(template.amount)),
        month: formatMonth(t, dueMonth, countMonthsBetween(month, dueMonth) < 12 ? 'month' : 'monthYear'),
      });
    }
    return describeTemplate(t, template, formatter, dateFormat, categories);
  }

  return templates.slice(0, MAX_TEMPLATE_COUNT).map(describeTarget);
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
}));
