import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CardMappingScreen } from '../../features/imports/card-mapping-screen';

export default function CardMappingRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Card & Account Mapping' }} />
      <CardMappingScreen />
    </>
  );
}
