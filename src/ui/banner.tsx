import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { createStyles } from './create-styles';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { SPACING } from './theme';

interface BannerProps {
  tone: 'neutral' | 'warning' | 'negative';
  icon: IconSource;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'neutral' ? 'text' : tone;
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon source={icon} color={color} size={18} />
      <Text variant="secondary" color={color} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  message: { flex: 1, padding: SPACING.sm },
  neutral: { backgroundColor: colors.separator },
  warning: { backgroundColor: colors.warningFill },
  negative: { backgroundColor: colors.negativeFill },
}));
