import type { Translator } from '../../foundation/i18n/translator';
import { getDiagnosticCode } from '../logging/error-log';
import { getTranslator, type Runtime } from '../runtime';
import type { DiagnosticCheck, ReportRow } from './diagnostic-checks';

export interface ReportSection {
  title: string;
  rows: ReportRow[];
}

/** Runs one check. It never rejects, because a report is most needed when a part of the app is broken. */
export async function runDiagnosticCheck(
  runtime: Runtime,
  { getTitle, listRows }: DiagnosticCheck,
): Promise<ReportSection> {
  const t = getTranslator(runtime);
  const title = getTitle(t);
  try {
    return { title, rows: await listRows(t, runtime) };
  } catch (error) {
    return { title, rows: [{ label: t('Check failed'), value: getDiagnosticCode(error), isError: true }] };
  }
}

export function formatDiagnosticReport(t: Translator, sections: ReportSection[]): string {
  const blocks = sections.map(
    ({ title, rows }) => `${title}\n${rows.map(formatRow).join('\n') || t('Nothing to report')}`,
  );
  return [t('Budget diagnostic report'), ...blocks].join('\n\n');
}

function formatRow({ label, value, detail }: ReportRow): string {
  return `- ${label}: ${value}${detail === undefined ? '' : ` (${detail})`}`;
}
