import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findCategory } from '../../../core/domain/categories/list-category-groups';
import { TemplateEditorScreen } from '../../../features/templates/template-editor-screen';
import { useBudgetMonth } from '../../../hooks/domain/use-budget-month';
import { useTranslator } from '../../../ui/use-translator';

export default function EditTemplateRoute(): ReactElement {
  const t = useTranslator();
  const categoryId = useLocalSearchParams().categoryId?.toString() ?? '';
  const category = findCategory(useBudgetMonth().groups, categoryId);
  return (
    <>
      <Stack.Screen options={{ title: category?.name ?? t('Template') }} />
      <TemplateEditorScreen key={categoryId} categoryId={categoryId} />
    </>
  );
}
