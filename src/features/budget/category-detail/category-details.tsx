import type { ReactElement } from 'react';
import { ItemHistoryRow } from '../../../components/history/item-history-row';
import { getNoteId, type NoteSubject } from '../../../core/domain/budget/budget-notes';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { getNote } from '../../../core/domain/preferences/notes';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import type { Month } from '../../../core/foundation/dates/month';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';
import type { BudgetPrompt } from '../editing/budget-prompt-sheet';
import { NoteRow } from '../shared/note-row';
import { CategoryBalance } from './category-balance';
import { CategoryTransactions } from './category-transactions';
import { RecentMonths } from './recent-months';

const NOTE_LINE_COUNT = 6;

interface CategoryDetailsProps {
  month: Month;
  category: CategoryView;
  onPrompt: (prompt: BudgetPrompt) => void;
}

export function CategoryDetails({ month, category, onPrompt }: CategoryDetailsProps): ReactElement {
  const t = useTranslator();
  return (
    <ScrollScreen>
      <CategoryBalance month={month} category={category} />
      <CategoryTransactions month={month} category={category} />
      <ItemHistoryRow scope={{ type: 'budgetedAmount', categoryId: category.id, month }} />
      <Section title={t('Notes')}>
        <CategoryNoteRow label={t('General Note')} subject={{ type: 'category', category }} onPrompt={onPrompt} />
        <CategoryNoteRow
          label={t('Note for {{month}}', { month: formatMonth(t, month, 'month') })}
          subject={{ type: 'categoryMonth', category, month }}
          onPrompt={onPrompt}
        />
      </Section>
      <RecentMonths month={month} category={category} />
    </ScrollScreen>
  );
}

interface CategoryNoteRowProps {
  label: string;
  subject: NoteSubject;
  onPrompt: (prompt: BudgetPrompt) => void;
}

function CategoryNoteRow({ label, subject, onPrompt }: CategoryNoteRowProps): ReactElement {
  const note = useBudgetQuery(getNote, getNoteId(subject));
  return (
    <NoteRow
      label={label}
      note={note}
      lineCount={NOTE_LINE_COUNT}
      onPress={() => onPrompt({ type: 'editNote', subject })}
    />
  );
}
