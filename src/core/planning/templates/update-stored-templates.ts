import { type } from 'arktype';
import type { Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { parseDefinitions, parseNoteLines, type StoredTemplates } from './stored-templates';
import type { Template } from './template';
import { createGoalTemplates, createMainTemplates, partitionTemplates, type TemplateForm } from './template-form';

/** `items` replace the note lines or `goal_def` elements at `indexes`. Without an index, they are appended. */
interface Replacement<Item> {
  indexes: number[];
  items: Item[];
}

const describedDefinitionSchema = type({ description: 'string' });

/** Replaces the templates that the form shows, in place. Every other line and element stays exactly as it is. */
export function updateStoredTemplates(
  stored: StoredTemplates,
  form: TemplateForm,
  currentMonth: Month,
): StoredTemplates {
  const { mainTemplates, goalTemplates } = partitionTemplates(
    stored.items.map((item) => item.template),
    currentMonth,
  );
  const findIndexes = (templates: Template[]): number[] =>
    stored.items.filter((item) => templates.includes(item.template)).map((item) => item.index);

  if (stored.source === 'note') {
    return parseNoteLines(
      applyReplacements(stored.lines, [
        createLineReplacement(stored.lines, findIndexes(mainTemplates), formatMainDirectives(form)),
        createLineReplacement(stored.lines, findIndexes(goalTemplates), formatGoalDirectives(form)),
      ]),
    );
  }
  return parseDefinitions(
    applyReplacements(stored.definitions, [
      createDefinitionReplacement(stored.definitions, findIndexes(mainTemplates), createMainTemplates(form)),
      createDefinitionReplacement(stored.definitions, findIndexes(goalTemplates), createGoalTemplates(form)),
    ]),
    stored.ignoredTemplates,
  );
}

function applyReplacements<Item>(items: Item[], replacements: Replacement<Item>[]): Item[] {
  const updatedItems = items.flatMap((item, index) => {
    const replacement = replacements.find(({ indexes }) => indexes.includes(index));
    if (replacement === undefined) {
      return [item];
    }
    return index === replacement.indexes[0] ? replacement.items : [];
  });
  const additions = replacements.filter(({ indexes }) => indexes.length === 0);
  return [...updatedItems, ...additions.flatMap((addition) => addition.items)];
}

/** Returns the replacement of the `lines` at `indexes` by `directives`. It keeps the text before the old directive. */
function createLineReplacement(lines: string[], indexes: number[], directives: string[]): Replacement<string> {
  const prefix = lines[indexes[0] ?? -1]?.split('#')[0] ?? '';
  if (directives.length === 0) {
    return { indexes, items: /[\p{L}\p{N}]/u.test(prefix) ? [prefix.trimEnd()] : [] };
  }
  return { indexes, items: directives.map((directive) => prefix + directive) };
}

/** Returns the replacement of the `definitions` at `indexes` by `templates`. It keeps their descriptions. */
function createDefinitionReplacement(
  definitions: unknown[],
  indexes: number[],
  templates: Template[],
): Replacement<unknown> {
  const description = indexes
    .map((index) => definitions[index])
    .flatMap((definition) => (describedDefinitionSchema.allows(definition) ? definition.description : []))
    .join('\n');
  const items = templates.map((template, index) => ({
    directive: template.type === 'goal' ? 'goal' : 'template',
    priority: null,
    ...template,
    ...(index === 0 && description !== '' && { description }),
  }));
  return { indexes, items };
}

function formatMainDirectives(form: TemplateForm): string[] {
  const prefix = form.priority === 0 ? '#template' : `#template-${form.priority}`;
  const amount = formatNoteAmount(form.amount);
  switch (form.kind) {
    case 'none':
      return [];
    case 'monthly':
      return [`${prefix} ${amount}${form.startDate === '' ? '' : ` repeat every 1 months starting ${form.startDate}`}`];
    case 'refill':
      return [`${prefix} up to ${amount}${form.keepsExcess ? ' hold' : ''}`];
    case 'by':
      return [`${prefix} ${amount} by ${form.dueMonth}${form.repeatsYearly ? ' repeat every year' : ''}`];
  }
}

function formatGoalDirectives({ goalAmount }: TemplateForm): string[] {
  return goalAmount === 0 ? [] : [`#goal ${formatNoteAmount(goalAmount)}`];
}

/** Formats `amount` with a dot and no grouping, which the template syntax requires in every number format. */
function formatNoteAmount(amount: Amount): string {
  return (amount / AMOUNT_SCALE).toFixed(2).replace('.00', '');
}
