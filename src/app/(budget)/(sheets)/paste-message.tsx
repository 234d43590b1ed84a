import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PasteMessageScreen } from '../../../features/imports/paste-message-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function PasteMessageRoute(): ReactElement {
  const t = useTranslator();
  const text = useLocalSearchParams().text?.toString() ?? '';
  return (
    <>
      <Stack.Screen options={{ title: t('Bank Message') }} />
      <PasteMessageScreen key={text} initialText={text} />
    </>
  );
}
