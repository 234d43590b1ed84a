import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchScreen } from '../../features/register/search-screen';

export default function SearchRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Search' }} />
      <SearchScreen />
    </>
  );
}
