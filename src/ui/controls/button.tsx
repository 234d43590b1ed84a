import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Text } from '../elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorRole } from '../theme/theme';
import { Touchable } from './touchable';
import { useTheme } from '../theme/use-theme';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'negative',
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
  isRepeatable?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  isRepeatable,
  maxFontScale = 2,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[LABEL_COLORS[variant]]} />}
      <Text
        variant={variant === 'plain' ? 'body' : 'headline'}
        color={LABEL_COLORS[variant]}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentFill },
  destructive: { backgroundColor: colors.negativeFill },
  plain: {},
}));
