import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import type { AmountForm } from './amount-form';

function listDirectionOptions(t: Translator): PickerOption<AmountForm['direction']>[] {
  return [
    { id: 'outflow', title: t('Payment') },
    { id: 'inflow', title: t('Deposit') },
  ];
}

function listMatchOptions(t: Translator): PickerOption<AmountForm['operator']>[] {
  return [
    { id: 'is', title: t('Exact') },
    { id: 'isapprox', title: t('Approximate') },
    { id: 'isbetween', title: t('Range') },
  ];
}

const OPERATOR_FOOTERS: Partial<Record<AmountForm['operator'], LazyText>> = {
  isapprox: (t) => t('A transaction within 7.5% of this amount counts as this schedule’s.'),
  isbetween: (t) => t('A transaction in this range counts as this schedule’s. Posting uses the middle.'),
};

interface AmountSectionProps {
  amount: AmountForm;
  onChange: (amount: AmountForm) => void;
}

export function AmountSection({ amount, onChange }: AmountSectionProps): ReactElement {
  const t = useTranslator();
  const isRange = amount.operator === 'isbetween';
  return (
    <View style={{ gap: SPACING.sm }}>
      <SegmentedControl
        label={t('Direction')}
        options={listDirectionOptions(t)}
        selectedId={amount.direction}
        onSelect={(direction) => onChange({ ...amount, direction })}
      />
      <Section footer={OPERATOR_FOOTERS[amount.operator]?.(t)}>
        <AmountRow
          title={isRange ? t('At Least') : t('Amount')}
          amount={amount.magnitude}
          onChange={(magnitude) =>
            onChange({
              ...amount,
              magnitude,
              maxMagnitude: isRange ? Math.max(magnitude, amount.maxMagnitude) : magnitude,
            })
          }
        />
        {isRange && (
          <AmountRow
            title={t('At Most')}
            amount={amount.maxMagnitude}
            onChange={(maxMagnitude) => onChange({ ...amount, maxMagnitude })}
          />
        )}
        <ChoiceRow
          title={t('Match')}
          options={listMatchOptions(t)}
          selectedId={amount.operator}
          onSelect={(operator) => onChange({ ...amount, operator })}
        />
      </Section>
    </View>
  );
}
