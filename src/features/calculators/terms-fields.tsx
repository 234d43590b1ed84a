import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import type { Translator } from '../../core/foundation/i18n/translator';
import {
  MAX_PROJECTION_MONTH_COUNT,
  MAX_RATE_PERCENT,
  parseMonthCount,
  parseRatePercent,
  type AccountTerms,
} from '../../core/planning/calculators/account-terms';
import { TextInput, type TextInputProps } from '../../ui/controls/text-input';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import type { TermsForm } from './terms-form';

const MAX_TEXT_LENGTH = 8;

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

interface NumberRowProps extends Pick<TextInputProps, 'label' | 'value' | 'onChangeText' | 'inputMode'> {
  unit: string;
  error: string | null;
}

/** Renders a form row for a number that is not an amount. */
function NumberRow({ unit, error, ...inputProps }: NumberRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, error !== null && styles.invalidRow]}>
      {isLargeText && <Text aria-hidden>{inputProps.label}</Text>}
      <View style={styles.field}>
        {!isLargeText && <Text aria-hidden>{inputProps.label}</Text>}
        <TextInput
          {...inputProps}
          accessibilityHint={unit}
          placeholder={t('Required')}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <Text color="textSecondary" aria-hidden>
          {unit}
        </Text>
      </View>
      {error !== null && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: SPACING.lg },
  invalidRow: { paddingBottom: SPACING.sm },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: { flex: 1, textAlign: 'right' },
}));
