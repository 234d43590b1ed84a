import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { defineFunction } from '../../foundation/formulas/define-function';
import { evaluateFormula, validateFormula, type FormulaEnvironment } from '../../foundation/formulas/evaluate-formula';
import type { FormulaRejection } from '../../foundation/formulas/formula-error';
import { parseCellText, toText, type Scalar } from '../../foundation/formulas/formula-value';
import { AMOUNT_SCALE, roundAmount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { getFormulaFormat } from '../preferences/get-formula-format';
import { getFieldChanges } from './get-field-changes';
import type { RuleAction } from './rule';
import { RULE_FIELDS, type RuleField } from './rule-fields';
import type { RuleLookups } from './rule-lookups';
import type { RuleTransaction } from './rule-transaction';
import { getBalanceBefore, getTemplateVariables, type ActionContext } from './template-variables';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { HAS_LEGACY_FORMULAS } from './legacy-formulas';

const SKIPPED_ACTION_CHANGES = { hasSkippedAction: true };

export function isFormulaAction({ op, options }: RuleAction): boolean {
  return op === 'set-split-amount' ? options?.method === 'formula' : op === 'set' && Boolean(options?.formula);
}

/** Resolves the argument of `BALANCE_OF`: an account's id, or else the exact name of one. */
export function findFormulaAccountId(database: Database, idOrName: string): string | null {
  const sql = 'SELECT id FROM accounts WHERE tombstone = 0 AND ? IN (id, name) ORDER BY id != ?, sort_order';
  return database.selectRow<{ id: string }>(sql, [idOrName, idOrName])?.id ?? null;
}

/** Returns why this app cannot run the rule formula `source` on any transaction, or null. */
export function findRuleFormulaRejection(source: string): FormulaRejection | null {
  const result = validateFormula(source, ['BALANCE_OF']);
  return result.isOk ? null : result.rejection;
}

/**
 * Returns the changes that set `field` to the result of the formula `source`. As in Actual, a spreadsheet error changes
 * nothing. A formula that this app cannot calculate marks the transaction with `hasSkippedAction`.
 */
export function runFormulaAction(
  field: RuleField,
  source: string,
  transaction: RuleTransaction,
  context: ActionContext,
): Partial<RuleTransaction> {
  if (createBudgetSettings(context.database).getValue(HAS_LEGACY_FORMULAS)) {
    return SKIPPED_ACTION_CHANGES;
  }
  const result = evaluateFormula(source, createEnvironment(transaction, context));
  if (!result.isOk) {
    return result.rejection.code === 'error' ? {} : SKIPPED_ACTION_CHANGES;
  }
  return getResultChanges(field, String(result.value), context.lookups);
}

function getResultChanges(field: RuleField, text: string, lookups: RuleLookups): Partial<RuleTransaction> {
  switch (RULE_FIELDS[field].type) {
    case 'number':
      return getFieldChanges(field, roundAmount(parseFloat(text) * AMOUNT_SCALE, lookups.minorUnit), lookups);
    case 'date':
      // Actual reads a serial date as a year, which no transaction can have.
      return isCalendarDate(text) ? getFieldChanges(field, text, lookups) : SKIPPED_ACTION_CHANGES;
    case 'boolean':
      return getFieldChanges(field, text.toLowerCase() === 'true', lookups);
    case 'string':
      return getFieldChanges(field, text, lookups);
    case 'id':
      return {};
  }
}

function createEnvironment(transaction: RuleTransaction, context: ActionContext): FormulaEnvironment {
  const { database, today, original } = context;
  return {
    today,
    getFormat: () => getFormulaFormat(database),
    findVariable: (name) => toFormulaValue(name, findStoredValue(name, transaction, context)),
    functions: {
      BALANCE_OF: defineFunction([toText], ([idOrName]) => {
        const accountId = findFormulaAccountId(database, idOrName);
        return accountId === null ? 0 : getBalanceBefore(database, { ...original, accountId }) / AMOUNT_SCALE;
      }),
    },
  };
}

/** As in Actual, the two names are those from before any rule ran, and are empty in a split line. */
function findStoredValue(name: string, transaction: RuleTransaction, context: ActionContext): unknown {
  const { lookups, original, parent } = context;
  switch (name) {
    case 'account_name':
      return parent ? null : (lookups.findAccount(original.accountId)?.name ?? null);
    case 'category_name':
      return parent ? null : (lookups.findCategory(original.categoryId)?.name ?? null);
    case 'payee_name':
      return transaction.payeeName ?? undefined;
    default: {
      const variables = getTemplateVariables(transaction, context);
      return Object.hasOwn(variables, name) ? variables[name] : undefined;
    }
  }
}

/** Converts an amount to major units, and reads text as a cell does. Only the parent's text is always literal. */
function toFormulaValue(name: string, storedValue: unknown): Scalar | undefined {
  switch (typeof storedValue) {
    case 'number':
      return storedValue / AMOUNT_SCALE;
    case 'string':
      return name.startsWith('parent_') ? storedValue : parseCellText(storedValue);
    case 'boolean':
    case 'undefined':
      return storedValue;
    default:
      return '';
  }
}
