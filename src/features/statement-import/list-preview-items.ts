import type { Translator } from '../../core/foundation/i18n/translator';
import type { ImportRecord } from '../../core/imports/import-entry';
import type { StatementPlan } from '../../core/imports/sources/statement/plan-statement-import';
import type { RecordResult } from '../../core/imports/sources/statement/prepare-statement-entries';
import type { SkippedRow } from '../../core/imports/sources/statement/read-statement';

const MAX_GROUP_ROW_COUNT = 500;

export type PreviewRow =
  | { type: 'record'; record: ImportRecord; isNew: boolean }
  | { type: 'skipped'; skippedRow: SkippedRow }
  | { type: 'more'; count: number };

export type PreviewItem = { type: 'heading'; title: string } | (PreviewRow & { index: number; rowCount: number });

/** Returns the records of every account of `plan` that have `result`. */
export function listPlanRecords({ accountPlans }: StatementPlan, result: RecordResult): ImportRecord[] {
  return accountPlans.flatMap(({ recordsByResult }) => recordsByResult[result]);
}

/** Returns the groups of the preview, those that need attention first. Records are listed newest first. */
export function listPreviewItems(t: Translator, plan: StatementPlan): PreviewItem[] {
  const createRecordGroup = (title: string, result: RecordResult): PreviewItem[] =>
    createGroup(title, listPlanRecords(plan, result).reverse(), (record) => ({
      type: 'record',
      record,
      isNew: result === 'new',
    }));
  return [
    ...createGroup(t('Skipped Rows'), plan.skippedRows, (skippedRow) => ({ type: 'skipped', skippedRow })),
    ...createRecordGroup(t('Possible Duplicates'), 'question'),
    ...createRecordGroup(t('New'), 'new'),
    ...createRecordGroup(t('Deleted Earlier'), 'deleted'),
    ...createRecordGroup(t('Deleted by a Rule'), 'discarded'),
    ...createRecordGroup(t('Matched'), 'matched'),
  ];
}

function createGroup<Value>(title: string, values: Value[], toRow: (value: Value) => PreviewRow): PreviewItem[] {
  const rows = values.slice(0, MAX_GROUP_ROW_COUNT).map(toRow);
  if (values.length > rows.length) {
    rows.push({ type: 'more', count: values.length - rows.length });
  }
  const items = rows.map((row, index) => ({ ...row, index, rowCount: rows.length }));
  return rows.length === 0 ? [] : [{ type: 'heading', title }, ...items];
}
