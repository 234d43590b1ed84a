import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../controls/button';
import { createStyles } from '../theme/create-styles';
import { Icon, type IconSource } from '../elements/icon';
import { Text } from '../elements/text';
import { SPACING } from '../theme/theme';
import { useIsLargeText } from '../theme/use-is-large-text';

interface BannerProps {
  tone: 'neutral' | 'warning' | 'negative';
  icon: IconSource;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'neutral' ? 'text' : tone;
  const isLargeText = useIsLargeText();

  // iOS has no live regions.
  useEffect(() => {
    if (tone === 'negative') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <View style={[!isLargeText && styles.inlineBanner, styles[tone]]}>
      <View style={styles.content}>
        <Icon source={icon} color={color} size={18} />
        <Text variant="secondary" color={color} aria-live="polite" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  inlineBanner: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  message: { flex: 1, padding: SPACING.sm },
  neutral: { backgroundColor: colors.separator },
  warning: { backgroundColor: colors.warningFill },
  negative: { backgroundColor: colors.negativeFill },
}));
