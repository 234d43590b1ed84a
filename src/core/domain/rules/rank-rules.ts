import { RULE_STAGES, type Rule } from './rule';

const OPERATOR_SCORES = new Map(
  Object.entries({ is: 10, isNot: 10, oneOf: 9, notOneOf: 9, isapprox: 5, isbetween: 5, gt: 1, gte: 1, lt: 1, lte: 1 }),
);

/** A rule that uses only these operators scores double. */
const EXACT_OPERATORS = ['is', 'isNot', 'isapprox', 'oneOf', 'notOneOf'];

/** Sorts `rules` in Actual's order of execution: by stage, then least specific first, so the most specific wins. */
export function rankRules(rules: readonly Rule[]): Rule[] {
  return rules
    .map((rule) => ({ rule, stageIndex: RULE_STAGES.indexOf(rule.stage), score: calculateScore(rule) }))
    .sort(
      (first, second) =>
        first.stageIndex - second.stageIndex || first.score - second.score || (first.rule.id < second.rule.id ? -1 : 1),
    )
    .map(({ rule }) => rule);
}

function calculateScore({ conditions }: Rule): number {
  const score = conditions.reduce((sum, { op }) => sum + (OPERATOR_SCORES.get(op) ?? 0), 0);
  return conditions.every(({ op }) => EXACT_OPERATORS.includes(op)) ? score * 2 : score;
}
