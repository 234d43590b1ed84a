import { type Result, createRejection, createSuccess } from '../../../foundation/errors/result';
import {
  createStepLimit,
  MAX_ACTION_TEXT_LENGTH,
  MAX_SOURCE_LENGTH,
  StepLimitError,
  type ReserveSteps,
} from '../../../foundation/patterns/step-limit';
import { createTemplateHelpers } from './template-helpers';

import type * as Handlebars from 'handlebars';

/** The cost of one character of a helper's arguments, which a helper may parse in JavaScript. */
const STEPS_PER_ARGUMENT_CHARACTER = 100;

/** The time to compile a template grows with its number of words and symbols. */
const MAX_TOKEN_COUNT = 800;

export type TemplateVariables = Record<string, unknown>;

/** A template is `invalid` when it has a syntax error or when a helper rejects its arguments. */
type TemplateOutput = Result<string, 'invalid' | 'tooComplex'>;

export type RenderTemplate = (variables: TemplateVariables) => TemplateOutput;

/** Compiles `source`. Like Actual, this validates it by rendering it without variables. */
export function compileTemplate(source: string): RenderTemplate {
  if (source.length > MAX_SOURCE_LENGTH || (source.match(/\w+|\S/g) ?? []).length > MAX_TOKEN_COUNT) {
    return () => createRejection('tooComplex');
  }
  let reserveSteps: ReserveSteps;
  // Handlebars parses the source on the first render, so that is where a syntax error is thrown.
  const template = createHandlebars((stepCount) => reserveSteps(stepCount)).compile<TemplateVariables>(source, {
    noEscape: true,
  });
  const renderTemplate: RenderTemplate = (variables) => {
    reserveSteps = createStepLimit();
    try {
      const text = template(variables);
      return text.length > MAX_ACTION_TEXT_LENGTH ? createRejection('tooComplex') : createSuccess(text);
    } catch (error) {
      return createRejection(error instanceof StepLimitError ? 'tooComplex' : 'invalid');
    }
  };
  const validationOutput = renderTemplate({});
  return validationOutput.isOk ? renderTemplate : () => validationOutput;
}

function createHandlebars(reserveSteps: ReserveSteps): typeof Handlebars {
  // Few budgets have a template, so the compiler is loaded on first use and not at launch. Rules run synchronously,
  // which excludes `import()`.
  const handlebars = (require('handlebars') as typeof Handlebars).create();
  // Inline partials that call each other take exponential time.
  handlebars.registerDecorator('inline', () => reserveSteps(Infinity));
  for (const [name, helper] of Object.entries(createTemplateHelpers(reserveSteps))) {
    handlebars.registerHelper(name, (...valuesAndOptions: unknown[]) => {
      const values = valuesAndOptions.slice(0, -1);
      values.forEach((value) => reserveSteps(String(value).length * STEPS_PER_ARGUMENT_CHARACTER));
      return helper(...values);
    });
  }
  return handlebars;
}
