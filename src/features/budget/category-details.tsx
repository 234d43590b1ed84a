import type { ReactElement } from 'react';
import { getCategoryMonthNoteId } from '../../core/domain/budget/budget-notes';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { getNote } from '../../core/domain/preferences/notes';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import type { BudgetPrompt } from './budget-prompt';
import { CategoryBalance } from './category-balance';
import { CategoryTransactions } from './category-transactions';
import { NoteRow } from './note-row';
import { RecentMonths } from './recent-months';

const NOTE_LINE_COUNT = 6;

interface CategoryDetailsProps {
  month: Month;
  category: CategoryView;
  onPrompt: (prompt: BudgetPrompt) => void;
}

export function CategoryDetails({ month, category, onPrompt }: CategoryDetailsProps): ReactElement {
  const { id, name } = category;
  const monthName = formatMonth(month, 'MMMM');
  const monthNoteId = getCategoryMonthNoteId(id, month);
  const generalNote = useBudgetQuery(getNote, id);
  const monthNote = useBudgetQuery(getNote, monthNoteId);

  return (
    <ScrollScreen>
      <CategoryBalance month={month} category={category} />
      <CategoryTransactions month={month} category={category} />
      <Section title="Notes">
        <NoteRow
          label="General Note"
          note={generalNote}
          lineCount={NOTE_LINE_COUNT}
          onPress={() => onPrompt({ type: 'editNote', title: name, noteId: id })}
        />
        <NoteRow
          label={`Note for ${monthName}`}
          note={monthNote}
          lineCount={NOTE_LINE_COUNT}
          onPress={() => onPrompt({ type: 'editNote', title: `${name} in ${monthName}`, noteId: monthNoteId })}
        />
      </Section>
      <RecentMonths month={month} category={category} />
    </ScrollScreen>
  );
}
