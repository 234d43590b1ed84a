import { parseAmountText } from '../../foundation/money/parse-amount-text';
import type { AmountTextOptions } from '../../foundation/money/parse-number-text';
import type { ConditionDirection } from '../rules/rule';
import { createAmountConditions, type AmountBound } from './create-conditions';
import type { FilterCondition } from './filter';

/** `parseAmountText` skips these characters, so text that has one must not be read as a plain amount. */
export const OPERATOR_PATTERN = /[<>=≤≥≠≈~!]|\d\+/;

/** Each pattern captures one operand for each of its operators. */
const COMPARISONS: [pattern: RegExp, operators: AmountBound['op'][]][] = [
  [/^(?:>=|≥)(.+)$/, ['gte']],
  [/^(?:<=|≤)(.+)$/, ['lte']],
  [/^>(.+)$/, ['gt']],
  [/^<(.+)$/, ['lt']],
  [/^=(.+)$/, ['is']],
  [/^(.+)\+$/, ['gte']],
  // A month, such as 2026-12, is not a range.
  [/^(?!\d{4}-\d\d$)(\D*\d[^–-]*?)(?:[–-]|\.\.)([^–-]+)$/, ['gte', 'lte']],
];

/**
 * Parses a comparison such as `>100` or `50-100`, and returns the conditions of each meaning. Operands without a sign
 * have two meanings, outflow and inflow. Returns [] when `text` is not a comparison.
 */
export function parseAmountFilter(text: string, options: AmountTextOptions): FilterCondition[][] {
  const [pattern, operators = []] = COMPARISONS.find(([candidate]) => candidate.test(text)) ?? [];
  const operands = pattern?.exec(text)?.slice(1) ?? [];
  const amounts = operands
    .filter((operand) => !OPERATOR_PATTERN.test(operand))
    .map((operand) => parseAmountText(operand, options))
    .flatMap((result) => (result.isOk ? result.value.amount : []))
    .sort((first, second) => first - second);
  if (pattern === undefined || amounts.length < operators.length) {
    return [];
  }
  const bounds = operators.map((op, index) => ({ op, value: amounts[index] ?? 0 }));
  const hasSign = amounts.some((amount) => amount < 0) || operands.some((operand) => operand.startsWith('+'));
  const directions: ConditionDirection[] =
    hasSign || amounts.every((amount) => amount === 0) ? ['either'] : ['outflow', 'inflow'];
  return directions.map((direction) => createAmountConditions(direction, bounds));
}
