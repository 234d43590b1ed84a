import { throwIfRejected } from '../../foundation/errors/result';
import { validateName } from '../../foundation/errors/validate-name';
import { parseJson } from '../../foundation/text/parse-json';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { filterConditionsSchema, type Filter } from './filter';

export interface SavedFilter {
  id: string;
  name: string;
  /** Null when the stored conditions cannot be read. */
  filter: Filter | null;
}

/** Returns the filters that were saved in any client, by name. */
export function listSavedFilters(database: Database): SavedFilter[] {
  const rows = database.selectRows<{ id: string; name: string; conditionsJson: string | null; operator: string }>(
    `SELECT id, CAST(IFNULL(name, '') AS TEXT) AS name, conditions AS conditionsJson, conditions_op AS operator
     FROM transaction_filters WHERE tombstone = 0 ORDER BY 2 COLLATE NOCASE, id`,
  );
  return rows.map(({ id, name, conditionsJson, operator }) => {
    const conditions = parseJson(conditionsJson, filterConditionsSchema);
    return { id, name, filter: conditions && { conditions, conditionsOp: operator === 'or' ? 'or' : 'and' } };
  });
}

/** Returns the id of the new saved filter. Throws when `name` is blank or in use. */
export function createSavedFilter(change: Change, name: string, { conditions, conditionsOp }: Filter): string {
  throwIfRejected(validateName(name, listSavedFilters(change.database)));
  return change.insertRow('transaction_filters', {
    name: name.trim(),
    conditions: JSON.stringify(conditions),
    conditions_op: conditionsOp,
  });
}

export function deleteSavedFilter(change: Change, savedFilterId: string): void {
  change.deleteRow('transaction_filters', savedFilterId);
}
