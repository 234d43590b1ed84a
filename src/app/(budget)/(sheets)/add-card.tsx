import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isCardTypeId } from '../../../core/reports/dashboards/card-types';
import { AddCardScreen } from '../../../features/reports/dashboard/card-editor-screen';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { useTranslator } from '../../../ui/use-translator';

export default function AddCardRoute(): ReactElement {
  const t = useTranslator();
  const { pageId, typeId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Add Card') }} />
      {typeof pageId === 'string' && isCardTypeId(typeId) ? (
        <AddCardScreen key={typeId} pageId={pageId} typeId={typeId} />
      ) : (
        <EmptyState title={t('This link isn’t valid')} />
      )}
    </>
  );
}
