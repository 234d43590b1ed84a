import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { AmountText } from '../../components/amounts/amount-text';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { listCategoryGroups } from '../../core/domain/categories/list-category-groups';
import { formatDate } from '../../core/foundation/dates/format-date';
import type { LazyText } from '../../core/foundation/i18n/translator';
import {
  deleteFundingAutomation,
  findFundingTerms,
  saveFundingAutomation,
  validateFundingTerms,
  type FundingTerms,
  type FundingTermsRejection,
} from '../../core/planning/funding/funding-automation';
import { getNextRunDate } from '../../core/planning/funding/list-funding-statuses';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useForm } from '../../hooks/input/use-form';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { describeRunDay } from './describe-funding';

const NEW_TERMS: FundingTerms = { sourceCategoryId: '', targetCategoryId: '', mode: 'fixed', amount: 0, runDay: 1 };

const RUN_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

const REJECTION_TEXTS: Record<FundingTermsRejection, LazyText> = {
  noSource: (t) => t('Choose where the money comes from'),
  noTarget: (t) => t('Choose where the money goes'),
  sameCategory: (t) => t('Choose two different categories'),
  noAmount: (t) => t('Enter an amount'),
};

/** The form of the automation `automationId`, or of a new one when that is null. */
export function FundingEditorScreen({ automationId }: { automationId: string | null }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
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
  const { submitForm } = useForm(terms !== initialTerms);

  function commitAndClose(description: ChangeDescription, command: (change: Change) => unknown): void {
    submitForm(() => runUndoableCommand(description, command));
  }

  if (automationId !== null && initialTerms === NEW_TERMS) {
    return <EmptyState title={t('Automation not found')} message={t('It may have been deleted on another device.')} />;
  }
  const validation = validateFundingTerms(terms, groups);
  const nextRunText = t('Next run: {{date}}', { date: formatDate(t, nextRunDate, dateFormat, 'monthDay') });
  const modeHelpText =
    terms.mode === 'fixed'
      ? t('Moves this amount each month, or what the source has if that’s less.')
      : t('Moves what brings the balance up to this amount, but never more than this amount or than the source has.');
  return (
    <>
      <ScrollScreen>
        <SegmentedControl
          label={t('Type')}
          options={[
            { id: 'fixed', title: t('Fixed Amount') },
            { id: 'upTo', title: t('Top Up') },
          ]}
          selectedId={terms.mode}
          onSelect={(mode) => setTerms({ ...terms, mode })}
        />
        <Section footer={modeHelpText}>
          <ExpenseCategoryRow
            title={t('From')}
            selectedId={terms.sourceCategoryId}
            onSelect={(sourceCategoryId) => setTerms({ ...terms, sourceCategoryId })}
          />
          <ExpenseCategoryRow
            title={t('To')}
            selectedId={terms.targetCategoryId}
            onSelect={(targetCategoryId) => setTerms({ ...terms, targetCategoryId })}
          />
          <AmountRow
            title={terms.mode === 'fixed' ? t('Amount') : t('Up To')}
            amount={terms.amount}
            onChange={(amount) => setTerms({ ...terms, amount })}
          />
          <ChoiceRow
            title={t('Every Month')}
            options={RUN_DAYS.map((runDay) => ({
              id: runDay,
              title: t('On the {{day}}', { day: describeRunDay(t, runDay) }),
            }))}
            selectedId={terms.runDay}
            onSelect={(runDay) => setTerms({ ...terms, runDay })}
          />
        </Section>
        {automationId !== null && (
          <Button
            variant="destructive"
            label={t('Delete Automation')}
            onPress={() =>
              commitAndClose({ type: 'deleteFundingAutomation' }, (change) =>
                deleteFundingAutomation(change, automationId),
              )
            }
          />
        )}
      </ScrollScreen>
      <SavePanel
        hint={validation.isOk ? nextRunText : REJECTION_TEXTS[validation.rejection](t)}
        isDisabled={!validation.isOk}
        onSave={() =>
          commitAndClose({ type: 'saveFundingAutomation' }, (change) =>
            saveFundingAutomation(change, automationId, terms),
          )
        }
      />
    </>
  );
}

interface ExpenseCategoryRowProps {
  title: string;
  selectedId: string;
  onSelect: (categoryId: string) => void;
}

/** A form row that offers the visible expense categories with their current balances. */
function ExpenseCategoryRow(props: ExpenseCategoryRowProps): ReactElement {
  const options = useBudgetMonth().groups.flatMap((group) =>
    group.categories
      .filter(({ id, isIncome, isHidden }) => !isIncome && (id === props.selectedId || !(isHidden || group.isHidden)))
      .map(({ id, name, balance }) => ({
        id,
        title: name,
        section: group.name,
        value: <AmountText amount={balance} color={balance < 0 ? 'negative' : 'positive'} />,
      })),
  );
  return <ChoiceRow options={options} {...props} />;
}
