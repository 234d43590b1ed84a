import { type } from 'arktype';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import type { Database } from '../../storage/database/database';
import { parseJson } from '../../foundation/text/parse-json';
import { parseTemplateLine } from './parse-template-line';
import { toTemplate, type Template } from './template';

interface IndexedTemplate {
  template: Template;
  /** The index of the line in the note, or of the element in `goal_def`. */
  index: number;
}

/** A category's templates, with the unparsed note lines or `goal_def` elements that contain them. */
export type StoredTemplates = { items: IndexedTemplate[] } & (
  | { source: 'note'; lines: string[] }
  | {
      source: 'goalDef';
      definitions: unknown[];
      /** The templates in the note, which neither Actual nor this app runs while `goal_def` is the source. */
      ignoredTemplates: Template[];
    }
);

interface TemplateRow {
  id: string;
  goalDef: string | null;
  settings: string | null;
  note: string;
}

const CHUNK_CATEGORY_COUNT = 40;

const SELECT_TEMPLATE_ROWS_SQL = `
  SELECT c.id, CAST(c.goal_def AS TEXT) AS goalDef, c.template_settings AS settings, IFNULL(n.note, '') AS note
  FROM categories c LEFT JOIN notes n ON n.id = c.id
  WHERE c.tombstone = 0`;

const settingsSchema = type({ 'source?': 'unknown', 'autoMigrate?': 'unknown' });
const definitionsSchema = type('unknown[]');

/** Returns the templates of `categoryId`. `defaultSource` applies when it has no templates and no stored source. */
export function getStoredTemplates(
  database: Database,
  categoryId: string,
  defaultSource: StoredTemplates['source'] = 'note',
): StoredTemplates {
  const row = database.selectRow<TemplateRow>(`${SELECT_TEMPLATE_ROWS_SQL} AND c.id = ?`, [categoryId]);
  return row === null ? parseNoteLines([]) : parseTemplateRow(row, defaultSource);
}

export function getTemplatesByCategoryId(database: Database): Map<string, StoredTemplates> {
  const rows = database.selectRows<TemplateRow>(SELECT_TEMPLATE_ROWS_SQL);
  return new Map(rows.map((row) => [row.id, parseTemplateRow(row, 'note')]));
}

/** Like `getTemplatesByCategoryId`, but in chunks. */
export async function loadTemplatesByCategoryId(
  database: Database,
  signal: AbortSignal | undefined,
): Promise<Map<string, StoredTemplates>> {
  const rows = database.selectRows<TemplateRow>(SELECT_TEMPLATE_ROWS_SQL);
  const templatesByCategoryId = new Map<string, StoredTemplates>();
  await forEachInChunks(rows, CHUNK_CATEGORY_COUNT, signal, (row) =>
    templatesByCategoryId.set(row.id, parseTemplateRow(row, 'note')),
  );
  return templatesByCategoryId;
}

export function listIgnoredNoteTemplates(stored: StoredTemplates): Template[] {
  return stored.source === 'goalDef' ? stored.ignoredTemplates : [];
}

function parseTemplateRow(row: TemplateRow, defaultSource: StoredTemplates['source']): StoredTemplates {
  const settings = parseJson(row.settings, settingsSchema);
  const noteTemplates = parseNoteLines(row.note === '' ? [] : row.note.split('\n'));
  if (settings?.source === 'ui') {
    return parseDefinitions(
      parseGoalDef(row.goalDef),
      noteTemplates.items.map((item) => item.template),
    );
  }
  // With any other source, goal_def is only Actual's cache of the note, and it can be stale.
  const usesNote = noteTemplates.items.length > 0 || row.note.includes('#cleanup') || settings?.autoMigrate === false;
  return usesNote || defaultSource === 'note' ? noteTemplates : parseDefinitions([], []);
}

export function parseNoteLines(lines: string[]): StoredTemplates {
  const items = lines.flatMap((line, index) => {
    const template = parseTemplateLine(line);
    return template === null ? [] : [{ template, index }];
  });
  return { source: 'note', lines, items };
}

function parseGoalDef(goalDef: string | null): unknown[] {
  const errorDefinition = { type: 'error', directive: 'error', line: goalDef, error: 'goal_def is not a JSON array' };
  return goalDef ? (parseJson(goalDef, definitionsSchema) ?? [errorDefinition]) : [];
}

export function parseDefinitions(definitions: unknown[], ignoredTemplates: Template[]): StoredTemplates {
  const items = definitions.map((definition, index): IndexedTemplate => ({
    template: toTemplate(definition) ?? { type: 'error', line: '', elementNumber: index + 1 },
    index,
  }));
  return { source: 'goalDef', definitions, items, ignoredTemplates };
}
