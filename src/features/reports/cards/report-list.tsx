import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../../../core/foundation/errors/describe-error';
import { createStyles } from '../../../ui/theme/create-styles';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { SectionRow } from '../../../ui/lists/section';
import { Text } from '../../../ui/elements/text';
import { SPACING } from '../../../ui/theme/theme';
import { VirtualList } from '../../../ui/lists/virtual-list';
import { useTranslator } from '../../../ui/use-translator';

interface ReportListProps<Row> {
  /** Undefined until the report is calculated. */
  rows: Row[] | undefined;
  error?: Error | null;
  getRowKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactElement;
  /** The titles of the first and the last column. */
  headings: [start: string, end: string];
  footer: string;
  /** The controls and cards above the rows. */
  children?: ReactNode;
}

/** Renders the layout of a report. Its rows are virtualized, since a budget can have thousands of payees. */
export function ReportList<Row>({
  rows = [],
  error,
  getRowKey,
  renderRow,
  headings,
  footer,
  children,
}: ReportListProps<Row>): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {rows.length > 0 && (
            <View style={styles.headings}>
              {headings.map((heading, index) => (
                <Text key={index} role="heading" variant="secondary" color="textSecondary" style={styles.heading}>
                  {heading}
                </Text>
              ))}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={error && <EmptyState title={t('Can’t show this report')} message={describeError(t, error)} />}
      ListFooterComponent={
        rows.length > 0 ? (
          <Text variant="caption" color="textSecondary" style={styles.footer}>
            {footer}
          </Text>
        ) : null
      }
      renderItem={({ item, index }) => (
        <SectionRow index={index} rowCount={rows.length}>
          {renderRow(item, index)}
        </SectionRow>
      )}
    />
  );
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  headings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  heading: { fontWeight: '600' },
  footer: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
}));
