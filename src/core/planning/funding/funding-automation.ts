import { type } from 'arktype';
import { findCategory, getCategory, type CategoryGroup } from '../../domain/categories/list-category-groups';
import { findSharedEntity, listSharedEntities, setSharedEntity } from '../../domain/preferences/shared-entities';
import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import { isValidAmount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';

const fundingTermsSchema = type({
  sourceCategoryId: 'string',
  targetCategoryId: 'string',
  /** `fixed` moves `amount` each month. `upTo` raises the target's balance toward `amount`, by at most `amount`. */
  mode: "'fixed' | 'upTo'",
  amount: type('number > 0').narrow((amount) => isValidAmount(amount)),
  runDay: '1 <= number.integer <= 31',
  /** The day of the latest save. Only a later run day becomes due, so saving never moves money. */
  'savedDate?': 'string',
}).narrow((terms) => terms.sourceCategoryId !== terms.targetCategoryId);

export type FundingTerms = typeof fundingTermsSchema.infer;

export interface FundingAutomation extends FundingTerms {
  id: string;
}

export type FundingTermsRejection = 'noSource' | 'noTarget' | 'sameCategory' | 'noAmount';

const FUNDING_ENTITY = { name: 'funding', schema: fundingTermsSchema };

/** Returns the automations in execution order: by `runDay` and then by id, which is the same on every client. */
export function listFundingAutomations(database: Database): FundingAutomation[] {
  return listSharedEntities<FundingTerms>(database, FUNDING_ENTITY)
    .map(({ id, value }) => ({ ...value, id }))
    .sort((first, second) => first.runDay - second.runDay);
}

export function findFundingTerms(database: Database, automationId: string | null): FundingTerms | null {
  return automationId === null ? null : findSharedEntity<FundingTerms>(database, FUNDING_ENTITY, automationId);
}

/** Validates that the terms have an `amount` and name two different categories of `groups`. */
export function validateFundingTerms(
  { sourceCategoryId, targetCategoryId, amount }: FundingTerms,
  groups: CategoryGroup[],
): Result<void, FundingTermsRejection> {
  if (findCategory(groups, sourceCategoryId) === null) {
    return createRejection('noSource');
  }
  if (findCategory(groups, targetCategoryId) === null) {
    return createRejection('noTarget');
  }
  if (sourceCategoryId === targetCategoryId) {
    return createRejection('sameCategory');
  }
  return amount === 0 ? createRejection('noAmount') : createSuccess();
}

/** Saves `terms` as the automation `automationId`, or as a new one when that is null. Returns its id. */
export function saveFundingAutomation(change: Change, automationId: string | null, terms: FundingTerms): string {
  const id = automationId ?? change.createId();
  const savedTerms = fundingTermsSchema.assert({
    ...terms,
    sourceCategoryId: getCategory(change.database, terms.sourceCategoryId).id,
    targetCategoryId: getCategory(change.database, terms.targetCategoryId).id,
    savedDate: change.today,
  });
  setSharedEntity<FundingTerms>(change, FUNDING_ENTITY, id, savedTerms);
  return id;
}

export function deleteFundingAutomation(change: Change, automationId: string): void {
  setSharedEntity<FundingTerms>(change, FUNDING_ENTITY, automationId, null);
}
