import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { SPACING } from '../theme/theme';
import { useReadableWidth } from '../theme/use-readable-width';

/** A panel docked under a screen's content, for the keypad or the main actions. */
export function BottomPanel({ children }: { children: ReactNode }): ReactElement {
  const readableWidth = useReadableWidth();
  const styles = useStyles();
  return (
    <View style={[styles.panel, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={[readableWidth, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.sm, gap: SPACING.xs },
}));
