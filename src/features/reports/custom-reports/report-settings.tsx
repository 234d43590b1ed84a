import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { DateRow } from '../../../components/pickers/date-row';
import type { PickerOption } from '../../../components/pickers/option-picker';
import { listTags } from '../../../core/domain/tags/list-tags';
import type { LazyText, Translator } from '../../../core/foundation/i18n/translator';
import { SORT_ORDERS, type CustomReport } from '../../../core/reports/custom-reports/custom-report';
import { listReportOptions } from '../../../core/reports/custom-reports/report-options';
import { VALUE_TITLES, type ChoiceKey } from '../../../core/reports/custom-reports/report-titles';
import {
  EXTENSIBLE_DATE_RANGES,
  resolveReportPeriod,
} from '../../../core/reports/custom-reports/resolve-report-period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useToday } from '../../../hooks/runtime/use-today';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import { MultiChoiceRow } from '../cards/multi-choice-row';

/** The option of the period list that stands for fixed dates. */
const CUSTOM_DATES_ID = 'custom';

interface ReportSettingsProps {
  report: CustomReport;
  onChange: (patch: Partial<CustomReport>) => void;
}

function listChoices<Key extends ChoiceKey>(
  t: Translator,
  key: Key,
  values: readonly CustomReport[Key][],
): PickerOption<CustomReport[Key]>[] {
  return values.map((id) => ({ id, title: VALUE_TITLES[key][id](t) }));
}

/** Chooses what a report adds up, and how it is drawn. */
export function ChartSettings({ report, onChange }: ReportSettingsProps): ReactElement {
  const t = useTranslator();
  const tags = useBudgetQuery(listTags).filter(({ isHidden }) => !isHidden);
  const options = { ...listReportOptions(report), sortOrder: SORT_ORDERS };
  const renderChoice = (title: string, key: ChoiceKey): ReactElement => (
    <ChoiceRow
      title={title}
      options={listChoices(t, key, options[key])}
      selectedId={report[key]}
      onSelect={(value) => onChange({ [key]: value })}
    />
  );
  return (
    <>
      <SegmentedControl
        label={t('Show')}
        options={[
          { id: 'total', title: t('Totals') },
          { id: 'time', title: t('Over Time') },
        ]}
        selectedId={report.mode}
        onSelect={(mode) => onChange({ mode })}
      />
      <Section>
        {renderChoice(t('Chart'), 'graphType')}
        {renderChoice(t('Split By'), 'grouping')}
        {report.grouping === 'Tag' && (
          <MultiChoiceRow
            title={t('Tags')}
            options={tags.map(({ id, name }) => ({ id, title: `#${name}` }))}
            selectedIds={report.tagIds.length > 0 ? report.tagIds : undefined}
            onChange={(tagIds = []) => onChange({ tagIds })}
          />
        )}
        {renderChoice(t('Amounts'), 'balanceType')}
        {report.grouping !== 'Interval' && renderChoice(t('Order'), 'sortOrder')}
      </Section>
    </>
  );
}

export function PeriodSettings({ report, onChange }: ReportSettingsProps): ReactElement {
  const t = useTranslator();
  const period = useBudgetQuery(resolveReportPeriod, useToday(), report);
  const options = listReportOptions(report);
  const { hasStaticDates, startDate, endDate, dateRange } = report;
  return (
    <Section>
      <ChoiceRow
        title={t('Interval')}
        options={listChoices(t, 'interval', options.interval)}
        selectedId={report.interval}
        onSelect={(interval) => onChange({ interval })}
      />
      <ChoiceRow<CustomReport['dateRange'] | typeof CUSTOM_DATES_ID>
        title={t('Period')}
        options={[
          // Actual can store a range that it does not offer for the interval.
          ...listChoices(t, 'dateRange', [...new Set([...options.dateRange, dateRange])]),
          { id: CUSTOM_DATES_ID, title: t('Custom Dates') },
        ]}
        selectedId={hasStaticDates ? CUSTOM_DATES_ID : dateRange}
        onSelect={(id) =>
          onChange(
            id === CUSTOM_DATES_ID ? { hasStaticDates: true, ...period } : { hasStaticDates: false, dateRange: id },
          )
        }
      />
      {hasStaticDates && (
        <DateRow
          title={t('From', { context: 'date' })}
          date={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
      )}
      {hasStaticDates && (
        <DateRow
          title={t('To', { context: 'date' })}
          date={endDate}
          onChange={(date) => onChange({ endDate: date, startDate: date < startDate ? date : startDate })}
        />
      )}
      {!hasStaticDates && EXTENSIBLE_DATE_RANGES.includes(dateRange) && (
        <SwitchRow
          title={dateRange.endsWith('week') ? t('Include This Week') : t('Include This Month')}
          value={report.includesCurrentInterval}
          onValueChange={(includesCurrentInterval) => onChange({ includesCurrentInterval })}
        />
      )}
    </Section>
  );
}

const SWITCHES = [
  { key: 'showsOffBudget', getTitle: (t) => t('Include Off-Budget Accounts') },
  { key: 'showsUncategorized', getTitle: (t) => t('Include Uncategorized and Transfers') },
  { key: 'showsHiddenCategories', getTitle: (t) => t('Include Hidden Categories') },
  { key: 'showsEmptyRows', getTitle: (t) => t('Show Empty Rows') },
  { key: 'trimsIntervals', getTitle: (t) => t('Trim Empty Intervals') },
] satisfies { key: keyof CustomReport; getTitle: LazyText }[];

export function RowSettings({ report, onChange }: ReportSettingsProps): ReactElement {
  const t = useTranslator();
  return (
    <Section>
      {SWITCHES.map(({ key, getTitle }) => (
        <SwitchRow
          key={key}
          title={getTitle(t)}
          value={report[key]}
          onValueChange={(isOn) => onChange({ [key]: isOn })}
        />
      ))}
    </Section>
  );
}
