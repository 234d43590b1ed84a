import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SPACING } from '../../ui/theme/theme';
import type { AmountForm } from './amount-form';

const DIRECTION_OPTIONS: PickerOption<AmountForm['direction']>[] = [
  { id: 'outflow', title: 'Payment' },
  { id: 'inflow', title: 'Deposit' },
];

const OPERATOR_OPTIONS: PickerOption<AmountForm['operator']>[] = [
  { id: 'is', title: 'Exact' },
  { id: 'isapprox', title: 'Approximate' },
  { id: 'isbetween', title: 'Range' },
];

const OPERATOR_FOOTERS = {
  is: undefined,
  isapprox: 'A transaction within 7.5% of this amount counts as this schedule’s.',
  isbetween: 'A transaction in this range counts as this schedule’s. Posting uses the middle.',
};

interface AmountSectionProps {
  amount: AmountForm;
  onChange: (amount: AmountForm) => void;
}

export function AmountSection({ amount, onChange }: AmountSectionProps): ReactElement {
  const isRange = amount.operator === 'isbetween';
  return (
    <View style={{ gap: SPACING.sm }}>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        selectedId={amount.direction}
        onSelect={(direction) => onChange({ ...amount, direction })}
      />
      <Section footer={OPERATOR_FOOTERS[amount.operator]}>
        <AmountRow
          title={isRange ? 'At Least' : 'Amount'}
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
            title="At Most"
            amount={amount.maxMagnitude}
            onChange={(maxMagnitude) => onChange({ ...amount, maxMagnitude })}
          />
        )}
        <ChoiceRow
          title="Match"
          options={OPERATOR_OPTIONS}
          selectedId={amount.operator}
          onSelect={(operator) => onChange({ ...amount, operator })}
        />
      </Section>
    </View>
  );
}
