import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CardMappingScreen } from '../../features/imports/card-mapping-screen';
import { useTranslator } from '../../ui/use-translator';

export default function CardMappingRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Card & Account Mapping') }} />
      <CardMappingScreen />
    </>
  );
}
