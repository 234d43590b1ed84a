import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CreditCardScreen } from '../../features/credit-cards/credit-card-screen';
import { useTranslator } from '../../ui/use-translator';

export default function CreditCardRoute(): ReactElement {
  const t = useTranslator();
  const accountId = String(useLocalSearchParams().accountId);
  return (
    <>
      <Stack.Screen options={{ title: t('Credit Card') }} />
      <CreditCardScreen key={accountId} accountId={accountId} />
    </>
  );
}
