import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Icon, type IconSource } from '../elements/icon';
import { Text } from '../elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  'aria-label'?: string;
  onPress: () => void;
  icon?: IconSource;
  isSelected?: boolean;
}

export function Chip({ label, 'aria-label': ariaLabel = label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'accent';
  return (
    <Touchable aria-label={ariaLabel} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon source={icon} color={color} size={16} />}
        <Text variant="secondary" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  selectedChip: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '500' },
}));
