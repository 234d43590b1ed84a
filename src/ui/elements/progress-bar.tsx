import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { RADIUS, type ColorRole } from '../theme/theme';
import { useTheme } from '../theme/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  /** Without a label the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'accent', label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={styles.track} />
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 4 },
  track: { position: 'absolute', inset: 0, opacity: 0.6, borderRadius: RADIUS.pill, backgroundColor: colors.separator },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
