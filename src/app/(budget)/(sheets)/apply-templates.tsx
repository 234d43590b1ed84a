import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplyTemplatesScreen } from '../../../features/templates/apply-templates-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function ApplyTemplatesRoute(): ReactElement {
  const t = useTranslator();
  const parameters = useLocalSearchParams();
  const categoryId = parameters.categoryId?.toString();

  return (
    <>
      <Stack.Screen options={{ title: categoryId === undefined ? t('Apply Templates') : t('Apply Template') }} />
      <ApplyTemplatesScreen month={parameters.month?.toString()} categoryId={categoryId} />
    </>
  );
}
