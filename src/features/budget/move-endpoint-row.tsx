import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { OptionPicker } from '../../components/pickers/option-picker';
import type { MoveEndpoint } from '../../core/domain/budget/move-endpoints';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { AmountChange } from './amount-change';

interface MoveEndpointRowProps {
  label: 'From' | 'To';
  endpoint: MoveEndpoint | undefined;
  balanceChange: Amount;
  options: MoveEndpoint[];
  onSelect: (id: string | null) => void;
}

/** One side of a move with its balance before and after. It opens a picker. */
export function MoveEndpointRow({
  label,
  endpoint,
  balanceChange,
  options,
  onSelect,
}: MoveEndpointRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = endpoint?.name ?? 'Choose a Category';
  return (
    <>
      <Touchable
        aria-label={`${label}, ${name}`}
        aria-valuetext={endpoint && `${describeAmount(endpoint.balance + balanceChange)} after the move`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.row, !isLargeText && styles.inlineRow]}
      >
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <View style={styles.endpoint}>
          <Text variant="headline" color="accent" numberOfLines={1}>
            {name}
          </Text>
          {endpoint && <AmountChange before={endpoint.balance} after={endpoint.balance + balanceChange} />}
        </View>
      </Touchable>
      {isPickerOpen && (
        <OptionPicker
          title={`Move ${label}`}
          options={options
            .filter(({ isHidden }) => !isHidden)
            .map((option) => ({
              id: option.id,
              title: option.name,
              section: option.groupName,
              value: <AmountText amount={option.balance} color={option.balance < 0 ? 'negative' : 'positive'} />,
            }))}
          selectedId={endpoint?.id}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: 64, columnGap: SPACING.md, paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: 40 },
  endpoint: { flexShrink: 1 },
}));
