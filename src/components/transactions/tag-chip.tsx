import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTags } from '../../hooks/domain/use-tags';
import { createStyles } from '../../ui/theme/create-styles';
import { getContrastingTextColor } from '../../ui/theme/get-contrasting-text-color';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';

interface TagChipProps {
  /** Without the `#`. */
  name: string;
  /** Overrides the tag's stored color. Null is the default color. */
  color?: string | null;
  size?: 'small' | 'large';
}

export function TagChip({ name, color, size = 'small' }: TagChipProps): ReactElement {
  const styles = useStyles();
  const storedColor = useTags().find((tag) => tag.name === name)?.color ?? null;
  const backgroundColor = color === undefined ? storedColor : color;
  return (
    <View style={[styles.chip, styles[size], backgroundColor !== null && { backgroundColor }]}>
      <Text
        variant={size === 'small' ? 'caption' : 'secondary'}
        color="accent"
        numberOfLines={1}
        style={[styles.name, backgroundColor !== null && { color: getContrastingTextColor(backgroundColor) }]}
      >
        {`#${name}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chip: { flexShrink: 1, maxWidth: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  small: { paddingHorizontal: SPACING.sm },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  name: { fontWeight: '500' },
}));
