import { compilePattern, type PlanSearch } from '../../foundation/patterns/compile-pattern';
import type { RuleCondition } from './rule';
import { MAX_STEP_COUNT } from '../../foundation/patterns/step-limit';

export type TextTest = (text: string) => boolean;

/** Returns null when `source` is not a valid regular expression. */
export function parsePattern(source: string, flags = ''): PlanSearch | null {
  try {
    return compilePattern(new RegExp(source, flags));
  } catch {
    return null;
  }
}

/** Returns the test takes lower-case text. Actual also lower-cases a regular expression's source, so `\D` acts as `\d`. */
export function compileTextTest({ op, value }: RuleCondition): TextTest | null {
  if (op === 'oneOf' || op === 'notOneOf') {
    const items: unknown[] | null = Array.isArray(value) ? value.filter(Boolean) : null;
    return items?.every((item) => typeof item === 'string')
      ? compileOperator(
          op,
          items.map((item) => item.toLowerCase()),
        )
      : null;
  }
  const isValid = typeof value === 'string' && (value !== '' || op === 'is' || op === 'isNot');
  return isValid ? compileOperator(op, value.toLowerCase()) : null;
}

/** Returns a test of an id. Only `is` and `isNot` can match null. Text operators test the id, not the name. */
export function compileIdTest({ op, value }: RuleCondition): ((id: string | null) => boolean) | null {
  if (op === 'is' || op === 'isNot') {
    return compileEquality(op, value);
  }
  const testText = compileOperator(op, value);
  return testText && ((id) => id !== null && testText(id));
}

function compileEquality(operator: 'is' | 'isNot', operand: unknown): (value: unknown) => boolean {
  return operator === 'is' ? (value) => value === operand : (value) => value !== operand;
}

function compileOperator(operator: string, operand: unknown): TextTest | null {
  const operandText = String(operand);
  switch (operator) {
    case 'is':
    case 'isNot':
      return compileEquality(operator, operand);
    case 'oneOf':
      return Array.isArray(operand) ? (text) => operand.includes(text) : null;
    case 'notOneOf':
      return Array.isArray(operand) ? (text) => !operand.includes(text) : null;
    case 'contains':
      return (text) => text.includes(operandText);
    case 'doesNotContain':
      return (text) => !text.includes(operandText);
    case 'matches':
      return compilePatternTest(operandText);
    default:
      return compileTagTest(operator, operandText);
  }
}

/** Returns a test for the pattern `source`. An invalid or too expensive pattern matches nothing. */
export function compilePatternTest(source: string, flags = ''): TextTest {
  const planSearch = parsePattern(source, flags);
  return (text) => {
    const search = planSearch?.(text.length);
    return search !== undefined && search.stepCount <= MAX_STEP_COUNT && search.test(text);
  };
}

function compileTagTest(operator: string, tagList: string): TextTest {
  const tags = (tagList.match(/[^#\s]+/g) ?? []).map((name) => `#${name}`);
  return (text) => {
    // An escaped tag keeps its `##` here, so it equals none of `tags`.
    const textTags: string[] = text.match(/#+[^#\s]+/g) ?? [];
    const matchCount = tags.filter((tag) => textTags.includes(tag)).length;
    if (operator === 'hasNoneOfTags') {
      return tags.length > 0 && matchCount === 0;
    }
    return operator === 'hasTags' ? matchCount === tags.length : matchCount > 0;
  };
}
