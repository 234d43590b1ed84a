import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CalculatorScreen } from '../../features/calculators/calculator-screen';

export default function LoanPayoffRoute(): ReactElement {
  const accountId = useLocalSearchParams().accountId?.toString() ?? null;
  return <CalculatorScreen key={accountId} kind="loan" initialAccountId={accountId} />;
}
