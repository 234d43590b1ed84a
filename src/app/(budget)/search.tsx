import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchScreen } from '../../features/register/search-screen';
import { useTranslator } from '../../ui/use-translator';

export default function SearchRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Search') }} />
      <SearchScreen />
    </>
  );
}
