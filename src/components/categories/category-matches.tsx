import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { searchCategories, type CategoryMatch } from '../../core/domain/budget/search-categories';
import { getMonth } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { ListRow } from '../../ui/lists/list-row';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';

/** More rows would push every matching transaction under the keyboard. */
const MAX_ROW_COUNT = 4;

/** The categories that match `searchText`, with this month's balances. Renders nothing without a match. */
export function CategoryMatches({ searchText }: { searchText: string }): ReactElement | null {
  const t = useTranslator();
  const matches = useBudgetQuery(searchCategories, searchText, getMonth(useToday()));
  if (matches.length === 0) {
    return null;
  }
  const title =
    matches.length > MAX_ROW_COUNT
      ? t('Categories ({{shownCount}} of {{totalCount}})', { shownCount: MAX_ROW_COUNT, totalCount: matches.length })
      : t('Categories');
  return (
    <View style={{ paddingBottom: SPACING.md }}>
      <ListHeading title={title} />
      {matches.slice(0, MAX_ROW_COUNT).map((match, index) => (
        <View key={match.id}>
          {index > 0 && <Separator />}
          <CategoryMatchRow match={match} />
        </View>
      ))}
    </View>
  );
}

function CategoryMatchRow({ match }: { match: CategoryMatch }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { id, name, groupName, isIncome, amount } = match;
  const values = { name, groupName, amount: useMoneyFormatter().describeAmount(amount) };
  return (
    <ListRow
      title={name}
      subtitle={groupName}
      icon={ICONS.envelope}
      value={<AmountText amount={amount} color={amount < 0 ? 'negative' : 'positive'} />}
      aria-label={
        isIncome
          ? t('{{name}} in {{groupName}}, {{amount}} received', values)
          : t('{{name}} in {{groupName}}, {{amount}} available', values)
      }
      onPress={() => router.navigate({ pathname: '/category', params: { categoryId: id } })}
    />
  );
}
