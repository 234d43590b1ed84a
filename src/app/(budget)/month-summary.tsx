import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MonthSummaryScreen } from '../../features/budget/month-summary/month-summary-screen';

export default function MonthSummaryRoute(): ReactElement {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return <MonthSummaryScreen month={month} />;
}
