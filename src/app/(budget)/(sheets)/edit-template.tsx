import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findCategory } from '../../../core/domain/categories/list-category-groups';
import { TemplateEditorScreen } from '../../../features/templates/template-editor-screen';
import { useBudgetMonth } from '../../../hooks/domain/use-budget-month';

export default function EditTemplateRoute(): ReactElement {
  const categoryId = useLocalSearchParams().categoryId?.toString() ?? '';
  const category = findCategory(useBudgetMonth().groups, categoryId);
  return (
    <>
      <Stack.Screen options={{ title: category?.name ?? 'Template' }} />
      <TemplateEditorScreen key={categoryId} categoryId={categoryId} />
    </>
  );
}
