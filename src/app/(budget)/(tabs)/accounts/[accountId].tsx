import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RegisterScreen } from '../../../../features/register/register-screen';

export default function AccountRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <RegisterScreen key={accountId} accountId={accountId} />;
}
