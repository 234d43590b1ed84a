import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { IncomeReport } from '../../core/reports/calculate-income-report';
import type { NetWorthReport } from '../../core/reports/calculate-net-worth-report';
import type { Comparison } from '../../core/reports/calculate-spending-report';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { CardHeadline, type HeadlineValues } from './cards/card-headline';

interface ReportHeadlineProps {
  title: string;
  /** Undefined until the report is calculated. */
  values: HeadlineValues | undefined;
  hasChevron?: boolean;
}

export function ReportHeadline({ title, values, hasChevron }: ReportHeadlineProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.titleLine}>
        <Text variant="secondary" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {hasChevron && <Icon source={ICONS.chevronForward} size={16} />}
      </View>
      {values && <CardHeadline {...values} />}
    </View>
  );
}

export function getSpendingHeadline({ current, previous }: Comparison, caption: string): HeadlineValues {
  return { amount: current.amount, difference: current.amount - previous.amount, caption };
}

export function getNetWorthHeadline(
  t: Translator,
  { netWorth, difference, differenceMonthCount }: NetWorthReport,
): HeadlineValues {
  return differenceMonthCount === 0
    ? { amount: netWorth, caption: t('Assets minus debts') }
    : {
        amount: netWorth,
        difference,
        caption: t('in {{count}} months', {
          count: differenceMonthCount,
          context: 'elapsed',
          defaultValue_one: 'in {{count}} month',
        }),
      };
}

export function getIncomeHeadline(t: Translator, { net, months }: IncomeReport): HeadlineValues {
  return {
    amount: net,
    caption: t('Income minus spending in {{count}} months', {
      count: months.length,
      defaultValue_one: 'Income minus spending in {{count}} month',
    }),
  };
}

const useStyles = createStyles(() => ({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontWeight: '600' },
}));
