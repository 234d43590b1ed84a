import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';
import { parseTags } from '../../foundation/text/parse-tags';
import type { Amount } from '../../foundation/money/amount';
import { NOTES_WITH_PARENT_SQL } from '../registers/list-filtered-transactions';
import { createUsedTagParser, listDeletedTagNames, NOTES_TIMESTAMP_SQL } from './list-tags';
import { resolveTagName, type DisplayedTag, type TagEdit } from './pending-tag-edits';

interface Totals {
  /** Each line of a split counts as one transaction. */
  transactionCount: number;
  total: Amount;
}

/** The totals of the transactions that have exactly these tags. */
interface TagUsage extends Totals {
  names: string[];
}

export interface TagScan {
  usages: TagUsage[];
  /** The deleted tags that no note has used since. Older notes can still contain them. */
  deletedNames: string[];
}

export interface TagSummary extends DisplayedTag, Totals {
  /** It differs from `name` while a rename is pending. */
  nameInNotes: string;
  /** The tag has no `tags` row, and none was requested. */
  isOnlyInNotes: boolean;
}

const TAGGED_NOTES_SQL = `
  SELECT ${NOTES_WITH_PARENT_SQL} AS combinedNotes, count(*) AS transactionCount, total(amount) AS total,
    max(${NOTES_TIMESTAMP_SQL}) AS timestamp
  FROM client_live_transactions AS txn
  WHERE date BETWEEN ? AND ? AND isParent = 0 AND instr(combinedNotes, '#') > 0
  GROUP BY combinedNotes`;

/** Reads every transaction. */
export async function scanTags(database: Database, signal?: AbortSignal): Promise<TagScan> {
  const parseUsedTags = createUsedTagParser(database);
  const deletedNames = new Set(listDeletedTagNames(database));
  const usages = await scanTransactions(database, { signal }, (bounds) => {
    const usagesByKey = new Map<string, TagUsage>();
    for (const row of database.selectRows<Totals & { combinedNotes: string; timestamp: string }>(
      TAGGED_NOTES_SQL,
      bounds,
    )) {
      parseUsedTags(row.combinedNotes, row.timestamp).forEach((name) => deletedNames.delete(name));
      const names = parseTags(row.combinedNotes);
      const key = names.join(' ');
      usagesByKey.set(key, { names, ...addTotals(row, usagesByKey.get(key)) });
    }
    return [...usagesByKey.values()];
  });
  return { usages, deletedNames: [...deletedNames] };
}

/** Lists `tags` and the tags that exist only in notes, by name, each with its totals. */
export function summarizeTags(
  tags: readonly DisplayedTag[],
  { usages, deletedNames }: TagScan,
  pendingEdits: readonly TagEdit[],
): TagSummary[] {
  const totalsByName = new Map<string, Totals & { nameInNotes: string }>();
  for (const usage of usages) {
    const noteNamesByName = new Map(usage.names.map((name) => [resolveTagName(name, pendingEdits), name]));
    for (const [name, nameInNotes] of noteNamesByName) {
      totalsByName.set(name, { nameInNotes, ...addTotals(usage, totalsByName.get(name)) });
    }
  }
  const tagsByName = new Map(tags.map((tag) => [tag.name, tag]));
  const usedNames = [...totalsByName.keys()].filter((name) => !deletedNames.includes(name));
  return [...new Set([...tagsByName.keys(), ...usedNames])].sort(new Intl.Collator().compare).map((name) => ({
    ...(tagsByName.get(name) ?? { name, color: null, isHidden: false, isPending: false }),
    ...(totalsByName.get(name) ?? { nameInNotes: name, transactionCount: 0, total: 0 }),
    isOnlyInNotes: !tagsByName.has(name),
  }));
}

function addTotals(first: Totals, second: Totals = { transactionCount: 0, total: 0 }): Totals {
  return { transactionCount: first.transactionCount + second.transactionCount, total: first.total + second.total };
}
