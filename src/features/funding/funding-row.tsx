import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { FundingStatus } from '../../core/planning/funding/list-funding-statuses';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { describeFundingRuns, describeFundingTerms } from './describe-funding';

const PENDING_ICON: IconSource = { ios: 'clock', material: 'schedule' };

interface FundingRowProps {
  automation: FundingStatus;
  onPress: () => void;
}

export function FundingRow({ automation, onPress }: FundingRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const title = automation.targetName ?? t('Deleted category');
  const termsText = describeFundingTerms(t, automation);
  const isPaused = automation.nextRunDate === null;
  const statusColor = isPaused ? 'warning' : 'textSecondary';
  const runIcon = automation.hasRun ? ICONS.check : PENDING_ICON;
  return (
    <Touchable
      aria-label={`${title}, ${describeAmount(automation.amount)}, ${termsText}, ${describeFundingRuns(t, automation, today, dateFormat, describeAmount)}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={!isLargeText && styles.line}>
          <Text numberOfLines={2} style={!isLargeText && styles.lineText}>
            {title}
          </Text>
          <AmountText amount={automation.amount} />
        </View>
        <Text variant="secondary" color="textSecondary">
          {termsText}
        </Text>
        <View style={styles.line}>
          <Icon source={isPaused ? ICONS.warning : runIcon} color={statusColor} size={14} />
          <Text variant="caption" color={statusColor} style={styles.lineText}>
            {describeFundingRuns(t, automation, today, dateFormat, formatAmount)}
          </Text>
        </View>
      </View>
      <Icon source={ICONS.chevronForward} size={16} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineText: { flex: 1 },
}));
