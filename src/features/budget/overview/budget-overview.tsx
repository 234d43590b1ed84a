import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthNoteId } from '../../../core/domain/budget/budget-notes';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { getNote } from '../../../core/domain/preferences/notes';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Section } from '../../../ui/lists/section';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { createMonthNotePrompt, type BudgetPrompt } from '../editing/budget-prompt-sheet';
import { NoteRow } from '../shared/note-row';
import { AlertRow, useBudgetAlerts } from './budget-alerts';
import { BudgetSummary } from './budget-summary';
import { CurrencyMismatchBanner } from './currency-mismatch-banner';

interface BudgetOverviewProps {
  view: BudgetView;
  onOpenSummary: () => void;
  onPrompt: (prompt: BudgetPrompt) => void;
}

/** The card above the categories. The alerts remain when the Overview option is off. */
export function BudgetOverview({ view, onOpenSummary, onPrompt }: BudgetOverviewProps): ReactElement {
  const t = useTranslator();
  const [{ showsOverview }] = useSetting(VIEW_OPTIONS);
  const { month } = view;
  const note = useBudgetQuery(getNote, getMonthNoteId(month));
  const alerts = useBudgetAlerts(view);

  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.md }}>
      <CurrencyMismatchBanner />
      <Section>
        {showsOverview && <BudgetSummary view={view} onPress={onOpenSummary} />}
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {showsOverview && note.trim() !== '' && (
          <NoteRow
            label={t('Month note')}
            note={note}
            lineCount={1}
            onPress={() => onPrompt(createMonthNotePrompt(month))}
          />
        )}
      </Section>
    </View>
  );
}
