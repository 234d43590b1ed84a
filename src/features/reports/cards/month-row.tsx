import { useState, type ReactElement } from 'react';
import { MonthPicker } from '../../../components/pickers/month-picker';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { addMonths, getMonth, type Month } from '../../../core/foundation/dates/month';
import { getFirstReportMonth } from '../../../core/reports/period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useToday } from '../../../hooks/runtime/use-today';
import { ListRow } from '../../../ui/lists/list-row';
import { useTranslator } from '../../../ui/use-translator';

const FUTURE_MONTH_COUNT = 12;

interface MonthRowProps {
  title: string;
  month: Month;
  onChange: (month: Month) => void;
}

/** A form row that chooses a month, from the budget's first one until a year from now. */
export function MonthRow({ title, month, onChange }: MonthRowProps): ReactElement {
  const t = useTranslator();
  const currentMonth = getMonth(useToday());
  const firstMonth = useBudgetQuery(getFirstReportMonth, currentMonth);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow title={title} value={formatMonth(t, month)} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <MonthPicker
          selectedMonth={month}
          range={{ firstMonth, lastMonth: addMonths(currentMonth, FUTURE_MONTH_COUNT) }}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
