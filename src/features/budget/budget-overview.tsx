import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthNoteId } from '../../core/domain/budget/budget-notes';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { listOverspentCategories } from '../../core/domain/budget/move-endpoints';
import { VIEW_OPTIONS } from '../../core/domain/budget/view-settings';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { countPendingImports } from '../../core/imports/pending-import-queries';
import { getNote } from '../../core/domain/preferences/notes';
import {
  countUncategorizedTransactions,
  formatUncategorizedCount,
} from '../../core/domain/transactions/uncategorized-transactions';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useConflicts } from '../../hooks/domain/use-conflicts';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { AlertRow } from './alert-row';
import { createMonthNotePrompt } from './budget-prompt';
import type { BudgetRowActions } from './budget-rows';
import { BudgetSummary } from './budget-summary';
import { CurrencyMismatchBanner } from './currency-mismatch-banner';
import { NoteRow } from './note-row';

interface BudgetOverviewProps {
  view: BudgetView;
  actions: BudgetRowActions;
}

/** The card above the categories. The alerts remain when the Overview option is off. */
export function BudgetOverview({ view, actions }: BudgetOverviewProps): ReactElement {
  const router = useRouter();
  const [{ showsOverview }] = useSetting(VIEW_OPTIONS);
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { month } = view;
  const note = useBudgetQuery(getNote, getMonthNoteId(month));
  const uncategorizedCount = useBudgetQuery(countUncategorizedTransactions);
  const pendingImportCount = useBudgetQuery(countPendingImports);
  const { conflictCount } = useConflicts();
  const overspentCount = listOverspentCategories(view).length;
  const toBudget = view.envelope?.toBudget ?? 0;

  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.md }}>
      <CurrencyMismatchBanner />
      <Section>
        {showsOverview && <BudgetSummary view={view} onPress={actions.openSummary} />}
        {conflictCount > 0 && (
          <AlertRow
            tone="negative"
            message={formatCount(conflictCount, 'conflict')}
            actionLabel="Review"
            onPress={() => router.navigate('/conflicts')}
          />
        )}
        {!isHidden && toBudget < 0 && (
          <AlertRow
            tone="negative"
            message={`Overbudgeted by ${formatAmount(-toBudget)}`}
            actionLabel="Cover"
            onPress={() => router.navigate({ pathname: '/cover-overbudgeted', params: { month } })}
          />
        )}
        {!isHidden && overspentCount > 0 && (
          <AlertRow
            tone="negative"
            message={`${overspentCount} overspent`}
            actionLabel="Cover"
            onPress={() => router.navigate({ pathname: '/cover-overspending', params: { month } })}
          />
        )}
        {pendingImportCount > 0 && (
          <AlertRow
            tone="warning"
            message={formatCount(pendingImportCount, 'pending import')}
            actionLabel="Review"
            onPress={() => router.navigate('/pending-imports')}
          />
        )}
        {uncategorizedCount > 0 && (
          <AlertRow
            tone="warning"
            message={`${formatUncategorizedCount(uncategorizedCount)} uncategorized`}
            actionLabel="Review"
            onPress={() => router.navigate('/review-uncategorized')}
          />
        )}
        {showsOverview && note.trim() !== '' && (
          <NoteRow
            label="Month note"
            note={note}
            lineCount={1}
            onPress={() => actions.openPrompt(createMonthNotePrompt(month))}
          />
        )}
      </Section>
    </View>
  );
}
