import { type } from 'arktype';
import type { Database } from '../database/database';
import { parseJson } from '../encoding/parse-json';
import { parseTemplateLine } from './parse-template-line';
import { toTemplate, type Template } from './template';

export interface TemplateEntry {
  template: Template;
  /** The index of the line in the note, or of the element in `goal_def`. */
  index: number;
}

/** A category's templates, with the unparsed note lines or `goal_def` elements that hold them. */
export type StoredTemplates = { entries: TemplateEntry[] } & (
  { source: 'note'; lines: string[] } | { source: 'goalDef'; definitions: unknown[] }
);

interface TemplateRow {
  id: string;
  goalDef: string | null;
  settings: string | null;
  note: string;
}

const SELECT_TEMPLATE_ROWS_SQL = `
  SELECT c.id, CAST(c.goal_def AS TEXT) AS goalDef, c.template_settings AS settings, IFNULL(n.note, '') AS note
  FROM categories c LEFT JOIN notes n ON n.id = c.id
  WHERE c.tombstone = 0`;

const settingsSchema = type({ 'source?': 'unknown', 'autoMigrate?': 'unknown' });
const definitionsSchema = type('unknown[]');

export function getStoredTemplates(database: Database, categoryId: string): StoredTemplates {
  const row = database.selectRow<TemplateRow>(`${SELECT_TEMPLATE_ROWS_SQL} AND c.id = ?`, [categoryId]);
  return row === null ? parseGoalDef(null) : parseTemplateRow(row);
}

export function getTemplatesByCategoryId(database: Database): Map<string, Template[]> {
  const rows = database.selectRows<TemplateRow>(SELECT_TEMPLATE_ROWS_SQL);
  return new Map(rows.map((row) => [row.id, parseTemplateRow(row).entries.map((entry) => entry.template)]));
}

function parseTemplateRow(row: TemplateRow): StoredTemplates {
  const settings = parseJson(row.settings, settingsSchema);
  if (settings?.source === 'ui') {
    return parseGoalDef(row.goalDef);
  }
  // With any other source, goal_def is only Actual's cache of the note, and it can be stale.
  const noteTemplates = parseNoteLines(row.note.split('\n'));
  const usesNote = noteTemplates.entries.length > 0 || row.note.includes('#cleanup') || settings?.autoMigrate === false;
  return usesNote ? noteTemplates : parseGoalDef(null);
}

export function parseNoteLines(lines: string[]): StoredTemplates {
  const entries = lines.flatMap((line, index) => {
    const template = parseTemplateLine(line);
    return template === null ? [] : [{ template, index }];
  });
  return { source: 'note', lines, entries };
}

function parseGoalDef(goalDef: string | null): StoredTemplates {
  const errorDefinition = { type: 'error', directive: 'error', line: goalDef, error: 'goal_def is not a JSON array' };
  return parseDefinitions(goalDef ? (parseJson(goalDef, definitionsSchema) ?? [errorDefinition]) : []);
}

export function parseDefinitions(definitions: unknown[]): StoredTemplates {
  const entries = definitions.map((definition, index) => ({
    template: toTemplate(definition, `Template ${index + 1}`),
    index,
  }));
  return { source: 'goalDef', definitions, entries };
}
