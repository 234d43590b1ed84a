import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { AmountTransition } from '../../../components/amounts/amount-transition';
import { OptionPicker } from '../../../components/pickers/option-picker';
import type { MoveEndpoint } from '../../../core/domain/budget/move-endpoints';
import type { Amount } from '../../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';

interface MoveEndpointRowProps {
  label: string;
  pickerTitle: string;
  endpoint: MoveEndpoint | undefined;
  balanceDifference: Amount;
  options: MoveEndpoint[];
  onSelect: (id: string | null) => void;
}

/** One side of a move with its balance before and after. It opens a picker. */
export function MoveEndpointRow({
  label,
  pickerTitle,
  endpoint,
  balanceDifference,
  options,
  onSelect,
}: MoveEndpointRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = endpoint === undefined ? t('Choose a Category') : (endpoint.name ?? t('To Budget'));
  return (
    <>
      <Touchable
        aria-label={`${label}, ${name}`}
        aria-valuetext={
          endpoint && t('{{amount}} after the move', { amount: describeAmount(endpoint.balance + balanceDifference) })
        }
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
          {endpoint && <AmountTransition before={endpoint.balance} after={endpoint.balance + balanceDifference} />}
        </View>
      </Touchable>
      {isPickerOpen && (
        <OptionPicker
          title={pickerTitle}
          options={options
            .filter(({ isHidden }) => !isHidden)
            .map((option) => ({
              id: option.id,
              title: option.name ?? t('To Budget'),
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
