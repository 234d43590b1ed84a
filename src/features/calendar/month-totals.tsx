import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LabelledAmount } from '../../components/amounts/labelled-amount';
import type { CalendarTotals } from '../../core/planning/calendar/get-calendar-month';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

export function MonthTotals({ totals }: { totals: CalendarTotals }): ReactElement {
  const t = useTranslator();
  return (
    <View style={useStyles().totals}>
      <LabelledAmount label={t('Income')} amount={totals.income} color="positive" />
      <LabelledAmount label={t('Bills')} amount={totals.bills} />
      <LabelledAmount label={t('Left to pay')} amount={totals.unpaidBills} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
