import type * as Handlebars from 'handlebars';
import { TEMPLATE_HELPERS } from './template-helpers';

export type TemplateVariables = Record<string, unknown>;

/** Returns null when a helper rejects its arguments. */
export type RenderTemplate = (variables: TemplateVariables) => string | null;

/** Returns null when `source` is invalid. Like Actual, this validates it by rendering it without variables. */
export function compileTemplate(source: string): RenderTemplate | null {
  // Few budgets have a template, so the compiler is loaded on first use and not at launch. Rules run synchronously,
  // which excludes `import()`.
  const handlebars = (require('handlebars') as typeof Handlebars).create();
  for (const [name, helper] of Object.entries(TEMPLATE_HELPERS)) {
    // Handlebars appends an options object to the arguments of each call.
    handlebars.registerHelper(name, (...values: unknown[]) => helper(...values.slice(0, -1)));
  }
  // Handlebars parses the source on the first render, so that is where a syntax error is thrown.
  const template = handlebars.compile<TemplateVariables>(source, { noEscape: true });
  const renderTemplate: RenderTemplate = (variables) => {
    try {
      return template(variables);
    } catch {
      return null;
    }
  };
  return renderTemplate({}) === null ? null : renderTemplate;
}
