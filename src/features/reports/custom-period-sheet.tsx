import { useState, type ReactElement } from 'react';
import { DateRow } from '../../components/pickers/date-row';
import { validatePeriod, type Period, type PeriodRejection } from '../../core/reports/period';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { ErrorText } from '../../ui/elements/error-text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';
import { useTranslator } from '../../ui/use-translator';

const PERIOD_REJECTION_TEXTS: Record<PeriodRejection, LazyText> = {
  endsBeforeStart: (t) => t('The end date can’t be before the start date.'),
  previousPeriodTooEarly: (t) => t('Choose a shorter or more recent period.'),
};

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
    <Sheet
      title={t('Custom Dates')}
      onClose={onClose}
      action={{ label: t('Done'), onPress: submitPeriod, isDisabled: !validation.isOk }}
    >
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
    </Sheet>
  );
}
