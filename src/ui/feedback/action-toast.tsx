import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { ICONS } from '../elements/icons';
import { Text } from '../elements/text';
import { createStyles } from '../theme/create-styles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/theme';
import { useReadableWidth } from '../theme/use-readable-width';
import { useTranslator } from '../use-translator';

interface ActionToastProps {
  message: string;
  action: { label: string; onPress: () => void };
  /** Shown above the message. */
  popup?: ReactNode;
  onDismiss: () => void;
}

/** Shows `message` with an `action` button. Toasts render above the navigator, so `popup` cannot use budget hooks. */
export function showActionToast(props: Omit<ActionToastProps, 'onDismiss'>): void {
  const toastId = toast.custom(<ActionToast {...props} onDismiss={() => toast.dismiss(toastId)} />);
  AccessibilityInfo.announceForAccessibility(props.message);
}

function ActionToast({ message, action, popup, onDismiss }: ActionToastProps): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const styles = useStyles();

  function runAction(): void {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[readableWidth, styles.container]}>
      <View style={[styles.card, FLOATING_SHADOW]}>
        {popup ? <View style={styles.popup}>{popup}</View> : null}
        <View style={styles.bar}>
          <Text variant="secondary" numberOfLines={3} style={styles.message}>
            {message}
          </Text>
          <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="headline" color="accent">
              {action.label}
            </Text>
          </Touchable>
          <IconButton label={t('Dismiss message')} icon={ICONS.close} color="textSecondary" onPress={onDismiss} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  popup: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  message: { flex: 1, paddingVertical: SPACING.sm, fontWeight: '500' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
}));
