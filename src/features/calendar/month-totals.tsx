import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LabelledAmount } from '../../components/amounts/labelled-amount';
import type { CalendarTotals } from '../../core/planning/calendar/get-calendar-month';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';

export function MonthTotals({ totals }: { totals: CalendarTotals }): ReactElement {
  return (
    <View style={useStyles().totals}>
      <LabelledAmount label="Income" amount={totals.income} color="positive" />
      <LabelledAmount label="Bills" amount={totals.bills} />
      <LabelledAmount label="Left to pay" amount={totals.unpaidBills} />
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
