import { CLEAN, REPLACE } from '@formulajs/formulajs';
import { compilePattern } from '../patterns/compile-pattern';
import { defineFunction, fromLibraryResult, type FunctionTable } from './define-function';
import { assertArgument, throwError, throwUnsupported } from './formula-error';
import { parseNumber, toInteger, toNumber, toScalar, toText, type FormulaValue } from './formula-value';

function toCount(value: FormulaValue): number {
  assertArgument(toNumber(value) >= 0, 'VALUE');
  return toInteger(value);
}

/** Converts a position in a text, which starts at 1. */
function toPosition(value: FormulaValue): number {
  assertArgument(toNumber(value) >= 1, 'VALUE');
  return toInteger(value);
}

function findPosition(searchText: string, text: string, startPosition: number): number {
  const position = text.indexOf(searchText, startPosition - 1) + 1;
  assertArgument(position > 0 && startPosition <= text.length, 'VALUE');
  return position;
}

function createRegExp(source: string, flags: string): RegExp {
  try {
    return new RegExp(source, flags);
  } catch {
    return throwError('VALUE');
  }
}

/** Returns the groups of `match`, or the whole match when the pattern has none. */
function listCaptures(match: RegExpMatchArray): string[] {
  return match.slice(match.length > 1 ? 1 : 0).map((capture: string | undefined) => capture ?? '');
}

export const TEXT_FUNCTIONS: FunctionTable = {
  CONCATENATE: (args) => {
    assertArgument(args.length > 0, 'NA');
    return args
      .flatMap((argument) => argument())
      .map(toText)
      .join('');
  },
  LOWER: defineFunction([toText], ([text]) => text.toLowerCase()),
  UPPER: defineFunction([toText], ([text]) => text.toUpperCase()),
  PROPER: defineFunction([toText], ([text]) =>
    text.replace(/\p{L}+/gu, (word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase()),
  ),
  TRIM: defineFunction([toText], ([text]) => text.split(' ').filter(Boolean).join(' ')),
  CLEAN: defineFunction([toText], ([text]) => fromLibraryResult(CLEAN(text))),
  LEN: defineFunction([toText], ([text]) => text.length),
  LEFT: defineFunction([toText, [toCount, 1]], ([text, length]) => text.slice(0, length)),
  RIGHT: defineFunction([toText, [toCount, 1]], ([text, length]) => text.substring(text.length - length)),
  MID: defineFunction([toText, toPosition, toCount], ([text, start, length]) =>
    text.slice(start - 1, start - 1 + length),
  ),
  SPLIT: defineFunction([toText, toNumber], ([text, index]) => text.split(' ')[index] ?? throwError('VALUE')),
  REPT: defineFunction([toText, toCount], ([text, count], { reserveSteps }) => {
    reserveSteps(text.length * count);
    return text.repeat(count);
  }),
  REPLACE: defineFunction([toText, toPosition, toCount, toText], (args) => fromLibraryResult(REPLACE(...args))),
  SUBSTITUTE: defineFunction(
    [toText, toText, toText, [toPosition, 0]],
    ([text, oldText, newText, occurrence], { reserveSteps }) => {
      reserveSteps(text.length * newText.length);
      let matchCount = 0;
      return text.replaceAll(oldText, () => {
        matchCount += 1;
        return occurrence === 0 || matchCount === occurrence ? newText : oldText;
      });
    },
  ),

  EXACT: defineFunction([toText, toText], ([left, right]) => left === right),
  FIND: defineFunction([toText, toText, [toPosition, 1]], (args) => findPosition(...args)),
  SEARCH: defineFunction([toText, toText, [toPosition, 1]], ([searchText, text, startPosition]) =>
    /[*?~]/.test(searchText)
      ? throwUnsupported(`SEARCH("${searchText}")`)
      : findPosition(searchText.toLowerCase(), text.toLowerCase(), startPosition),
  ),
  REGEXMATCH: defineFunction([toText, toText, [toText, '']], ([text, source, flags], { reserveSteps }) => {
    const search = compilePattern(createRegExp(source, flags))(text.length);
    reserveSteps(search.stepCount);
    return search.test(text);
  }),
  REGEXEXTRACT: defineFunction([toText, toText, [toText, '']], ([text, source, flags], { reserveSteps }) => {
    const search = compilePattern(createRegExp(source, flags))(text.length);
    reserveSteps(search.stepCount);
    const captures = search.listMatches(text, reserveSteps).flatMap(listCaptures);
    return captures.length > 1 ? captures : (captures[0] ?? '');
  }),
  REGEXREPLACE: defineFunction(
    [toText, toText, [toText, ''], [toText, 'g']],
    ([text, source, replacement, flags], { reserveSteps }) => {
      const search = compilePattern(createRegExp(source, flags))(text.length);
      // Each `$` in the replacement can insert the whole text, at every match.
      const maxInsertLength = replacement.length + (replacement.split('$').length - 1) * text.length;
      reserveSteps(search.stepCount + (text.length + 1) * maxInsertLength);
      return search.replace(text, replacement, reserveSteps);
    },
  ),

  CHAR: defineFunction([toPosition], ([code]) => (code < 256 ? String.fromCharCode(code) : throwError('VALUE'))),
  CODE: defineFunction([toText], ([text]) => (text === '' ? throwError('VALUE') : text.charCodeAt(0))),
  N: defineFunction([toScalar], ([value]) => (typeof value === 'string' ? 0 : Number(value))),
  T: defineFunction([toScalar], ([value]) => (typeof value === 'string' ? value : '')),
  // Accountants write a negative number in parentheses.
  VALUE: defineFunction(
    [toText],
    ([text]) => parseNumber(text.trim().replace(/^\((.*)\)$/, '-$1')) ?? throwError('VALUE'),
  ),
};
