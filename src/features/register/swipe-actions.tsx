import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface SwipeActionsProps {
  transactionId: string;
  isEnabled: boolean;
  statusActionLabel: string;
  onToggleStatus: () => void;
  onDelete: () => void;
  /** Called with true when a swipe starts, and with false when the row has closed. Its identity must be stable. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** Leaves the screen's edge to the system's back gesture. */
const HIT_SLOP = { left: -SPACING.xl };

/**
 * Adds swipes to a row: one from the start changes the status, and one from the end reveals Delete. Both are hidden
 * from screen readers, which use the row's accessibility actions.
 */
export function SwipeActions({
  transactionId,
  isEnabled,
  statusActionLabel,
  onToggleStatus,
  onDelete,
  onSwipingChange,
  children,
}: SwipeActionsProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles rows, and another transaction must not appear with Delete revealed.
  useEffect(() => {
    swipeableRef.current?.reset();
    onSwipingChange(false);
  }, [transactionId, isEnabled, onSwipingChange]);

  function handleOpen(direction: SwipeDirection): void {
    if (direction === SwipeDirection.RIGHT) {
      swipeableRef.current?.close();
      onToggleStatus();
    }
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  // React Compiler does not memoize elements that a render prop creates.
  const statusAction = (
    <View aria-hidden style={[styles.action, styles.statusAction]}>
      <Text variant="headline" color="onAccent">
        {statusActionLabel}
      </Text>
    </View>
  );
  const deleteAction = (
    <Touchable aria-hidden onPress={handleDelete} style={[styles.action, styles.deleteAction]}>
      <Icon source={ICONS.delete} color="surface" size={20} />
      <Text variant="caption" color="surface">
        {t('Delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipe-actions"
      enabled={isEnabled}
      hitSlop={HIT_SLOP}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => onSwipingChange(false)}
      renderLeftActions={() => statusAction}
      renderRightActions={() => deleteAction}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: { minWidth: 96, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  statusAction: { backgroundColor: colors.accent },
  deleteAction: { backgroundColor: colors.negative },
}));
