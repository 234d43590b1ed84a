import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CustomPeriodSheet, listPresetActions } from '../../components/pickers/period-choices';
import { getMonth } from '../../core/foundation/dates/month';
import { formatPeriod, getFirstReportMonth, shiftPeriod, type Period } from '../../core/reports/period';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { TitleMenu } from './cards/title-menu';

interface PeriodSwitcherProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps through periods of one length, and opens a menu of other lengths. */
export function PeriodSwitcher({ period, onChange }: PeriodSwitcherProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { haptics } = useServices();
  const today = useToday();
  const firstMonth = useBudgetQuery(getFirstReportMonth, getMonth(today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periodText = formatPeriod(t, period, useDisplayPreferences().dateFormat);
  const presetActions = listPresetActions(t, getMonth(today), period, onChange);
  const customAction = { title: t('Custom Dates…'), onSelect: () => setIsSheetOpen(true) };

  function stepPeriod(direction: 1 | -1): void {
    haptics.playFeedback('selection');
    onChange(shiftPeriod(period, direction));
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        isRepeatable
        label={t('Earlier period')}
        icon={ICONS.chevronBack}
        isDisabled={period.startDate <= `${firstMonth}-01`}
        onPress={() => stepPeriod(-1)}
      />
      <TitleMenu
        title={periodText}
        label={t('{{period}}, choose period', { period: periodText })}
        sections={[presetActions, [customAction]]}
      />
      <IconButton
        isRepeatable
        label={t('Later period')}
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

const useStyles = createStyles(() => ({
  // The negative margin leaves room for two dates on a small screen.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
}));
