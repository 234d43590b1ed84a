import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplyTemplatesScreen } from '../../../features/templates/apply-templates-screen';

export default function ApplyTemplatesRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  const categoryId = parameters.categoryId?.toString();

  return (
    <>
      <Stack.Screen options={{ title: categoryId === undefined ? 'Apply Templates' : 'Apply Template' }} />
      <ApplyTemplatesScreen month={parameters.month?.toString()} categoryId={categoryId} />
    </>
  );
}
