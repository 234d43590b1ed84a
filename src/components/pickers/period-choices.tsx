import { useState, type ReactElement } from 'react';
import { addMonths, type Month } from '../../core/foundation/dates/month';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import {
  createMonthPeriod,
  shiftPeriod,
  validatePeriod,
  type Period,
  type PeriodRejection,
} from '../../core/reports/period';
import type { MenuAction } from '../../ui/controls/controls';
import { ErrorText } from '../../ui/elements/error-text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { DateRow } from './date-row';

const PERIOD_REJECTION_TEXTS: Record<PeriodRejection, LazyText> = {
  endsBeforeStart: (t) => t('The end date can’t be before the start date.'),
  previousPeriodTooEarly: (t) => t('Choose a shorter or more recent period.'),
};

/** Returns a menu item for each common period. The one that equals `selectedPeriod` is checked. */
export function listPresetActions(
  t: Translator,
  currentMonth: Month,
  selectedPeriod: Partial<Period>,
  onSelect: (period: Period) => void,
): MenuAction[] {
  return listPresetPeriods(t, currentMonth).map(({ title, period }) => ({
    title,
    isChecked: period.startDate === selectedPeriod.startDate && period.endDate === selectedPeriod.endDate,
    onSelect: () => onSelect(period),
  }));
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

export function CustomPeriodSheet({ initialPeriod, onSelect, onClose }: CustomPeriodSheetProps): ReactElement {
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
