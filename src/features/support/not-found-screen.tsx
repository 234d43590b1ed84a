import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';

export function NotFoundScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <>
      <Stack.Screen options={{ title: t('Not Found') }} />
      <EmptyState
        title={t('This link doesn’t open anything')}
        message={t('It may be mistyped, or made for another version of the app.')}
        action={{ label: t('Continue'), onPress: () => (router.canGoBack() ? router.back() : router.replace('/')) }}
      />
    </>
  );
}
