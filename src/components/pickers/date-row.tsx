import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';

interface DateRowProps {
  title: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onPress?: () => void;
}

/** A form row that opens the system date picker. */
export function DateRow({ title, date, onChange, onPress }: DateRowProps): ReactElement {
  const t = useTranslator();
  const { DatePicker } = useServices().controls;
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    setIsPickerOpen(!isPickerOpen);
    onPress?.();
  }

  return (
    <>
      <ListRow title={title} value={formatRelativeDate(t, date, today, dateFormat)} onPress={togglePicker} />
      {isPickerOpen && <DatePicker date={date} onSelect={onChange} onDismiss={() => setIsPickerOpen(false)} />}
    </>
  );
}
