import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/theme';

/** The system's double-tap timeout of 300 ms, plus the duration of the second tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Half the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_RADIUS = MIN_TOUCH_SIZE / 2;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  /** The time of the touch itself, which a busy JavaScript thread does not delay. */
  timeStamp: number;
}

// All controls share this state, including system dialogs outside React, because they share one touch screen.
let previousTap: Tap | null = null;
let systemTapTimeMs = 0;

/**
 * Returns a function that records a tap on the calling control and returns whether the control should act. The second
 * tap of a double tap is rejected on every control, because the first may have moved another one under the finger.
 * A control with `isRepeatable` starts no double tap.
 */
export function useTapFilter(isRepeatable = false): (event: GestureResponderEvent) => boolean {
  const controlId = useId();
  return (event) => acceptTap(event, controlId, isRepeatable);
}

/** Records a tap that closed a system menu or dialog. Its position is unknown, so a second tap is rejected anywhere. */
export function recordSystemTap(): void {
  systemTapTimeMs = Date.now();
}

function acceptTap(event: GestureResponderEvent, controlId: string, isRepeatable: boolean): boolean {
  const { pageX, pageY } = event.nativeEvent;
  // A press by a screen reader or a keyboard has no position.
  if (!pageX && !pageY) {
    return true;
  }
  const tap = { controlId, pageX, pageY, timeStamp: event.timeStamp };
  const followsSystemTap = Math.abs(Date.now() - systemTapTimeMs) < DOUBLE_TAP_TIMEOUT_MS;
  const isSecondTap = followsSystemTap || (previousTap !== null && isDoubleTap(previousTap, tap));
  previousTap = isRepeatable ? null : tap;
  return !isSecondTap;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  const hasSameTarget = first.controlId === second.controlId || distance < DOUBLE_TAP_RADIUS;
  return hasSameTarget && second.timeStamp - first.timeStamp < DOUBLE_TAP_TIMEOUT_MS;
}
