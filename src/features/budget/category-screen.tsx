import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/menu-button';
import { getCategoryMonthNoteId } from '../../core/budget/budget-notes';
import type { BudgetView, CategoryView } from '../../core/budget/get-budget-view';
import { findCategory } from '../../core/budget/list-category-groups';
import { formatMonth } from '../../core/dates/format-date';
import { getNote } from '../../core/preferences/notes';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import type { BudgetPrompt } from './budget-prompt';
import { BudgetPromptSheet } from './budget-prompt-sheet';
import { CategoryBalance } from './category-balance';
import { CategoryTransactions } from './category-transactions';
import { NoteRow } from './note-row';
import { RecentMonths } from './recent-months';
import { useBudgetView } from './use-budget-view';
import { useCategoryMenu } from './use-category-menu';

const NOTE_LINE_COUNT = 6;

export function CategoryScreen({ categoryId, month }: { categoryId?: string; month?: string }): ReactElement {
  const router = useRouter();
  const view = useBudgetView(month);
  const category = findCategory(view.groups, categoryId);
  if (category !== null) {
    return <CategoryDetails view={view} category={category} />;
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

function CategoryDetails({ view, category }: { view: BudgetView; category: CategoryView }): ReactElement {
  const [prompt, setPrompt] = useState<BudgetPrompt | null>(null);
  const menuSections = useCategoryMenu(view, category, setPrompt);
  const { month } = view;
  const { id, name } = category;
  const monthName = formatMonth(month, 'MMMM');
  const monthNoteId = getCategoryMonthNoteId(id, month);
  const generalNote = useBudgetQuery(getNote, id);
  const monthNote = useBudgetQuery(getNote, monthNoteId);

  return (
    <>
      <Stack.Screen
        options={{ title: name, headerRight: () => <MenuButton label="Category actions" sections={menuSections} /> }}
      />
      <ScrollScreen>
        <CategoryBalance month={month} category={category} />
        <CategoryTransactions month={month} category={category} />
        <Section title="Notes">
          <NoteRow
            label="General Note"
            note={generalNote}
            lineCount={NOTE_LINE_COUNT}
            onPress={() => setPrompt({ type: 'editNote', title: name, noteId: id })}
          />
          <NoteRow
            label={`Note for ${monthName}`}
            note={monthNote}
            lineCount={NOTE_LINE_COUNT}
            onPress={() => setPrompt({ type: 'editNote', title: `${name} in ${monthName}`, noteId: monthNoteId })}
          />
        </Section>
        <RecentMonths month={month} category={category} />
      </ScrollScreen>
      {prompt && <BudgetPromptSheet prompt={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
}
