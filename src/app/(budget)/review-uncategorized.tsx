import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewUncategorizedScreen } from '../../features/review-uncategorized/review-uncategorized-screen';

export default function ReviewUncategorizedRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Uncategorized' }} />
      <ReviewUncategorizedScreen />
    </>
  );
}
