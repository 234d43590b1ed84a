import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { toActivity } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import type { Month } from '../../../core/foundation/dates/month';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Chip } from '../../../ui/controls/chip';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { HeadlineAmount } from '../shared/amount-views';
import { CategoryProgressBar, useBillStatus } from '../shared/category-status';
import { getActivityAmount, getPrimaryAmount } from '../shared/labeled-amounts';
import { useLaterAmount } from '../shared/use-spent-differences';
import { CategoryTarget } from './category-target';

/** The top card of a category's detail: its balance, the terms of that balance, and the main actions. */
export function CategoryBalance({ month, category }: { month: Month; category: CategoryView }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { formatAmount } = useMoneyFormatter();
  const billStatus = useBillStatus(category);
  const { id: categoryId, carried, budgeted, isIncome, isBudgetable } = category;
  const laterActivity = toActivity(useLaterAmount(month, [category]), isIncome);
  const terms = [
    { label: t('Carried Over'), amount: carried },
    { label: t('Budgeted'), amount: budgeted },
    getActivityAmount(t, category),
  ];

  return (
    <Section>
      <View style={styles.card}>
        <HeadlineAmount label={describeBalance(t, category, month)} amount={getPrimaryAmount(t, category).amount} />
        <CategoryProgressBar category={category} />
        {isBudgetable && (
          <View style={styles.terms}>
            {terms.map(({ label, amount }, index) => (
              <View key={index} accessible style={styles.term}>
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
                <AmountText amount={amount} variant="headline" />
              </View>
            ))}
          </View>
        )}
        {laterActivity !== 0 && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t('includes {{amount}} dated later', { amount: formatAmount(laterActivity) })}
          </Text>
        )}
      </View>
      {category.isOwed && <ListRow title={t('Who Owes You?')} onPress={() => router.navigate('/owed-to-me')} />}
      {isBudgetable && <CategoryTarget month={month} category={category} />}
      {billStatus && <ListRow title={billStatus.text} titleColor={billStatus.color} icon={ICONS.schedule} />}
      <View style={styles.actions}>
        {!isIncome && (
          <Chip
            label={t('Move Money')}
            icon={ICONS.transfer}
            onPress={() => router.navigate({ pathname: '/move-money', params: { month, categoryId } })}
          />
        )}
        <Chip
          label={t('Add Transaction')}
          icon={ICONS.add}
          onPress={() => router.navigate({ pathname: '/add-transaction', params: { categoryId } })}
        />
      </View>
    </Section>
  );
}

function describeBalance(t: Translator, { isBudgetable, isIncome }: CategoryView, month: Month): string {
  const values = { month: formatMonth(t, month) };
  if (!isBudgetable) {
    return t('Received in {{month}}', values);
  }
  return isIncome ? t('Expected in {{month}}', values) : t('Available in {{month}}', values);
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  term: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  note: { marginTop: -SPACING.md, alignSelf: 'flex-end' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
  },
}));
