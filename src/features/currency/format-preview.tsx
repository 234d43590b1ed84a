import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

export function FormatPreview({ amountText, dateText }: { amountText: string; dateText: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <Text variant="caption" color="textSecondary">
        Example
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.figures}>
        {amountText}
      </Text>
      <Text color="textSecondary" style={styles.figures}>
        {dateText}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  preview: { alignItems: 'center', gap: SPACING.xs },
  figures: { fontVariant: ['tabular-nums'] },
}));
