import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FundingListScreen } from '../../features/funding/funding-list-screen';

export default function FundingRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Funding Automation' }} />
      <FundingListScreen />
    </>
  );
}
