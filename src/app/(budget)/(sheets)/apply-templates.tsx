import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getMonthRange, isMonthInRange } from '../../../core/budget/month-range';
import { getMonth } from '../../../core/dates/month';
import { ApplyTemplatesScreen } from '../../../features/templates/apply-templates-screen';
import { useBudgetQuery } from '../../../hooks/use-budget-query';
import { useToday } from '../../../hooks/use-today';

export default function ApplyTemplatesRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  const categoryId = parameters.categoryId?.toString();
  const currentMonth = getMonth(useToday());
  const monthRange = useBudgetQuery(getMonthRange, currentMonth);
  const requestedMonth = parameters.month?.toString() ?? '';
  const month = isMonthInRange(requestedMonth, monthRange) ? requestedMonth : currentMonth;
  return (
    <>
      <Stack.Screen options={{ title: categoryId === undefined ? 'Apply Templates' : 'Apply Template' }} />
      <ApplyTemplatesScreen month={month} categoryId={categoryId} />
    </>
  );
}
