import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CalculatorScreen } from '../../features/calculators/calculator-screen';

export default function SavingsGrowthRoute(): ReactElement {
  const accountId = useLocalSearchParams().accountId?.toString() ?? null;
  return <CalculatorScreen key={accountId} kind="savings" initialAccountId={accountId} />;
}
