import type { AST } from '@eslint-community/regexpp';

type PatternNode = AST.Pattern | AST.Alternative | AST.Element;

/** Upper bounds for one attempt to match a node at one position. */
interface BacktrackingCost {
  /** The ways in which the node can match. A backtracking engine tries the rest of the pattern after each. */
  pathCount: number;
  stepCount: number;
}

/** Returns an upper bound of the steps that a backtracking engine takes to search `textLength` characters. */
export function estimateBacktrackingSteps({ pattern, flags }: AST.RegExpLiteral, textLength: number): number {
  const isAnchored =
    !flags.multiline &&
    pattern.alternatives.every(({ elements: [first] }) => first?.type === 'Assertion' && first.kind === 'start');
  return estimateCost(pattern, textLength).stepCount * (isAnchored ? 1 : textLength + 1);
}

function estimateCost(node: PatternNode, textLength: number): BacktrackingCost {
  if (node.type === 'Quantifier') {
    const { pathCount, stepCount } = estimateCost(node.element, textLength);
    // Only the required repetitions can be empty.
    const repeatCount = Math.min(node.max, node.min + textLength);
    const attemptCount = pathCount === 1 ? repeatCount + 1 : 2 * pathCount ** repeatCount;
    return { pathCount: attemptCount - node.min, stepCount: attemptCount * stepCount };
  }
  const costs = listChildren(node).map((child) => estimateCost(child, textLength));
  if (node.type === 'Alternative') {
    return costs.reduce(appendCost, { pathCount: 1, stepCount: 1 });
  }
  if (costs.length === 0) {
    return { pathCount: 1, stepCount: node.type === 'Backreference' ? textLength + 1 : 1 };
  }
  const sumCosts = (key: keyof BacktrackingCost): number => costs.reduce((sum, cost) => sum + cost[key], 0);
  // The engine never backtracks into a lookahead or a lookbehind.
  return { pathCount: node.type === 'Assertion' ? 1 : sumCosts('pathCount'), stepCount: sumCosts('stepCount') };
}

function appendCost(first: BacktrackingCost, second: BacktrackingCost): BacktrackingCost {
  return {
    pathCount: first.pathCount * second.pathCount,
    stepCount: first.stepCount + first.pathCount * second.stepCount,
  };
}

/** Returns the number of nodes in `node` with each counted repetition written out, as RE2 compiles it. */
export function countExpandedNodes(node: PatternNode): number {
  if (node.type === 'Quantifier') {
    const copyCount = Number.isFinite(node.max) ? node.max : Math.max(node.min, 1);
    return copyCount * (1 + countExpandedNodes(node.element));
  }
  if (node.type === 'CharacterClass') {
    // An escape such as `\S` stands for several ranges.
    return node.elements.reduce((sum, { type }) => sum + (type === 'CharacterSet' ? 8 : 1), 1);
  }
  return listChildren(node).reduce((sum, child) => sum + countExpandedNodes(child), 1);
}

function listChildren(node: PatternNode): PatternNode[] {
  if (node.type === 'Alternative') {
    return node.elements;
  }
  return 'alternatives' in node ? node.alternatives : [];
}
