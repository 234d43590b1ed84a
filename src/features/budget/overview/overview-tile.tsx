import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/theme';
import { useFontScale } from '../../../ui/theme/use-is-large-text';

/** At a font scale of 1. It truncates a note, and fits every amount. */
const MAX_WIDTH = 220;

export type TileTone = 'negative' | 'warning' | 'neutral';

interface OverviewTileProps {
  tone: TileTone;
  title: string;
  detail: string;
  'aria-label': string;
  onPress: () => void;
}

/** A two-line button in the row under the summary. */
export function OverviewTile({ tone, title, detail, ...touchableProps }: OverviewTileProps): ReactElement {
  const styles = useStyles();
  const maxWidth = MAX_WIDTH * useFontScale();
  const titleColor = tone === 'neutral' ? 'textSecondary' : tone;
  return (
    <Touchable {...touchableProps} style={[styles.tile, styles[tone], { maxWidth }]}>
      <Text variant="caption" color={titleColor} numberOfLines={1}>
        {title}
      </Text>
      <View style={styles.detailLine}>
        <Text
          variant="secondary"
          color={tone === 'neutral' ? 'text' : tone}
          numberOfLines={1}
          maxFontSizeMultiplier={2}
          style={styles.detail}
        >
          {detail}
        </Text>
        <Icon source={ICONS.chevronForward} color={titleColor} size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detail: { flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
  negative: { backgroundColor: colors.negativeFill },
  warning: { backgroundColor: colors.warningFill },
  neutral: { backgroundColor: colors.surface },
}));
