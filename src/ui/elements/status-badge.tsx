import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Text } from './text';
import { RADIUS, SPACING } from '../theme/theme';

export interface StatusBadgeProps {
  label: string;
  /** Only `warning` and `negative` have a fill, so that a list emphasizes what needs attention. */
  tone: 'neutral' | 'positive' | 'warning' | 'negative';
}

export function StatusBadge({ label, tone }: StatusBadgeProps): ReactElement {
  const styles = useStyles();
  const hasFill = tone === 'warning' || tone === 'negative';
  return (
    <View style={hasFill && [styles.pill, styles[tone]]}>
      <Text
        variant="caption"
        color={tone === 'neutral' ? 'textSecondary' : tone}
        style={tone !== 'neutral' && styles.emphasis}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.pill },
  warning: { backgroundColor: colors.warningFill },
  negative: { backgroundColor: colors.negativeFill },
  emphasis: { fontWeight: '600' },
}));
