import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/ui/controls/controls';

export function BrowserDatePicker({ date, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Choose a date"
      defaultValue={date}
      onChange={({ target }) => target.value >= '1000' && onSelect(target.value)}
      style={{ margin: 16, padding: 8, fontSize: 17 }}
    />
  );
}
