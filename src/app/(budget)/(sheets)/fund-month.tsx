import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FundMonthScreen } from '../../../features/templates/fund-month-screen';

export default function FundMonthRoute(): ReactElement {
  const { month, method } = useLocalSearchParams();
  return <FundMonthScreen month={month?.toString()} initialMethod={method?.toString()} />;
}
