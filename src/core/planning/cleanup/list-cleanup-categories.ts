import { type } from 'arktype';
import { parseJson } from '../../foundation/text/parse-json';
import type { Database } from '../../storage/database/database';
import { isCleanupLine, parseCleanupLine, type CleanupRule } from './parse-cleanup-line';

interface CleanupCategory {
  id: string;
  /** Each `group` is a name in lower case. */
  rules: CleanupRule[];
  /** The note lines or elements of `cleanup_def` that are not valid rules. */
  unreadableTexts: string[];
}

interface CleanupRow {
  id: string;
  cleanupDef: string | null;
  settings: string | null;
  note: string;
}

interface ParsedRule {
  text: string;
  rule: CleanupRule | null;
}

const editorSettingsSchema = type({ source: "'ui'" });
const definitionsSchema = type('unknown[]');
const definitionSchema = type.or(
  type({ role: "'source'", groupId: 'string | null' }),
  type({ role: "'sink'", groupId: 'string | null', weight: 'number.safe >= 0' }),
  type({ role: "'overspend'", groupId: 'string' }),
);

/**
 * Returns every live category with its cleanup rules, in the table order in which Actual visits them. The rules come from
 * `cleanup_def` when Actual's automation editor manages the category. Otherwise that column only caches the note.
 */
export function listCleanupCategories(database: Database): CleanupCategory[] {
  const groups = database.selectRows<{ id: string; name: string }>('SELECT id, name FROM cleanup_groups');
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  const rows = database.selectRows<CleanupRow>(`
    SELECT c.id, CAST(c.cleanup_def AS TEXT) AS cleanupDef, c.template_settings AS settings, IFNULL(n.note, '') AS note
    FROM categories c LEFT JOIN notes n ON n.id = c.id
    WHERE c.tombstone = 0 ORDER BY c.rowid`);
  return rows.map(({ id, cleanupDef, settings, note }) => {
    const usesNote = parseJson(settings, editorSettingsSchema) === null;
    const parsedRules = usesNote ? parseNote(note) : parseCleanupDef(cleanupDef || '[]', groupNames);
    return {
      id,
      rules: parsedRules.flatMap(({ rule }) =>
        rule === null ? [] : { ...rule, group: rule.group?.toLowerCase() ?? null },
      ),
      unreadableTexts: parsedRules.filter(({ rule }) => rule === null).map(({ text }) => text),
    };
  });
}

function parseNote(note: string): ParsedRule[] {
  return note
    .split('\n')
    .filter(isCleanupLine)
    .map((line) => ({ text: line.trim(), rule: parseCleanupLine(line) }));
}

function parseCleanupDef(cleanupDef: string, groupNames: Map<string, string>): ParsedRule[] {
  const definitions = parseJson(cleanupDef, definitionsSchema);
  if (definitions === null) {
    return [{ text: cleanupDef, rule: null }];
  }
  return definitions.map((definition) => {
    const text = JSON.stringify(definition);
    if (!definitionSchema.allows(definition)) {
      return { text, rule: null };
    }
    const { groupId, ...fields } = definition;
    return { text, rule: { ...fields, group: groupId === null ? null : (groupNames.get(groupId) ?? groupId) } };
  });
}
