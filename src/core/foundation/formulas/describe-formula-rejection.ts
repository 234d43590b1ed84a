import type { LazyText, Translator } from '../i18n/translator';
import type { FormulaErrorType, FormulaRejection } from './formula-error';

const ERROR_TEXTS: Record<FormulaErrorType, LazyText> = {
  DIV_BY_ZERO: (t) => t('This formula divides by zero.'),
  NA: (t) => t('A function in this formula has the wrong number of values, or finds no match.'),
  NAME: (t) => t('This formula uses a name that doesn’t exist.'),
  NUM: (t) => t('A number in this formula is out of range.'),
  VALUE: (t) => t('A value in this formula has the wrong type.'),
};

export function describeFormulaRejection(t: Translator, rejection: FormulaRejection): string {
  switch (rejection.code) {
    case 'error':
      return ERROR_TEXTS[rejection.errorType](t);
    case 'invalidSyntax':
      return t('This formula has an error. Start it with = and check its brackets and quotes.');
    case 'tooComplex':
      return t('This formula could take too long on a phone, or make too much text.');
    case 'unsupported':
      return t('This app can’t calculate {{name}}.', { name: rejection.name });
  }
}
