import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from '../elements/separator';
import { Text } from '../elements/text';
import { createStyles } from '../theme/create-styles';
import { RADIUS, SPACING } from '../theme/theme';

interface SectionProps {
  title?: string;
  /** Shown at the end of the title line, such as a subtotal. */
  trailing?: ReactNode;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function Section({ title, trailing, footer, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="secondary" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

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
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flex: 1, fontWeight: '600' },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.lg },
  row: { marginHorizontal: SPACING.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
