import { getSplitIndex, type RuleAction } from './rule';

/** Returns the distinct `splitIndex` values of the split lines, ascending. */
export function listSplitIndexes(actions: readonly RuleAction[]): number[] {
  return [...new Set(actions.map(getSplitIndex))]
    .filter((index) => index !== 0)
    .sort((first, second) => first - second);
}

/** Adds `action` last in its own split line. Actual fails on an action that precedes those of an earlier line. */
export function addAction(actions: readonly RuleAction[], action: RuleAction): RuleAction[] {
  return [...actions, action].sort((first, second) => getSplitIndex(first) - getSplitIndex(second));
}

/** Adds a line that takes the remainder. A rule without a split gets two. */
export function addSplitLine(actions: readonly RuleAction[]): RuleAction[] {
  const lastIndex = Math.max(0, ...listSplitIndexes(actions));
  const newIndexes = lastIndex === 0 ? [1, 2] : [lastIndex + 1];
  return [...actions, ...newIndexes.map((splitIndex) => createSplitAmountAction(splitIndex, 'remainder', null))];
}

export function createSplitAmountAction(splitIndex: number, method: string, value: number | null): RuleAction {
  return { op: 'set-split-amount', value, type: 'number', options: { splitIndex, method } };
}

/** Removes the line's actions and renumbers the later lines. */
export function removeSplitLine(actions: readonly RuleAction[], splitIndex: number): RuleAction[] {
  return actions
    .filter((action) => getSplitIndex(action) !== splitIndex)
    .map((action) =>
      getSplitIndex(action) > splitIndex
        ? { ...action, options: { ...action.options, splitIndex: getSplitIndex(action) - 1 } }
        : action,
    );
}
