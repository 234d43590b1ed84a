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
import type { Translator } from '../../core/foundation/i18n/translator';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { NumberRow } from './number-row';
import type { TermsForm } from './terms-form';

interface TermsFieldsProps {
  kind: AccountTerms['kind'];
  form: TermsForm;
  onChange: (patch: Partial<TermsForm>) => void;
}

export function TermsFields({ kind, form, onChange }: TermsFieldsProps): ReactElement {
  const t = useTranslator();
  const isRateInvalid = form.rateText !== '' && parseRatePercent(form.rateText) === null;
  const isLengthInvalid = form.monthCountText !== '' && parseMonthCount(form.monthCountText) === null;
  const rateRow = (
    <NumberRow
      label={t('Interest Rate')}
      unit={t('% a year')}
      inputMode="decimal"
      value={form.rateText}
      onChangeText={(rateText) => onChange({ rateText })}
      error={isRateInvalid ? t('Enter a rate from 0 to {{maxRate}}.', { maxRate: MAX_RATE_PERCENT }) : null}
    />
  );
  return kind === 'loan' ? (
    <Section>
      {rateRow}
      <AmountRow
        title={t('Monthly Payment')}
        amount={form.monthlyPayment}
        onChange={(monthlyPayment) => onChange({ monthlyPayment })}
      />
      <AmountRow
        title={t('Extra Each Month')}
        amount={form.extraPayment}
        onChange={(extraPayment) => onChange({ extraPayment })}
      />
    </Section>
  ) : (
    <Section>
      {rateRow}
      <ChoiceRow
        title={t('Interest Is Added')}
        options={listCompoundingOptions(t)}
        selectedId={form.compoundingsPerYear}
        onSelect={(compoundingsPerYear) => onChange({ compoundingsPerYear })}
      />
      <AmountRow
        title={t('Monthly Deposit')}
        amount={form.monthlyDeposit}
        onChange={(monthlyDeposit) => onChange({ monthlyDeposit })}
      />
      <NumberRow
        label={t('Length')}
        unit={t('months')}
        inputMode="numeric"
        value={form.monthCountText}
        onChangeText={(monthCountText) => onChange({ monthCountText })}
        error={
          isLengthInvalid ? t('Enter from 1 to {{maxCount}} months.', { maxCount: MAX_PROJECTION_MONTH_COUNT }) : null
        }
      />
    </Section>
  );
}

function listCompoundingOptions(t: Translator): PickerOption<TermsForm['compoundingsPerYear']>[] {
  return [
    { id: 365, title: t('Daily') },
    { id: 52, title: t('Weekly') },
    { id: 26, title: t('Every 2 weeks') },
    { id: 12, title: t('Monthly') },
    { id: 4, title: t('Quarterly') },
    { id: 2, title: t('Twice a year') },
    { id: 1, title: t('Yearly') },
  ];
}
