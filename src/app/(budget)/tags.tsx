import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { TagListScreen } from '../../features/tags/tag-list-screen';

export default function TagsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Tags' }} />
      <TagListScreen />
    </>
  );
}
