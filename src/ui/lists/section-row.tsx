import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Separator } from '../elements/separator';
import { RADIUS, SPACING } from '../theme/theme';

interface SectionRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `Section`. */
export function SectionRow({ index, rowCount, children }: SectionRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { marginHorizontal: SPACING.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
