import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthNoteId } from '../../core/budget/budget-notes';
import type { BudgetView } from '../../core/budget/get-budget-view';
import { listOverspentCategories } from '../../core/budget/move-endpoints';
import { VIEW_OPTIONS } from '../../core/budget/view-settings';
import { getNote } from '../../core/preferences/notes';
import { countUncategorizedTransactions } from '../../core/transactions/uncategorized-transactions';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { useSetting } from '../../hooks/use-setting';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { AlertRow } from './alert-row';
import { createMonthNotePrompt, type BudgetPrompt } from './budget-prompt';
import { BudgetSummary } from './budget-summary';
import { NoteRow } from './note-row';

interface BudgetOverviewProps {
  view: BudgetView;
  onPrompt: (prompt: BudgetPrompt) => void;
}

/** The card above the categories. The alerts remain when the Overview option is off. */
export function BudgetOverview({ view, onPrompt }: BudgetOverviewProps): ReactElement {
  const router = useRouter();
  const [{ showsOverview }] = useSetting(VIEW_OPTIONS);
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { month } = view;
  const note = useBudgetQuery(getNote, getMonthNoteId(month));
  const uncategorizedCount = useBudgetQuery(countUncategorizedTransactions);
  const overspentCount = listOverspentCategories(view).length;
  const toBudget = view.envelope?.toBudget ?? 0;

  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
      <Section>
        {showsOverview && <BudgetSummary view={view} />}
        {!isHidden && toBudget < 0 && (
          <AlertRow
            tone="negative"
            message={`Overbudgeted by ${formatAmount(-toBudget)}`}
            actionLabel="Cover"
            onPress={() => router.push({ pathname: '/cover-overbudgeted', params: { month } })}
          />
        )}
        {!isHidden && overspentCount > 0 && (
          <AlertRow
            tone="negative"
            message={`${overspentCount} overspent`}
            actionLabel="Cover"
            onPress={() => router.push({ pathname: '/cover-overspending', params: { month } })}
          />
        )}
        {uncategorizedCount > 0 && (
          <AlertRow
            tone="warning"
            message={`${uncategorizedCount} uncategorized`}
            actionLabel="Review"
            onPress={() => router.push('/review-uncategorized')}
          />
        )}
        {showsOverview && note.trim() !== '' && (
          <NoteRow
            label="Month note"
            note={note}
            lineCount={1}
            onPress={() => onPrompt(createMonthNotePrompt(month))}
          />
        )}
      </Section>
    </View>
  );
}
