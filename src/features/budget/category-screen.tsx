import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { EmptyState } from '../../ui/feedback/empty-state';
import type { BudgetPrompt } from './budget-prompt';
import { BudgetPromptSheet } from './budget-prompt-sheet';
import { CategoryDetails } from './category-details';
import { useBudgetView } from './use-budget-view';
import { useCategoryMenu } from './use-category-menu';

export function CategoryScreen({ categoryId, month }: { categoryId?: string; month?: string }): ReactElement {
  const router = useRouter();
  const view = useBudgetView(month);
  const category = findCategory(view.groups, categoryId);
  if (category !== null) {
    return <ExistingCategoryScreen view={view} category={category} />;
  }
  return (
    <>
      <Stack.Screen options={{ title: 'Category', headerRight: undefined }} />
      <EmptyState
        title="This category was deleted"
        action={{ label: 'Back to Budget', onPress: () => router.dismissTo('/budget') }}
      />
    </>
  );
}

function ExistingCategoryScreen({ view, category }: { view: BudgetView; category: CategoryView }): ReactElement {
  const [prompt, setPrompt] = useState<BudgetPrompt | null>(null);
  const menuSections = useCategoryMenu(view, category, setPrompt);
  return (
    <>
      <Stack.Screen
        options={{
          title: category.name,
          headerRight: () => <MenuButton label="Category actions" sections={menuSections} />,
        }}
      />
      <CategoryDetails month={view.month} category={category} onPrompt={setPrompt} />
      {prompt && <BudgetPromptSheet prompt={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
}
