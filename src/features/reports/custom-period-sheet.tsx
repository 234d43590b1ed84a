import { useState, type ReactElement } from 'react';
import { DateRow } from '../../components/pickers/date-row';
import { findPeriodError, type Period } from '../../core/reports/period';
import { ErrorText } from '../../ui/elements/error-text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';

interface CustomPeriodSheetProps {
  initialPeriod: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({ initialPeriod, onSelect, onClose }: CustomPeriodSheetProps): ReactElement {
  const [period, setPeriod] = useState(initialPeriod);
  const error = findPeriodError(period);

  function submitPeriod(): void {
    onClose();
    onSelect(period);
  }

  return (
    <Sheet
      title="Custom Dates"
      onClose={onClose}
      action={{ label: 'Done', onPress: submitPeriod, isDisabled: error !== null }}
    >
      <ScrollScreen>
        <Section>
          <DateRow title="From" date={period.startDate} onChange={(startDate) => setPeriod({ ...period, startDate })} />
          <DateRow title="To" date={period.endDate} onChange={(endDate) => setPeriod({ ...period, endDate })} />
        </Section>
        {error !== null && <ErrorText message={error} />}
      </ScrollScreen>
    </Sheet>
  );
}
