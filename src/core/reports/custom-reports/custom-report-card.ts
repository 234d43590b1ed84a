import { type } from 'arktype';
import type { Translator } from '../../foundation/i18n/translator';
import type { CardDump, CardType } from '../cards/card-type';
import {
  calculateAverage,
  calculateCustomReport,
  getCellAmount,
  type CustomReportResult,
} from './calculate-custom-report';
import { listReportNames, readCustomReport, type ReportRejection } from './stored-reports';

/** `id` is that of a row in `custom_reports`, which several cards can share. */
const metaSchema = type({ id: 'string' });

export type CustomReportMeta = typeof metaSchema.infer;

export type CustomReportData = CustomReportResult | { period: null; rejection: ReportRejection };

export const CUSTOM_REPORT_CARD: CardType<CustomReportMeta, CustomReportData> = {
  getDefaultName: (t) => t('Custom Report'),
  findName: (database, meta) => listReportNames(database).find(({ id }) => id === meta.id)?.name ?? null,
  metaSchema,
  async calculateData(context, { id }) {
    const report = readCustomReport(context.database, id);
    return report.isOk ? calculateCustomReport(context, report.value) : { period: null, rejection: report.rejection };
  },
  createDump: (data, t) =>
    data.period === null
      ? { figures: {}, series: {}, text: describeReportRejection(t, data.rejection) }
      : dumpReport(data),
};

export function describeReportRejection(t: Translator, rejection: ReportRejection): string {
  return rejection === 'deleted'
    ? t('This custom report has been deleted.')
    : t('This card has a setting that this app doesn’t know. Open it in Actual.');
}

function dumpReport(result: CustomReportResult): CardDump {
  const { report, range, intervals, total } = result;
  const buckets = report.grouping === 'Interval' ? [] : result.buckets;
  const groups = buckets.filter(({ children }) => children.length > 0);
  const rows = buckets.flatMap((bucket) => (groups.includes(bucket) ? bucket.children : bucket));
  const cells = (report.mode === 'time' ? rows : []).flatMap((row) =>
    intervals.map(({ key }) => [`cell/${row.name}/${key}`, getCellAmount(row, key, report)]),
  );
  return {
    range,
    figures: { total, ...(report.graphType === 'TableGraph' && { average: calculateAverage(total, result) }) },
    series: Object.fromEntries([
      ...groups.map(({ name, amount }) => [`group/${name}`, amount]),
      ...rows.map(({ name, amount }) => [`row/${name}`, amount]),
      ...intervals.map(({ key, amount }) => [`interval/${key}`, amount]),
      ...cells,
    ]),
    rowOrder: rows.map(({ name }) => name),
  };
}
