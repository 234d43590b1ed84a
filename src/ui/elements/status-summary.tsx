import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from '../theme/theme';
import { useTheme } from '../theme/use-theme';

export interface StatusSummaryProps {
  tone: 'accent' | 'positive' | 'warning' | 'negative';
  icon: IconSource;
  title: string;
  message: string;
  /** The actions under the text. */
  children?: ReactNode;
}

/** A card that leads a screen with its state. */
export function StatusSummary({ tone, icon, title, message, children }: StatusSummaryProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
          <Icon source={icon} color={tone} size={28} />
        </View>
        <Text role="heading" aria-live="polite" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  badge: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
}));
