import { allocateSplitAmounts } from './allocate-split-amounts';
import { compileAction, type RunAction } from './compile-action';
import { getSplitIndex, type RuleAction } from './rule';
import type { RuleTransaction } from './rule-transaction';
import type { ActionContext } from './template-variables';

/** Returns a changed copy. When a template fails, the whole rule is skipped and only `hasSkippedAction` changes. */
export type RunActions = (transaction: RuleTransaction, context: ActionContext) => RuleTransaction;

interface CompiledAction {
  action: RuleAction;
  run: RunAction;
}

/** Compiles `actions`, or returns null when any is invalid. */
export function compileActions(actions: readonly RuleAction[]): RunActions | null {
  const rowActions: CompiledAction[] = [];
  const lineActions: CompiledAction[] = [];
  for (const action of actions) {
    const run = compileAction(action);
    if (run === null) {
      return null;
    }
    (getSplitIndex(action) === 0 ? rowActions : lineActions).push({ action, run });
  }

  return (transaction, context) => {
    const result = { ...transaction };
    for (const { run } of rowActions) {
      const changes = run(result, context);
      if (changes === null) {
        return markActionSkipped(transaction);
      }
      Object.assign(result, changes);
    }
    return lineActions.length > 0 && result.canSplit
      ? (splitTransaction(result, lineActions, context) ?? markActionSkipped(transaction))
      : result;
  };
}

export function markActionSkipped(transaction: RuleTransaction): RuleTransaction {
  return { ...transaction, hasSkippedAction: true };
}

/** Splits `parent` by `lineActions`, replacing earlier lines. Returns null when a template fails. */
function splitTransaction(
  parent: RuleTransaction,
  lineActions: readonly CompiledAction[],
  context: ActionContext,
): RuleTransaction | null {
  const lines: RuleTransaction[] = [];
  for (const { action, run } of lineActions) {
    const line = findOrCreateLine(parent, lines, getSplitIndex(action) - 1);
    const changes = run(line, { ...context, parent });
    if (changes === null) {
      return null;
    }
    Object.assign(line, changes);
  }
  // Without one line's formula the other lines could be wrong too, so the rule does not split.
  if (lines.some((line) => line.hasSkippedAction)) {
    return markActionSkipped(parent);
  }
  const amounts = allocateSplitAmounts(
    parent.amount,
    lines.map((line) => line.amount),
    lineActions.map(({ action }) => action),
    context.lookups.minorUnit,
  );
  return {
    ...parent,
    payeeId: null,
    newPayeeName: null,
    lines: lines.map((line, index) => ({ ...line, amount: amounts[index] ?? 0 })),
  };
}

/** Returns `lines[index]`. As in Actual, a new line starts with the parent's category and the previous line's payee. */
function findOrCreateLine(parent: RuleTransaction, lines: RuleTransaction[], index: number): RuleTransaction {
  const { payeeId, newPayeeName } = index === 0 ? getPayeeSource(parent) : findOrCreateLine(parent, lines, index - 1);
  lines[index] ??= {
    ...parent,
    id: null,
    amount: 0,
    payeeId,
    newPayeeName,
    payeeName: null,
    notes: null,
    importedId: null,
    importedPayee: null,
    scheduleId: null,
    canSplit: false,
    lines: [],
    hasSkippedAction: false,
  };
  return lines[index];
}

/** Returns the row that has the payee of `parent`, which an earlier split has moved to its lines. */
function getPayeeSource(parent: RuleTransaction): RuleTransaction {
  const hasPayee = parent.payeeId !== null || parent.newPayeeName !== null;
  return hasPayee ? parent : (parent.lines[0] ?? parent);
}
