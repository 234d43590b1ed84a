import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { TagListScreen } from '../../features/tags/tag-list-screen';
import { useTranslator } from '../../ui/use-translator';

export default function TagsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Tags') }} />
      <TagListScreen />
    </>
  );
}
