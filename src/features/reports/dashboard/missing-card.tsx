import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { useTranslator } from '../../../ui/use-translator';

export function MissingCard(): ReactElement {
  const t = useTranslator();
  return <EmptyState title={t('Not found')} message={t('It was deleted, or belongs to another budget.')} />;
}
