import type { LazyText, Translator } from '../../../foundation/i18n/translator';
import type { Timestamp } from '../../../storage/crdt/timestamp';
import type { Database } from '../../../storage/database/database';
import { getChangeDetails, type ChangeDetails } from '../get-history-details';
import { readStoredName } from '../read-stored-row';
import { findLogEntry, isReverted, type LogAction, type LogEntry } from './log-entry';
import type { SubjectTable } from './log-subjects';

export interface LogDetails extends ChangeDetails {
  isReverted: boolean;
}

const NAMED_TABLES: SubjectTable[] = ['accounts', 'categories', 'category_groups', 'schedules'];

/**
 * The official app writes every column of a category, group or rule when it edits one. The log cannot always tell that
 * from a creation, so the text for `added` is true of both.
 */
const ACTION_TEXTS: Partial<Record<SubjectTable, Record<LogAction, LazyText>>> = {
  transactions: {
    added: (t) => t('Added transaction'),
    edited: (t) => t('Edited transaction'),
    deleted: (t) => t('Deleted transaction'),
    restored: (t) => t('Restored transaction'),
  },
  accounts: {
    added: (t) => t('Added account'),
    edited: (t) => t('Edited account'),
    deleted: (t) => t('Deleted account', { context: 'action' }),
    restored: (t) => t('Restored account'),
  },
  categories: {
    added: (t) => t('Saved category'),
    edited: (t) => t('Edited category'),
    deleted: (t) => t('Deleted category', { context: 'action' }),
    restored: (t) => t('Restored category'),
  },
  category_groups: {
    added: (t) => t('Saved group'),
    edited: (t) => t('Edited group'),
    deleted: (t) => t('Deleted group'),
    restored: (t) => t('Restored group'),
  },
  rules: {
    added: (t) => t('Saved rule'),
    edited: (t) => t('Edited rule'),
    deleted: (t) => t('Deleted rule'),
    restored: (t) => t('Restored rule'),
  },
  schedules: {
    added: (t) => t('Added schedule'),
    edited: (t) => t('Edited schedule'),
    deleted: (t) => t('Deleted schedule'),
    restored: (t) => t('Restored schedule'),
  },
};

export function describeLogAction(t: Translator, { table, action }: LogEntry): string {
  return ACTION_TEXTS[table]?.[action](t) ?? t('Changed the budget');
}

/** Returns the details of the entry at `timestamp`, or null when a sync has replaced that unsent message. */
export function findLogDetails(database: Database, timestamp: Timestamp): LogDetails | null {
  const entry = findLogEntry(database, timestamp);
  return entry && { ...getEntryDetails(database, entry), isReverted: isReverted(database, entry) };
}

function getEntryDetails(database: Database, { table, rowId, rowChanges }: LogEntry): ChangeDetails {
  if (!NAMED_TABLES.includes(table)) {
    return getChangeDetails(database, rowChanges);
  }
  const name = readStoredName(database, table, rowId);
  // The deletion of an account or a category also writes up to thousands of other rows.
  const shownChanges = rowChanges.filter((rowChange) => rowChange.rowId === rowId || rowChange.table === 'rules');
  return { ...getChangeDetails(database, shownChanges), subject: name ? [name] : [] };
}
