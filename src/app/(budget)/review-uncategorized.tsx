import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewUncategorizedScreen } from '../../features/review-uncategorized/review-uncategorized-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ReviewUncategorizedRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Uncategorized') }} />
      <ReviewUncategorizedScreen />
    </>
  );
}
