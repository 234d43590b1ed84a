import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { LabelledAmount } from '../../components/amounts/labelled-amount';
import type { AccountForecast } from '../../core/planning/calendar/forecast-balances';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Banner } from '../../ui/feedback/banner';
import { createStyles } from '../../ui/theme/create-styles';
import { ICONS } from '../../ui/elements/icons';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { describeShortfall } from './describe-shortfall';
import { ForecastChart } from './forecast-chart';

export function ForecastSummary({ forecast }: { forecast: AccountForecast }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const { startDate, endDate, startBalance, endBalance } = forecast;
  const warning = describeShortfall(t, forecast, startDate, dateFormat);
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <View style={styles.balances}>
          <LabelledAmount label={t('Today')} amount={startBalance} variant="title" />
          <LabelledAmount
            label={formatShortDate(t, endDate, startDate, dateFormat)}
            amount={endBalance}
            variant="title"
            style={isLargeText ? undefined : styles.endBalance}
          />
        </View>
        {!isHidden && forecast.steps.length > 0 && <ForecastChart forecast={forecast} />}
      </View>
      {!isHidden && warning !== null && <Banner tone="negative" icon={ICONS.error} message={warning} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  balances: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  endBalance: { alignItems: 'flex-end' },
}));
