import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Separator } from '../elements/separator';
import { Text } from '../elements/text';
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

const useStyles = createStyles((colors) => ({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flex: 1, fontWeight: '600' },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.lg },
}));
