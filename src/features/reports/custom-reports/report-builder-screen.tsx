import { useState, type ReactElement, type ReactNode } from 'react';
import { ChartCard } from '../../../components/charts/chart-card';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import type { CalendarDate } from '../../../core/foundation/dates/calendar-date';
import { describeError, describeErrorCode } from '../../../core/foundation/errors/describe-error';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { getCardFilter } from '../../../core/reports/cards/card-filter';
import {
  calculateCustomReport,
  type CustomReportResult,
} from '../../../core/reports/custom-reports/calculate-custom-report';
import {
  createDefaultReport,
  customReportSchema,
  type CustomReport,
} from '../../../core/reports/custom-reports/custom-report';
import { describeReportRejection } from '../../../core/reports/custom-reports/custom-report-card';
import { changeReport, diffReports } from '../../../core/reports/custom-reports/report-options';
import {
  createCustomReport,
  listReportNames,
  readCustomReport,
  updateCustomReport,
  validateReportName,
} from '../../../core/reports/custom-reports/stored-reports';
import { addCard, deleteReportWithCards } from '../../../core/reports/dashboards/card-commands';
import { listPages } from '../../../core/reports/dashboards/list-pages';
import { formatPeriod } from '../../../core/reports/period';
import { Change } from '../../../core/storage/changes/change';
import { Database } from '../../../core/storage/database/database';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useForm } from '../../../hooks/input/use-form';
import { useToday } from '../../../hooks/runtime/use-today';
import { Button } from '../../../ui/controls/button';
import { TextField } from '../../../ui/controls/text-field';
import { ErrorText } from '../../../ui/elements/error-text';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { SavePanel } from '../../../ui/layout/save-panel';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';
import { FilterSection } from '../cards/filter-section';
import { ReportSummary } from './custom-report-view';
import { ChartSettings, PeriodSettings, RowSettings } from './report-settings';

/** Builds a report and adds its card to the page `pageId`, or adds the card of a saved report. */
export function NewReportScreen({ pageId }: { pageId: string | undefined }): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const { runUndoableCommand } = useBudgetCommands();
  const [firstPage] = useBudgetQuery(listPages);
  const savedReports = useBudgetQuery(listReportNames);
  const addReportCard = (change: Change, id: string): string =>
    addCard(change, pageId ?? firstPage.id, 'custom-report', { id });

  function addSavedReport(reportId: string): unknown {
    const name = savedReports.find(({ id }) => id === reportId)?.name ?? '';
    return runUndoableCommand({ type: 'addDashboardCard', name }, (change) => addReportCard(change, reportId));
  }

  return (
    <ReportForm
      reportId={null}
      storedReport={createDefaultReport(today)}
      saveReport={(report) =>
        runUndoableCommand({ type: 'addDashboardCard', name: report.name }, (change) =>
          addReportCard(change, createCustomReport(change, report)),
        )
      }
      renderAction={(submitForm) =>
        savedReports.length > 0 && (
          <Section>
            <ChoiceRow
              title={t('Add a Saved Report Instead')}
              options={savedReports.map(({ id, name }) => ({ id, title: name }))}
              selectedId=""
              onSelect={(reportId) => submitForm(() => addSavedReport(reportId))}
            />
          </Section>
        )
      }
    />
  );
}

export function EditReportScreen({ reportId }: { reportId: string }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  // The form keeps its input when a sync changes or deletes the report.
  const [storedReport] = useState(useBudgetQuery(readCustomReport, reportId));
  if (!storedReport.isOk) {
    return (
      <EmptyState title={t('Can’t show this report')} message={describeReportRejection(t, storedReport.rejection)} />
    );
  }
  const deleteReport = (): unknown =>
    runUndoableCommand({ type: 'deleteCustomReport', name: storedReport.value.name }, (change) =>
      deleteReportWithCards(change, reportId),
    );
  return (
    <ReportForm
      reportId={reportId}
      storedReport={storedReport.value}
      saveReport={({ name }, patch) =>
        runUndoableCommand({ type: 'editDashboardCard', name }, (change) => updateCustomReport(change, reportId, patch))
      }
      renderAction={(submitForm) => (
        <Button variant="destructive" label={t('Delete Report')} onPress={() => submitForm(deleteReport)} />
      )}
    />
  );
}

interface ReportFormProps {
  /** Null for a new report. */
  reportId: string | null;
  storedReport: CustomReport;
  /** `patch` has only the changed settings. Returns null when the command fails. */
  saveReport: (report: CustomReport, patch: Partial<CustomReport>) => unknown;
  /** Renders the form's last control, which can close the form through `submitForm`. */
  renderAction: (submitForm: (runCommand: () => unknown) => void) => ReactNode;
}

function ReportForm({ reportId, storedReport, saveReport, renderAction }: ReportFormProps): ReactElement {
  const t = useTranslator();
  const [report, setReport] = useState(storedReport);
  const patch = diffReports(storedReport, report);
  const { submitForm } = useForm(Object.keys(patch).length > 0);
  const nameValidation = useBudgetQuery(validateReportName, report.name, reportId);
  const isNameKept = reportId !== null && patch.name === undefined;
  const nameError = nameValidation.isOk || isNameKept ? undefined : describeErrorCode(t, nameValidation.rejection);
  const isValid = customReportSchema.allows(report);
  const changeSettings = (values: Partial<CustomReport>): void =>
    setReport((previous) => changeReport(previous, values));
  return (
    <>
      <ScrollScreen>
        <TextField label={t('Name')} value={report.name} onChangeText={(name) => changeSettings({ name })} />
        <ChartSettings report={report} onChange={changeSettings} />
        {isValid && <ReportPreview report={{ ...report, name: '' }} />}
        <PeriodSettings report={report} onChange={changeSettings} />
        <FilterSection title={t('Filter')} filter={getCardFilter(report)} onChange={changeSettings} />
        <RowSettings report={report} onChange={changeSettings} />
        {renderAction(submitForm)}
      </ScrollScreen>
      <SavePanel
        isDisabled={!isValid || nameError !== undefined}
        hint={isValid ? nameError : t('Correct the settings above.')}
        onSave={() => submitForm(() => saveReport(report, patch))}
      />
    </>
  );
}

function calculatePreview(
  database: Database,
  signal: AbortSignal,
  t: Translator,
  today: CalendarDate,
  report: CustomReport,
): Promise<CustomReportResult> {
  return calculateCustomReport({ database, signal, t, today }, report);
}

function ReportPreview({ report }: { report: CustomReport }): ReactElement | null {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { data, error } = useBudgetScan(calculatePreview, t, useToday(), report);
  if (error !== null) {
    return <ErrorText message={describeError(t, error)} />;
  }
  return data === undefined ? null : (
    <ChartCard title={formatPeriod(t, data.period, dateFormat)}>
      <ReportSummary result={data} />
    </ChartCard>
  );
}
