import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PasteMessageScreen } from '../../../features/imports/paste-message-screen';

export default function PasteMessageRoute(): ReactElement {
  const text = useLocalSearchParams().text?.toString() ?? '';
  return (
    <>
      <Stack.Screen options={{ title: 'Bank Message' }} />
      <PasteMessageScreen key={text} initialText={text} />
    </>
  );
}
