import { listAccounts } from '../../domain/accounts/list-accounts';
import { createRuleLookups, type RuleLookups } from '../../domain/rules/rule-lookups';
import { listRules, listScheduleLinks } from '../../domain/rules/rule-queries';
import type { RuleResult } from '../../domain/transactions/rule-result';
import { createRuleRunner, type RunRules } from '../../domain/transactions/run-rules-on-draft';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { findImportAmount, type ImportChoices, type ImportEntry, type ImportRecord } from '../import-entry';
import type { MatchSubject } from '../matching/match-types';

/** Returns the transaction that approving the entry would save, or null while it lacks an open account or an amount. */
export type DraftImport = (entry: ImportEntry) => RuleResult | null;

/** Any payment can meet a condition on one of these fields by chance. */
const UNSPECIFIC_FIELDS: string[] = ['account', 'amount', 'date'];

/** Returns the ids of the schedules' rules that say nothing about the payee. */
export function listUnspecificRuleIds(database: Database): Set<string> {
  const scheduleRuleIds = new Set(listScheduleLinks(database).map((link) => link.ruleId));
  const rules = listRules(database).filter(
    ({ id, conditions }) =>
      scheduleRuleIds.has(id) && conditions.every(({ field, value }) => UNSPECIFIC_FIELDS.includes(field) || !value),
  );
  return new Set(rules.map((rule) => rule.id));
}

/** Runs every rule except those of `listUnspecificRuleIds`. The matching asks about their schedules instead. */
export function createImportRuleRunner(database: Database, today: CalendarDate): RunRules {
  return createRuleRunner(database, today, listUnspecificRuleIds(database));
}

/** Reads the rules and the accounts once, so create one for each batch of work. */
export function createImportDrafter(database: Database, today: CalendarDate): DraftImport {
  const runRules = createImportRuleRunner(database, today);
  const lookups = createRuleLookups(database);
  const openAccountIds = new Set(listAccounts(database).flatMap(({ id, isClosed }) => (isClosed ? [] : id)));

  return ({ record, choices, sortOrder }) => {
    const { accountId } = record;
    const amount = findImportAmount({ record, choices });
    if (accountId === null || !openAccountIds.has(accountId) || amount === null) {
      return null;
    }
    const usableChoices = getUsableChoices(choices, accountId, lookups);
    const draft = runRules({
      accountId,
      amount,
      sortOrder,
      date: record.date,
      notes: record.notes,
      categoryId: record.categoryId,
      isCleared: record.isSettled,
      importedId: record.importedId,
      importedPayee: record.merchant,
      rawSyncedData: record.rawSyncedData,
      newPayeeName: record.merchant,
      ...usableChoices.payee,
    });
    return applyChoices(draft, usableChoices, accountId);
  };
}

/** Leaves out a payee or category that was deleted after the user chose it, and a transfer to the same account. */
function getUsableChoices(
  { payee, categoryId, notes }: ImportChoices,
  accountId: string,
  lookups: RuleLookups,
): ImportChoices {
  const chosenPayee = lookups.findPayee(payee?.payeeId ?? null);
  const isPayeeUsable = !payee?.payeeId || (chosenPayee !== null && chosenPayee.transferAccountId !== accountId);
  const isCategoryUsable = !categoryId || lookups.findCategory(categoryId) !== null;
  return { payee: isPayeeUsable ? payee : undefined, categoryId: isCategoryUsable ? categoryId : undefined, notes };
}

function applyChoices(draft: RuleResult, { payee, categoryId, notes }: ImportChoices, accountId: string): RuleResult {
  return Object.assign(
    draft,
    payee && { ...payee, accountId, children: draft.children?.map((line) => ({ ...line, ...payee })) },
    categoryId !== undefined && { categoryId, children: undefined },
    notes !== undefined && { notes: notes || null },
  );
}

/** An entry that the pipeline is processing, with the transaction that it would save. */
export interface DraftedImport extends MatchSubject {
  draft: RuleResult;
}

/** Returns the id of the transaction for `record`, so that two devices that approve it write the same row. */
export function deriveTransactionId(record: ImportRecord): string {
  return deriveId('import', record.id);
}
