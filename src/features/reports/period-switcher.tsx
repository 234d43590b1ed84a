import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addMonths, getMonth, type Month } from '../../core/foundation/dates/month';
import { getFirstReportMonth } from '../../core/reports/list-report-months';
import { createMonthPeriod, formatPeriod, shiftPeriod, type Period } from '../../core/reports/period';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { CustomPeriodSheet } from './custom-period-sheet';

interface PeriodSwitcherProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps through periods of one length, and opens a menu of other lengths. */
export function PeriodSwitcher({ period, onChange }: PeriodSwitcherProps): ReactElement {
  const styles = useStyles();
  const { haptics, controls } = useServices();
  const today = useToday();
  const firstMonth = useBudgetQuery(getFirstReportMonth, getMonth(today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periodText = formatPeriod(period, useDisplayPreferences().dateFormat);
  const presetActions = Object.entries(getPresetPeriods(getMonth(today))).map(([title, preset]) => ({
    title,
    isChecked: preset.startDate === period.startDate && preset.endDate === period.endDate,
    onSelect: () => onChange(preset),
  }));
  const customAction = { title: 'Custom Dates…', onSelect: () => setIsSheetOpen(true) };

  function stepPeriod(direction: 1 | -1): void {
    haptics.playFeedback('selection');
    onChange(shiftPeriod(period, direction));
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        isRepeatable
        label="Earlier period"
        icon={ICONS.chevronBack}
        isDisabled={period.startDate <= `${firstMonth}-01`}
        onPress={() => stepPeriod(-1)}
      />
      <controls.Menu label={`${periodText}, choose period`} sections={[presetActions, [customAction]]}>
        <View style={styles.title}>
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {periodText}
          </Text>
          <Icon source={ICONS.chevronDown} color="accent" size={14} />
        </View>
      </controls.Menu>
      <IconButton
        isRepeatable
        label="Later period"
        icon={ICONS.chevronForward}
        isDisabled={period.endDate >= today}
        onPress={() => stepPeriod(1)}
      />
      {isSheetOpen && (
        <CustomPeriodSheet initialPeriod={period} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function getPresetPeriods(currentMonth: Month): Record<string, Period> {
  const january = `${currentMonth.slice(0, 4)}-01`;
  const currentYear = createMonthPeriod(january, addMonths(january, 11));
  return {
    'This Month': createMonthPeriod(currentMonth),
    'Last Month': createMonthPeriod(addMonths(currentMonth, -1)),
    'Last 3 Months': createMonthPeriod(addMonths(currentMonth, -2), currentMonth),
    'Last 6 Months': createMonthPeriod(addMonths(currentMonth, -5), currentMonth),
    'Last 12 Months': createMonthPeriod(addMonths(currentMonth, -11), currentMonth),
    'This Year': currentYear,
    'Last Year': shiftPeriod(currentYear, -1),
  };
}

const useStyles = createStyles(() => ({
  // The negative margin leaves room for two dates on a small phone.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
