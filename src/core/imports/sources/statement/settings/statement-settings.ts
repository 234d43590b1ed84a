import { type } from 'arktype';
import {
  findSharedEntity,
  listSharedEntities,
  setSharedEntity,
  type SharedEntityType,
} from '../../../../domain/preferences/shared-entities';
import type { Change } from '../../../../storage/changes/change';
import { deriveId } from '../../../../storage/changes/row-id';
import type { Database } from '../../../../storage/database/database';
import { maskCardNumbers } from '../../../mask-card-numbers';
import type { ColumnLayout, ColumnMapping } from '../mapping/column-mapping';
import { listRecordLayouts } from '../mapping/detect-mappings';
import { hasFixedColumns, hasLocalFormats, type StatementTable } from '../mapping/statement-table';
import {
  findColumnNamesJson,
  getColumnName,
  saveActualLayout,
  saveDateOrder,
  saveSign,
} from './actual-file-preferences';

/** The columns that Actual's preferences have no field for. */
export const EXTRA_ROLES = ['fee', 'payer', 'currency', 'account'] as const;

const MAX_SOURCE_KEY_COUNT = 8;

const settingsSchema = type({
  /** See `getSourceKey`. The latest is last. */
  sourceKeys: 'string[]',
  'currency?': 'string',
  'decimalMark?': "'.' | ',' | 'implied'",
  /** Whether the amounts of an OFX file apply as written when its debits are positive. */
  'keepsOfxSigns?': 'boolean',
  /** It completes the `csv-mappings` preference while that equals `columnNamesJson`. */
  'layout?': {
    columnNamesJson: 'string | null',
    extraColumnNames: { '[string]': 'string | null' },
    isUnsignedOutflow: 'boolean',
    hasDirectionWords: 'boolean',
  },
});

/** What is remembered about an account's files, beyond Actual's own preferences. */
export type StatementSettings = typeof settingsSchema.infer;

const STATEMENT_SETTINGS: SharedEntityType<StatementSettings> = { name: 'statement_import', schema: settingsSchema };

export function getStatementSettings(database: Database, accountId: string): StatementSettings {
  return findSharedEntity(database, STATEMENT_SETTINGS, accountId) ?? { sourceKeys: [] };
}

/** Identifies a bank's kind of export and the account `fileAccount` in it, without a full card number. */
function getSourceKey({ format, header, columns }: StatementTable, fileAccount: string): string {
  return `${deriveId(format, ...(header?.cells ?? [String(columns.length)]))}:${maskCardNumbers(fileAccount)}`;
}

/** Returns the accounts that have received `fileAccount` from a file like `table`. */
export function listRememberedAccountIds(database: Database, table: StatementTable, fileAccount: string): string[] {
  const sourceKey = getSourceKey(table, fileAccount);

  return listSharedEntities(database, STATEMENT_SETTINGS).flatMap(({ id, value }) =>
    value.sourceKeys.includes(sourceKey) ? id : [],
  );
}

export interface StatementReading {
  table: StatementTable;
  /** They all read `table` alike, so a value in which they differ is still unknown. */
  mappings: [ColumnMapping, ...ColumnMapping[]];
  currency: string | undefined;
}

/** Remembers for `accountId` how `reading.table` was read, and that it received `fileAccount`. */
export function saveStatementSettings(
  change: Change,
  accountId: string,
  fileAccount: string,
  reading: StatementReading,
): void {
  const { table, mappings, currency } = reading;
  const [mapping] = mappings;
  const isKnown = (field: 'dateOrder' | 'decimalMark'): boolean =>
    mappings.every((other) => other[field] === mapping[field]);
  const sourceKey = getSourceKey(table, fileAccount);
  const settings = getStatementSettings(change.database, accountId);
  settings.sourceKeys = [...new Set([...settings.sourceKeys, sourceKey])].slice(-MAX_SOURCE_KEY_COUNT);
  settings.currency = currency ?? settings.currency;
  if (hasLocalFormats(table) && isKnown('dateOrder')) {
    saveDateOrder(change, accountId, table, mapping);
  }
  if (hasLocalFormats(table) && isKnown('decimalMark')) {
    settings.decimalMark = mapping.decimalMark;
  }
  if (table.format === 'qif') {
    saveSign(change, accountId, 'qif', mapping);
  }
  if (table.format === 'ofx') {
    settings.keepsOfxSigns = listRecordLayouts(table).length > 1 ? keepsSigns(mapping) : settings.keepsOfxSigns;
  }
  if (!hasFixedColumns(table)) {
    saveActualLayout(change, accountId, table, mapping);
    settings.layout = {
      columnNamesJson: findColumnNamesJson(change.database, accountId),
      extraColumnNames: Object.fromEntries(
        EXTRA_ROLES.map((role) => [role, getColumnName(table, mapping.columns[role])]),
      ),
      isUnsignedOutflow: mapping.sign === 'unsignedIsOutflow',
      hasDirectionWords: mapping.outflowText === undefined,
    };
  }
  setSharedEntity(change, STATEMENT_SETTINGS, accountId, settings);
}

export function keepsSigns({ sign, columns }: ColumnLayout): boolean {
  return sign === 'asWritten' && columns.direction === undefined;
}
