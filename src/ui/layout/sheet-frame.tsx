import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { BACKDROP_STYLE } from './overlay-sheet';
import { Text } from '../elements/text';
import { MAX_BAR_FONT_SCALE, SHEET_WIDTH, SPACING } from '../theme/theme';

interface SheetFrameProps {
  title: string;
  leadingButton: ReactNode;
  trailingButton?: ReactNode;
  /** A card is centered over a backdrop. Otherwise the frame fills its parent. Changing this remounts nothing. */
  isCard: boolean;
  children: ReactNode;
}

/** The header and outline of a form. */
export function SheetFrame({ title, leadingButton, trailingButton, isCard, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isCard ? [BACKDROP_STYLE, styles.backdrop] : styles.fill}>
      <SafeAreaProvider style={[styles.sheet, isCard && styles.card]}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
          <View style={styles.header}>
            <View style={styles.leadingSlot}>{leadingButton}</View>
            <Text
              role="heading"
              variant="headline"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.trailingSlot}>{trailingButton}</View>
          </View>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  sheet: { backgroundColor: colors.background },
  card: {
    width: SHEET_WIDTH,
    maxHeight: 800,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.separator,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  leadingSlot: { minWidth: 88, alignItems: 'flex-start' },
  title: { flex: 1, textAlign: 'center' },
  trailingSlot: { minWidth: 88, alignItems: 'flex-end' },
}));
