import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { TRANSACTION_ROW_HEIGHT } from '../../components/transactions/transaction-row';
import type { TransactionStatus } from '../../core/domain/transactions/transaction-status';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import type { ColorRole } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface StatusDisplay {
  icon: IconSource;
  color: ColorRole;
  /** Names what a tap on the mark, or a swipe, does to a transaction with this status. */
  getActionLabel: LazyText;
}

export const STATUS_DISPLAYS: Record<TransactionStatus, StatusDisplay> = {
  uncleared: {
    icon: ICONS.circle,
    color: 'textSecondary',
    getActionLabel: (t) => t('Mark Cleared'),
  },
  cleared: {
    icon: ICONS.checkCircleFilled,
    color: 'positive',
    getActionLabel: (t) => t('Mark Uncleared'),
  },
  reconciled: { icon: ICONS.lock, color: 'textSecondary', getActionLabel: (t) => t('Unlock') },
};

const MARK_STYLE: ViewStyle = { height: TRANSACTION_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' };

export function StatusMark({ status, onPress }: { status: TransactionStatus; onPress: () => void }): ReactElement {
  const t = useTranslator();
  const { icon, color } = STATUS_DISPLAYS[status];
  return (
    <Touchable
      role="checkbox"
      aria-label={status === 'reconciled' ? t('Reconciled') : t('Cleared')}
      aria-checked={status !== 'uncleared'}
      onPress={onPress}
      style={MARK_STYLE}
    >
      <Icon source={icon} color={color} size={status === 'reconciled' ? 18 : 22} />
    </Touchable>
  );
}

/** Shows `isSelected` as a square, unlike the round status mark. The row has the accessibility label. */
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
