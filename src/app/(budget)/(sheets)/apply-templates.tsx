import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplyTemplatesScreen } from '../../../features/templates/apply-templates-screen';
import { FundMonthScreen } from '../../../features/templates/fund-month-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function ApplyTemplatesRoute(): ReactElement {
  const t = useTranslator();
  const parameters = useLocalSearchParams();
  const month = parameters.month?.toString();
  const categoryId = parameters.categoryId?.toString();

  if (categoryId === undefined) {
    return <FundMonthScreen month={month} initialMethod="templates" />;
  }
  return (
    <>
      <Stack.Screen options={{ title: t('Apply Template') }} />
      <ApplyTemplatesScreen month={month} categoryId={categoryId} />
    </>
  );
}
