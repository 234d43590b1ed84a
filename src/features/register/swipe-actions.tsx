import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface SwipeActionsProps {
  transactionId: string;
  isEnabled: boolean;
  statusActionLabel: string;
  onToggleStatus: () => void;
  onDelete: () => void;
  /** `isSwiping` is true until the row has closed. A mouse's drag also ends with a press, which the row must ignore. */
  children: (isSwiping: boolean) => ReactNode;
}

const ACTION_WIDTH = 104;
const ACTIVATION_DISTANCE = 10;
const SETTLE_DURATION_MS = 200;
/** A released row counts as having moved on at its speed for this long, so that a short flick is enough. */
const FLICK_DURATION_SECONDS = 0.05;

const CONTAINER_STYLE: ViewStyle = { overflow: 'hidden' };

/** Leaves the screen's edge to the system's back gesture. */
const HIT_SLOP = { left: -SPACING.xl };

/**
 * Adds swipes to a row: one to the right changes the status, and one to the left reveals Delete. The actions are
 * mounted only during a swipe. Screen readers use the row's accessibility actions instead.
 */
export function SwipeActions({
  transactionId,
  isEnabled,
  statusActionLabel,
  onToggleStatus,
  onDelete,
  children,
}: SwipeActionsProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  // The list recycles rows, and another transaction must not appear with Delete revealed.
  const [swipe, setSwipe] = useState<{ transactionId: string; restOffset: number } | null>(null);
  if (swipe !== null && (swipe.transactionId !== transactionId || !isEnabled)) {
    setSwipe(null);
  }
  const isClosed = swipe === null;
  const restOffset = swipe?.restOffset ?? 0;
  // The cleanup resets the offset when a swipe ends, so a row that is only mounted does no work.
  useEffect(() => (isClosed ? undefined : () => translateX.setValue(0)), [isClosed, translateX]);

  /** A row that shows Delete only closes, so one swipe cannot also change the status. */
  const getOffset = (translation: number): number =>
    Math.max(-ACTION_WIDTH, restOffset + Math.min(ACTION_WIDTH, translation));

  const settleRow = (offset: number): void => {
    setSwipe({ transactionId, restOffset: offset });
    Animated.timing(translateX, { toValue: offset, duration: SETTLE_DURATION_MS, useNativeDriver: true }).start(
      ({ finished }) => finished && offset === 0 && setSwipe(null),
    );
  };

  const deleteRow = (): void => {
    settleRow(0);
    onDelete();
  };

  const panGesture = usePanGesture({
    // Reanimated's shared values in every row would take much of the time to open a register.
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: HIT_SLOP,
    enabled: isEnabled,
    onActivate: () => setSwipe({ transactionId, restOffset }),
    onUpdate: ({ translationX }) => translateX.setValue(getOffset(translationX)),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const offset = canceled ? restOffset : getOffset(translationX + velocityX * FLICK_DURATION_SECONDS);
      settleRow(offset < -ACTION_WIDTH / 2 ? -ACTION_WIDTH : 0);
      if (offset > ACTION_WIDTH / 2) {
        onToggleStatus();
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View testID="swipe-actions" collapsable={false} style={CONTAINER_STYLE}>
        {!isClosed && <RevealedActions statusActionLabel={statusActionLabel} onDelete={deleteRow} />}
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(!isClosed)}
          {!isClosed && <Pressable aria-hidden onPress={() => settleRow(0)} style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function RevealedActions({
  statusActionLabel,
  onDelete,
}: Pick<SwipeActionsProps, 'statusActionLabel' | 'onDelete'>): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.actions}>
      <View style={[styles.action, styles.statusAction]}>
        <Text variant="secondary" color="onAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {statusActionLabel}
        </Text>
      </View>
      <Touchable onPress={onDelete} style={[styles.action, styles.deleteAction]}>
        <Icon source={ICONS.delete} color="surface" size={20} />
        <Text variant="caption" color="surface" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('Delete')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  actions: { position: 'absolute', inset: 0, flexDirection: 'row', justifyContent: 'space-between' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
  statusAction: { backgroundColor: colors.accent },
  deleteAction: { backgroundColor: colors.negative },
  label: { textAlign: 'center', fontWeight: '600' },
}));
