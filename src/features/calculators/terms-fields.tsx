import type { ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import {
  MAX_PROJECTION_MONTH_COUNT,
  MAX_RATE_PERCENT,
  type AccountTerms,
} from '../../core/planning/calculators/account-terms';
import { parseMonthCount, parseRatePercent } from '../../core/planning/calculators/parse-term-texts';
import { Section } from '../../ui/lists/section';
import { NumberRow } from './number-row';
import type { TermsForm } from './terms-form';

const COMPOUNDING_OPTIONS: PickerOption<TermsForm['compoundingsPerYear']>[] = [
  { id: 365, title: 'Daily' },
  { id: 52, title: 'Weekly' },
  { id: 26, title: 'Every 2 weeks' },
  { id: 12, title: 'Monthly' },
  { id: 4, title: 'Quarterly' },
  { id: 2, title: 'Twice a year' },
  { id: 1, title: 'Yearly' },
];

interface TermsFieldsProps {
  kind: AccountTerms['kind'];
  form: TermsForm;
  onChange: (patch: Partial<TermsForm>) => void;
}

export function TermsFields({ kind, form, onChange }: TermsFieldsProps): ReactElement {
  const isRateInvalid = form.rateText !== '' && parseRatePercent(form.rateText) === null;
  const isLengthInvalid = form.monthCountText !== '' && parseMonthCount(form.monthCountText) === null;
  const rateRow = (
    <NumberRow
      label="Interest Rate"
      unit="% a year"
      inputMode="decimal"
      value={form.rateText}
      onChangeText={(rateText) => onChange({ rateText })}
      error={isRateInvalid ? `Enter a rate from 0 to ${MAX_RATE_PERCENT}.` : null}
    />
  );
  return kind === 'loan' ? (
    <Section>
      {rateRow}
      <AmountRow
        title="Monthly Payment"
        amount={form.monthlyPayment}
        onChange={(monthlyPayment) => onChange({ monthlyPayment })}
      />
      <AmountRow
        title="Extra Each Month"
        amount={form.extraPayment}
        onChange={(extraPayment) => onChange({ extraPayment })}
      />
    </Section>
  ) : (
    <Section>
      {rateRow}
      <ChoiceRow
        title="Interest Is Added"
        options={COMPOUNDING_OPTIONS}
        selectedId={form.compoundingsPerYear}
        onSelect={(compoundingsPerYear) => onChange({ compoundingsPerYear })}
      />
      <AmountRow
        title="Monthly Deposit"
        amount={form.monthlyDeposit}
        onChange={(monthlyDeposit) => onChange({ monthlyDeposit })}
      />
      <NumberRow
        label="Length"
        unit="months"
        inputMode="numeric"
        value={form.monthCountText}
        onChangeText={(monthCountText) => onChange({ monthCountText })}
        error={isLengthInvalid ? `Enter from 1 to ${MAX_PROJECTION_MONTH_COUNT} months.` : null}
      />
    </Section>
  );
}
