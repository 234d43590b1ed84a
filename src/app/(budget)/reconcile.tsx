import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReconcileScreen } from '../../features/register/reconcile-screen';

export default function ReconcileRoute(): ReactElement {
  const { accountId, balance = '' } = useLocalSearchParams<{ accountId?: string; balance?: string }>();
  const statementBalance = /^-?\d{1,15}$/.test(balance) ? Number(balance) : undefined;
  return <ReconcileScreen accountId={accountId} statementBalance={statementBalance} />;
}
