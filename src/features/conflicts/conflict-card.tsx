import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatFieldChanges,
  type HistoryDetails,
  describeHistoryDetails,
} from '../../core/domain/history/history-details';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';

interface ConflictCardProps {
  title: string;
  details: HistoryDetails;
  explanation: string;
  /** The card's buttons. */
  children: ReactNode;
}

export function ConflictCard({ title, details, explanation, children }: ConflictCardProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const visibleDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount });
  const spokenDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount: describeAmount });
  const lines = [visibleDetails.summary.join(' · '), ...formatFieldChanges(t, visibleDetails.fieldChanges, 'visible')];
  const spokenLines = [...spokenDetails.summary, ...formatFieldChanges(t, spokenDetails.fieldChanges, 'spoken')];
  return (
    <View style={styles.card}>
      <View accessible aria-label={[title, ...spokenLines, explanation].join(', ')} style={styles.texts}>
        <Text variant="headline">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary">
            {line}
          </Text>
        ))}
        <Text variant="secondary" color="textSecondary">
          {explanation}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));
