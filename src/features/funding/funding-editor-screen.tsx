import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { listCategoryGroups, type CategoryGroup } from '../../core/domain/categories/list-category-groups';
import type { Change } from '../../core/storage/changes/change';
import { formatDate, getMonthDayPattern } from '../../core/foundation/dates/format-date';
import {
  deleteFundingAutomation,
  findFundingTerms,
  saveFundingAutomation,
  type FundingTerms,
} from '../../core/planning/funding/funding-automation';
import { getNextRunDate } from '../../core/planning/funding/list-funding-statuses';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { describeRunDay } from './describe-funding';
import { ExpenseCategoryRow } from './expense-category-row';

const NEW_TERMS: FundingTerms = { sourceCategoryId: '', targetCategoryId: '', mode: 'fixed', amount: 0, runDay: 1 };

const MODE_OPTIONS: { id: FundingTerms['mode']; title: string }[] = [
  { id: 'fixed', title: 'Fixed Amount' },
  { id: 'upTo', title: 'Top Up' },
];

const MODE_TEXTS = {
  fixed: { amountTitle: 'Amount', footer: 'Moves this amount each month, or what the source has if that’s less.' },
  upTo: {
    amountTitle: 'Up To',
    footer: 'Moves what brings the balance up to this amount, but never more than this amount or than the source has.',
  },
};

const RUN_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  id: index + 1,
  title: `On the ${describeRunDay(index + 1)}`,
}));

/** Creates an automation when `automationId` is null. */
export function FundingEditorScreen({ automationId }: { automationId: string | null }): ReactElement {
  const runCommand = useUndoableCommand();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const groups = useBudgetQuery(listCategoryGroups);
  const [initialTerms] = useState(useBudgetQuery(findFundingTerms, automationId) ?? NEW_TERMS);
  const [terms, setTerms] = useState(initialTerms);
  const nextRunDate = useBudgetQuery(
    getNextRunDate,
    { id: automationId ?? '', runDay: terms.runDay, savedDate: today },
    today,
  );
  const submitForm = useFormSubmission(terms !== initialTerms);

  function commitAndClose(description: string, command: (change: Change) => unknown): void {
    submitForm(() => runCommand(description, command));
  }

  if (automationId !== null && initialTerms === NEW_TERMS) {
    return <EmptyState title="Automation not found" message="It may have been deleted on another device." />;
  }
  const missingInputText = describeMissingInput(terms, groups);
  const nextRunText = `Next run: ${formatDate(nextRunDate, getMonthDayPattern(dateFormat, 'MMMM'))}`;
  return (
    <>
      <ScrollScreen>
        <SegmentedControl
          label="Type"
          options={MODE_OPTIONS}
          selectedId={terms.mode}
          onSelect={(mode) => setTerms({ ...terms, mode })}
        />
        <Section footer={MODE_TEXTS[terms.mode].footer}>
          <ExpenseCategoryRow
            title="From"
            selectedId={terms.sourceCategoryId}
            onSelect={(sourceCategoryId) => setTerms({ ...terms, sourceCategoryId })}
          />
          <ExpenseCategoryRow
            title="To"
            selectedId={terms.targetCategoryId}
            onSelect={(targetCategoryId) => setTerms({ ...terms, targetCategoryId })}
          />
          <AmountRow
            title={MODE_TEXTS[terms.mode].amountTitle}
            amount={terms.amount}
            onChange={(amount) => setTerms({ ...terms, amount })}
          />
          <ChoiceRow
            title="Every Month"
            options={RUN_DAY_OPTIONS}
            selectedId={terms.runDay}
            onSelect={(runDay) => setTerms({ ...terms, runDay })}
          />
        </Section>
        {automationId !== null && (
          <Button
            variant="destructive"
            label="Delete Automation"
            onPress={() =>
              commitAndClose('Deleted funding automation', (change) => deleteFundingAutomation(change, automationId))
            }
          />
        )}
      </ScrollScreen>
      <SavePanel
        hint={missingInputText ?? nextRunText}
        isDisabled={missingInputText !== null}
        onSave={() =>
          commitAndClose('Saved funding automation', (change) => saveFundingAutomation(change, automationId, terms))
        }
      />
    </>
  );
}

/** Returns null when the terms can be saved. */
function describeMissingInput(
  { sourceCategoryId, targetCategoryId, amount }: FundingTerms,
  groups: CategoryGroup[],
): string | null {
  const categoryIds = groups.flatMap((group) => group.categories.map((category) => category.id));
  if (!categoryIds.includes(sourceCategoryId)) {
    return 'Choose where the money comes from';
  }
  if (!categoryIds.includes(targetCategoryId)) {
    return 'Choose where the money goes';
  }
  if (sourceCategoryId === targetCategoryId) {
    return 'Choose two different categories';
  }
  return amount === 0 ? 'Enter an amount' : null;
}
