import type { ReactElement } from 'react';
import { AmountRow } from '../../../components/amounts/amount-row';
import { PercentField } from '../../../components/forms/percent-field';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { listRuleOptions } from '../../../components/rules/list-rule-options';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import {
  DEFAULT_WITHDRAWAL_RATE,
  PROJECTION_TYPES,
  type CrossoverMeta,
  type ProjectionType,
} from '../../../core/reports/advanced-cards/crossover-card';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import type { CardSettingsProps } from '../cards/card-view';
import { MultiChoiceRow } from '../cards/multi-choice-row';

const PROJECTION_TITLES: Record<ProjectionType, LazyText> = {
  hampel: (t) => t('Median Without Outliers'),
  median: (t) => t('Median'),
  mean: (t) => t('Average'),
};

export function CrossoverSettings({ meta, onChange }: CardSettingsProps<CrossoverMeta>): ReactElement {
  const t = useTranslator();
  const accountOptions = useBudgetQuery(listRuleOptions, t, 'account');
  const categoryOptions = useBudgetQuery(listRuleOptions, t, 'category');
  return (
    <>
      <Section title={t('Investments')}>
        <MultiChoiceRow
          title={t('Accounts')}
          options={accountOptions}
          selectedIds={meta.incomeAccountIds}
          onChange={(incomeAccountIds) => onChange({ incomeAccountIds })}
        />
        <AmountRow
          title={t('Monthly Contribution')}
          amount={meta.expectedContribution ?? 0}
          onChange={(expectedContribution) => onChange({ expectedContribution })}
        />
      </Section>
      <RateField
        label={t('Yearly Return (%)')}
        placeholder={t('Past growth, including deposits')}
        rate={meta.estimatedReturn}
        onChange={(estimatedReturn) => onChange({ estimatedReturn })}
      />
      <RateField
        label={t('Yearly Withdrawal Rate (%)')}
        placeholder={String(DEFAULT_WITHDRAWAL_RATE * 100)}
        rate={meta.safeWithdrawalRate}
        onChange={(safeWithdrawalRate) => onChange({ safeWithdrawalRate })}
      />
      <Section title={t('Expenses')}>
        <MultiChoiceRow
          title={t('Categories')}
          options={categoryOptions}
          selectedIds={meta.expenseCategoryIds}
          onChange={(expenseCategoryIds) => onChange({ expenseCategoryIds })}
        />
        <SwitchRow
          title={t('Include Hidden Categories')}
          value={meta.showHiddenCategories ?? false}
          onValueChange={(showHiddenCategories) => onChange({ showHiddenCategories })}
        />
        <ChoiceRow
          title={t('Estimate')}
          options={PROJECTION_TYPES.map((id) => ({ id, title: PROJECTION_TITLES[id](t) }))}
          selectedId={meta.projectionType ?? 'hampel'}
          onSelect={(projectionType) => onChange({ projectionType })}
        />
      </Section>
      <RateField
        label={t('Share of Expenses to Cover (%)')}
        placeholder="100"
        rate={meta.expenseAdjustmentFactor}
        onChange={(expenseAdjustmentFactor) => onChange({ expenseAdjustmentFactor })}
      />
    </>
  );
}

interface RateFieldProps {
  label: string;
  placeholder: string;
  /** 0.04 is shown as 4. Undefined while the field is empty. */
  rate: number | undefined;
  onChange: (rate: number | undefined) => void;
}

function RateField({ rate, onChange, ...fieldProps }: RateFieldProps): ReactElement {
  const t = useTranslator();
  return (
    <PercentField
      {...fieldProps}
      initialPercent={rate === undefined ? undefined : Number((rate * 100).toFixed(8))}
      error={Number.isNaN(rate) ? t('Enter a number.') : null}
      onChange={(percent) => onChange(percent === undefined ? undefined : percent / 100)}
    />
  );
}
