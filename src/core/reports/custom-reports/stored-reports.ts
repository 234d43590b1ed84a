import { type } from 'arktype';
import { AppError } from '../../foundation/errors/app-error';
import { createRejection, createSuccess, throwIfRejected, type Result } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import { parseJson } from '../../foundation/text/parse-json';
import type { Change, RowValues } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { customReportSchema, type CustomReport } from './custom-report';

export type ReportRejection = 'deleted' | 'unsupportedOption';

type ReportRow = Required<RowValues<'custom_reports'>>;

const TEXT_COLUMNS = [
  ['mode', 'mode'],
  ['graphType', 'graph_type'],
  ['grouping', 'group_by'],
  ['balanceType', 'balance_type'],
  ['interval', 'interval'],
  ['sortOrder', 'sort_by'],
  ['startDate', 'start_date'],
  ['endDate', 'end_date'],
  ['dateRange', 'date_range'],
  ['conditionsOp', 'conditions_op'],
] as const;

const FLAG_COLUMNS = [
  ['hasStaticDates', 'date_static'],
  ['includesCurrentInterval', 'include_current'],
  ['showsEmptyRows', 'show_empty'],
  ['showsOffBudget', 'show_offbudget'],
  ['showsHiddenCategories', 'show_hidden'],
  ['showsUncategorized', 'show_uncategorized'],
  ['trimsIntervals', 'trim_intervals'],
] as const;

const metadataSchema = type({ 'tagScope?': type({ mode: "'all'" }).or({ mode: "'selected'", tagIds: 'string[]' }) });

function findReportRow(database: Database, reportId: string): ReportRow | null {
  return database.selectRow<ReportRow>('SELECT * FROM custom_reports WHERE id = ? AND tombstone = 0', [reportId]);
}

/** Returns null when the cell is corrupt or has an unknown tag scope. */
function parseMetadata({ metadata }: ReportRow): typeof metadataSchema.infer | null {
  return metadata === null || metadata === 'null' ? {} : parseJson(metadata, metadataSchema);
}

export function listReportNames(database: Database): { id: string; name: string }[] {
  return database.selectRows(
    "SELECT id, CAST(IFNULL(name, '') AS TEXT) AS name FROM custom_reports WHERE tombstone = 0 ORDER BY 2 COLLATE NOCASE",
  );
}

export function readCustomReport(database: Database, reportId: string): Result<CustomReport, ReportRejection> {
  const row = findReportRow(database, reportId);
  if (row === null) {
    return createRejection('deleted');
  }
  const metadata = parseMetadata(row);
  const report = customReportSchema({
    ...Object.fromEntries(TEXT_COLUMNS.map(([key, column]) => [key, row[column]])),
    ...Object.fromEntries(FLAG_COLUMNS.map(([key, column]) => [key, row[column] === 1])),
    name: row.name ?? '',
    // Early releases stored a month, which Actual reads as its first day.
    startDate: `${row.start_date}-01`.slice(0, 10),
    endDate: `${row.end_date}-01`.slice(0, 10),
    conditions: row.conditions === null ? [] : parseJson(row.conditions, type('unknown')),
    conditionsOp: row.conditions_op ?? 'and',
    tagIds: metadata && (metadata.tagScope?.mode === 'selected' ? metadata.tagScope.tagIds : []),
  });
  return report instanceof type.errors ? createRejection('unsupportedOption') : createSuccess(report);
}

/** `reportId` is null for a new report. */
export function validateReportName(database: Database, name: string, reportId: string | null): NameValidation {
  return validateName(
    name,
    listReportNames(database).filter(({ id }) => id !== reportId),
  );
}

/** Stores `report` and returns its id. It writes every setting, because the columns' defaults differ from the editor's. */
export function createCustomReport(change: Change, report: CustomReport): string {
  throwIfRejected(validateReportName(change.database, report.name, null));
  return change.insertRow('custom_reports', toColumns(report, {}));
}

/** Writes only the settings in `patch`, so that another device's changes to the others stay. */
export function updateCustomReport(change: Change, reportId: string, patch: Partial<CustomReport>): void {
  const row = findReportRow(change.database, reportId);
  if (row === null) {
    throw new AppError('rowDeleted', `Custom report ${reportId} is deleted`);
  }
  if (patch.name !== undefined) {
    throwIfRejected(validateReportName(change.database, patch.name, reportId));
  }
  change.updateRow('custom_reports', reportId, toColumns(patch, parseMetadata(row) ?? {}));
}

function toColumns(patch: Partial<CustomReport>, storedMetadata: object): RowValues<'custom_reports'> {
  const { name, conditions, tagIds } = patch;
  const tagScope = tagIds?.length ? { mode: 'selected', tagIds } : { mode: 'all' };
  const columns: RowValues<'custom_reports'> = {
    name: name?.trim(),
    conditions: conditions && JSON.stringify(conditions),
    metadata: tagIds && JSON.stringify({ ...storedMetadata, tagScope }),
  };
  for (const [key, column] of TEXT_COLUMNS) {
    columns[column] = patch[key];
  }
  for (const [key, column] of FLAG_COLUMNS.filter(([key]) => key in patch)) {
    columns[column] = patch[key] ? 1 : 0;
  }
  return columns;
}
