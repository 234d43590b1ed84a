import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../core/encoding/format-count';
import { useSyncProblem } from '../../hooks/use-sync-problem';
import { createStyles } from '../../ui/create-styles';
import { Icon, type IconSource } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, type ColorRole } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { RemedyControls } from './remedy-controls';

const APPEARANCES = {
  synced: { icon: ICONS.check, color: 'positive', fill: 'positiveFill' },
  unsent: { icon: { ios: 'arrow.triangle.2.circlepath', material: 'sync' }, color: 'accent', fill: 'accentFill' },
  offline: { icon: { ios: 'wifi.slash', material: 'cloud_off' }, color: 'textSecondary', fill: 'background' },
  warning: { icon: ICONS.warning, color: 'warning', fill: 'warningFill' },
  error: { icon: ICONS.error, color: 'negative', fill: 'negativeFill' },
} satisfies Record<string, { icon: IconSource; color: ColorRole; fill: ColorRole }>;

/** The state of sync, with the cause and remedy of any problem. */
export function StatusCard({ unsentCount }: { unsentCount: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const problem = useSyncProblem();
  const status = problem?.severity ?? (unsentCount === 0 ? 'synced' : 'unsent');
  const titles = {
    synced: 'Up to date',
    unsent: `${formatCount(unsentCount, 'change')} to send`,
    offline: 'Offline',
    warning: 'Check the clock',
    error: 'Not syncing',
  };
  const { icon, color, fill } = APPEARANCES[status];
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
          <Icon source={icon} color={color} size={28} />
        </View>
        <Text role="heading" aria-live="polite" variant="title" style={styles.text}>
          {titles[status]}
        </Text>
        {problem !== null && (
          <>
            <Text style={styles.text}>{problem.cause}</Text>
            <Text variant="secondary" color="textSecondary" style={styles.text}>
              {problem.advice}
            </Text>
          </>
        )}
      </View>
      <RemedyControls remedy={problem?.remedy ?? 'retry'} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  badge: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
}));
