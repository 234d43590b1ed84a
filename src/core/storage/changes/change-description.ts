import { type } from 'arktype';
import type { Translator } from '../../foundation/i18n/translator';
import { parseJson } from '../../foundation/text/parse-json';
import { BUDGET_TITLES } from './titles/budget-titles';
import { DASHBOARD_TITLES } from './titles/dashboard-titles';
import { IMPORT_TITLES } from './titles/import-titles';
import { PLANNING_TITLES } from './titles/planning-titles';
import { RULE_TITLES } from './titles/rule-titles';
import { SYNC_TITLES } from './titles/sync-titles';
import { TRANSACTION_TITLES } from './titles/transaction-titles';

/** The title of each type of change. History stores the keys and the parameters, so a released one never changes. */
const CHANGE_TITLES = {
  ...BUDGET_TITLES,
  ...DASHBOARD_TITLES,
  ...IMPORT_TITLES,
  ...PLANNING_TITLES,
  ...RULE_TITLES,
  ...SYNC_TITLES,
  ...TRANSACTION_TITLES,
  /** Storage format 1 stored an English sentence. */
  text: (_t: Translator, { text }: { text: string }) => text,
};

type ChangeTitles = typeof CHANGE_TITLES;

/** What the user or an automation did, such as `{ type: 'closeAccount', name: 'Savings' }`. It holds no amount. */
type CommandDescription = {
  [Type in keyof ChangeTitles]: { type: Type } & (Parameters<ChangeTitles[Type]> extends [unknown, infer Values]
    ? Values
    : unknown);
}[keyof ChangeTitles];

export type ChangeDescription = CommandDescription | { type: 'undo' | 'redo'; command: CommandDescription };

/** Checks the structure of a stored description. `describeChange` handles an unknown type and wrong parameters. */
export const changeDescriptionSchema = type({
  type: 'string',
  'command?': { type: 'string', 'command?': 'never' },
}).as<ChangeDescription>();

/** Parses `json`, a value of `client_history.description`. An unreadable value has the type `unknown`. */
export function parseChangeDescription(json: string | null): ChangeDescription {
  return parseJson<ChangeDescription>(json, changeDescriptionSchema) ?? { type: 'unknown' };
}

/** Returns the title of `description` for History and for toasts. */
export function describeChange(t: Translator, description: ChangeDescription): string {
  if ('command' in description) {
    const title = describeChange(t, description.command);
    return description.type === 'undo' ? t('Undid “{{title}}”', { title }) : t('Redid “{{title}}”', { title });
  }
  // TypeScript cannot correlate a value of a table with the member of a union.
  const getTitle = CHANGE_TITLES[description.type] as (t: Translator, parameters: CommandDescription) => string;
  try {
    return getTitle(t, description);
  } catch {
    // Another release can have stored a type or a parameter value that this one lacks.
    return CHANGE_TITLES.unknown(t);
  }
}

/** Returns the description of the change that reverts the change with `description`. */
export function reverseDescription(description: ChangeDescription): ChangeDescription {
  return 'command' in description
    ? { type: description.type === 'undo' ? 'redo' : 'undo', command: description.command }
    : { type: 'undo', command: description };
}
