import type { ReactElement } from 'react';
import { getMonth } from '../../core/foundation/dates/month';
import { listReportMonths } from '../../core/reports/period';
import { createSlidingTimeFrame } from '../../core/reports/time-frame';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useToday } from '../../hooks/runtime/use-today';
import { useTranslator } from '../../ui/use-translator';
import { CardReport } from './dashboard/card-report';

const MAX_INITIAL_MONTH_COUNT = 12;

/** The full view of a net worth card that is not stored, so that it is available whatever the dashboard holds. */
export function NetWorthScreen(): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const months = useBudgetQuery(listReportMonths, getMonth(today), MAX_INITIAL_MONTH_COUNT);
  const timeFrame = createSlidingTimeFrame(today, months.length);
  return <CardReport name={t('Net Worth')} definition={{ typeId: 'net-worth-card', meta: { timeFrame } }} />;
}
