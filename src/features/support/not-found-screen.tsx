import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <>
      <Stack.Screen options={{ title: 'Not Found' }} />
      <EmptyState
        title="This link doesn’t open anything"
        message="It may be mistyped, or made for another version of the app."
        action={{ label: 'Continue', onPress: () => (router.canGoBack() ? router.back() : router.replace('/')) }}
      />
    </>
  );
}
