import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { TRANSACTION_ROW_HEIGHT } from '../../components/transactions/transaction-row';
import type { TransactionStatus } from '../../core/domain/transactions/transaction-status';
import { Icon } from '../../ui/elements/icon';
import { Touchable } from '../../ui/controls/touchable';
import { STATUS_DISPLAYS } from './status-displays';

const MARK_STYLE: ViewStyle = { height: TRANSACTION_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' };

export function StatusMark({ status, onPress }: { status: TransactionStatus; onPress: () => void }): ReactElement {
  const { icon, color } = STATUS_DISPLAYS[status];
  return (
    <Touchable
      role="checkbox"
      aria-label={status === 'reconciled' ? 'Reconciled' : 'Cleared'}
      aria-checked={status !== 'uncleared'}
      onPress={onPress}
      style={MARK_STYLE}
    >
      <Icon source={icon} color={color} size={status === 'reconciled' ? 18 : 22} />
    </Touchable>
  );
}

/** A square, so that it cannot be mistaken for the round cleared mark that it replaces. The row has the label. */
export function SelectionMark({ isSelected, onPress }: { isSelected: boolean; onPress?: () => void }): ReactElement {
  return (
    <View aria-hidden>
      <Touchable onPress={onPress} style={MARK_STYLE}>
        {isSelected ? (
          <Icon source={{ ios: 'checkmark.square.fill', material: 'check_box' }} color="accent" />
        ) : (
          <Icon source={{ ios: 'square', material: 'check_box_outline_blank' }} />
        )}
      </Touchable>
    </View>
  );
}
