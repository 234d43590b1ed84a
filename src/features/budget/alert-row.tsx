import type { ReactElement } from 'react';
import { createStyles } from '../../ui/create-styles';
import { Icon } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface AlertRowProps {
  tone: 'negative' | 'warning';
  message: string;
  actionLabel: string;
  onPress: () => void;
}

export function AlertRow({ tone, message, actionLabel, onPress }: AlertRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${message}, ${actionLabel}`} onPress={onPress} style={styles.row}>
      <Icon source={tone === 'negative' ? ICONS.error : ICONS.warning} color={tone} size={18} />
      <Text variant="secondary" color={tone} style={styles.message}>
        {message}
      </Text>
      <Text variant="secondary" color="accent">
        {actionLabel}
      </Text>
      <Icon source={ICONS.chevronForward} size={16} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, padding: SPACING.xs, fontWeight: '600' },
}));
