import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { MonthSummary } from './month-summary';
import { useBudgetView } from './use-budget-view';

export function MonthSummaryScreen({ month }: { month?: string }): ReactElement {
  const view = useBudgetView(month);
  return (
    <>
      <Stack.Screen options={{ title: formatMonth(view.month) }} />
      <MonthSummary view={view} />
    </>
  );
}
