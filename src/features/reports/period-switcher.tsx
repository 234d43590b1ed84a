import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DateRow } from '../../components/pickers/date-row';
import { addMonths, getMonth, type Month } from '../../core/foundation/dates/month';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import {
  createMonthPeriod,
  formatPeriod,
  getFirstReportMonth,
  shiftPeriod,
  validatePeriod,
  type Period,
  type PeriodRejection,
} from '../../core/reports/period';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import { ErrorText } from '../../ui/elements/error-text';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const PERIOD_REJECTION_TEXTS: Record<PeriodRejection, LazyText> = {
  endsBeforeStart: (t) => t('The end date can’t be before the start date.'),
  previousPeriodTooEarly: (t) => t('Choose a shorter or more recent period.'),
};

interface PeriodSwitcherProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps through periods of one length, and opens a menu of other lengths. */
export function PeriodSwitcher({ period, onChange }: PeriodSwitcherProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { haptics, controls } = useServices();
  const today = useToday();
  const firstMonth = useBudgetQuery(getFirstReportMonth, getMonth(today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periodText = formatPeriod(t, period, useDisplayPreferences().dateFormat);
  const presetActions = listPresetPeriods(t, getMonth(today)).map(({ title, period: preset }) => ({
    title,
    isChecked: preset.startDate === period.startDate && preset.endDate === period.endDate,
    onSelect: () => onChange(preset),
  }));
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
      <controls.Menu
        label={t('{{period}}, choose period', { period: periodText })}
        sections={[presetActions, [customAction]]}
      >
        <View style={styles.title}>
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {periodText}
          </Text>
          <Icon source={ICONS.chevronDown} color="accent" size={14} />
        </View>
      </controls.Menu>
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

function listPresetPeriods(t: Translator, currentMonth: Month): { title: string; period: Period }[] {
  const january = `${currentMonth.slice(0, 4)}-01`;
  const currentYear = createMonthPeriod(january, addMonths(january, 11));
  return [
    { title: t('This Month'), period: createMonthPeriod(currentMonth) },
    { title: t('Last Month'), period: createMonthPeriod(addMonths(currentMonth, -1)) },
    { title: t('Last 3 Months'), period: createMonthPeriod(addMonths(currentMonth, -2), currentMonth) },
    { title: t('Last 6 Months'), period: createMonthPeriod(addMonths(currentMonth, -5), currentMonth) },
    { title: t('Last 12 Months'), period: createMonthPeriod(addMonths(currentMonth, -11), currentMonth) },
    { title: t('This Year'), period: currentYear },
    { title: t('Last Year'), period: shiftPeriod(currentYear, -1) },
  ];
}

interface CustomPeriodSheetProps {
  initialPeriod: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

function CustomPeriodSheet({ initialPeriod, onSelect, onClose }: CustomPeriodSheetProps): ReactElement {
  const t = useTranslator();
  const [period, setPeriod] = useState(initialPeriod);
  const validation = validatePeriod(period);

  function submitPeriod(): void {
    onClose();
    onSelect(period);
  }

  return (
    <Sheet title={t('Custom Dates')} onClose={onClose}>
      <ScrollScreen>
        <Section>
          <DateRow
            title={t('From', { context: 'date' })}
            date={period.startDate}
            onChange={(startDate) => setPeriod({ ...period, startDate })}
          />
          <DateRow
            title={t('To', { context: 'date' })}
            date={period.endDate}
            onChange={(endDate) => setPeriod({ ...period, endDate })}
          />
        </Section>
        {!validation.isOk && <ErrorText message={PERIOD_REJECTION_TEXTS[validation.rejection](t)} />}
      </ScrollScreen>
      <SavePanel label={t('Done')} isDisabled={!validation.isOk} onSave={submitPeriod} />
    </Sheet>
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
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
