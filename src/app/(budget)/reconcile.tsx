import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReconcileScreen } from '../../features/register/reconcile-screen';

export default function ReconcileRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <ReconcileScreen accountId={accountId} />;
}
