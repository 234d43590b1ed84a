import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';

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
      <View style={styles.texts}>
        <Text variant="secondary" color={tone} style={styles.message}>
          {message}
        </Text>
        <Text variant="secondary" color="accent">
          {actionLabel}
        </Text>
      </View>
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingStart: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  message: { maxWidth: '100%', fontWeight: '600' },
}));
