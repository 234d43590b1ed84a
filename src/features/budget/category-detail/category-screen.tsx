import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../../components/pickers/menu-button';
import type { BudgetView, CategoryView } from '../../../core/domain/budget/get-budget-view';
import { findCategory } from '../../../core/domain/categories/list-category-groups';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { useTranslator } from '../../../ui/use-translator';
import { BudgetPromptSheet, type BudgetPrompt } from '../editing/budget-prompt-sheet';
import { useCategoryMenu } from '../editing/use-category-menu';
import { useBudgetViewWithForecast } from '../shared/use-budget-view';
import { CategoryDetails } from './category-details';

export function CategoryScreen({ categoryId, month }: { categoryId?: string; month?: string }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { view } = useBudgetViewWithForecast(month);
  const category = findCategory(view.groups, categoryId);
  if (category !== null) {
    return <ExistingCategoryScreen view={view} category={category} />;
  }
  return (
    <>
      <Stack.Screen options={{ title: t('Category'), headerRight: undefined }} />
      <EmptyState
        title={t('This category was deleted')}
        action={{ label: t('Back to Budget'), onPress: () => router.dismissTo('/budget') }}
      />
    </>
  );
}

function ExistingCategoryScreen({ view, category }: { view: BudgetView; category: CategoryView }): ReactElement {
  const t = useTranslator();
  const [prompt, setPrompt] = useState<BudgetPrompt | null>(null);
  const menuSections = useCategoryMenu(view, category, setPrompt);
  return (
    <>
      <Stack.Screen
        options={{
          title: category.name,
          headerRight: () => <MenuButton label={t('Category actions')} sections={menuSections} />,
        }}
      />
      <CategoryDetails month={view.month} category={category} onPrompt={setPrompt} />
      {prompt && <BudgetPromptSheet prompt={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
}
