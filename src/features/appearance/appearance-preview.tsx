import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import type { Appearance } from '../../core/storage/settings/appearance';
import { createStyles } from '../../ui/theme/create-styles';
import { COLORS, RADIUS, type Colors } from '../../ui/theme/theme';

const WIDTH = 80;
const HEIGHT = 144;
const ROW_OFFSETS = [58, 72, 86, 100];

interface AppearancePreviewProps {
  appearance: Appearance;
  isSelected: boolean;
}

/** A thumbnail of the Budget tab. That of System is half light and half dark. */
export function AppearancePreview({ appearance, isSelected }: AppearancePreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
      <Thumbnail colors={appearance === 'light' ? COLORS.light : COLORS.dark} />
      {appearance === 'system' && (
        <View style={styles.leadingHalf}>
          <Thumbnail colors={COLORS.light} />
        </View>
      )}
    </View>
  );
}

function Thumbnail({ colors }: { colors: Colors }): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={6} y={14} width={68} height={28} rx={6} fill={colors.surface} />
      <Rect x={12} y={20} width={20} height={3} rx={1.5} fill={colors.textSecondary} />
      <Rect x={12} y={28} width={40} height={8} rx={4} fill={colors.positive} />
      <Rect x={6} y={49} width={68} height={64} rx={6} fill={colors.surface} />
      {ROW_OFFSETS.map((y) => (
        <Fragment key={y}>
          <Rect x={12} y={y} width={24} height={4} rx={2} fill={colors.textSecondary} opacity={0.5} />
          <Rect x={54} y={y} width={14} height={4} rx={2} fill={colors.textSecondary} />
        </Fragment>
      ))}
      <Circle cx={65} cy={128} r={8} fill={colors.accent} />
    </Svg>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderWidth: 2, borderColor: colors.separator, borderRadius: RADIUS.card, overflow: 'hidden' },
  selectedFrame: { borderColor: colors.accent },
  leadingHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
}));
