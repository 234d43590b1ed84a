import { listAccounts } from '../../domain/accounts/list-accounts';
import { listCategoryGroups, type CategoryGroup } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter, type FilterCondition } from '../../domain/filters/filter';
import { listPayees } from '../../domain/payees/payee-queries';
import { listTags } from '../../domain/tags/list-tags';
import { parseTags } from '../../foundation/text/parse-tags';
import type { Database } from '../../storage/database/database';
import { filterCategories, getCardFilter } from '../cards/card-filter';
import { createExclusionFilter, ON_BUDGET_FILTER } from '../cards/card-sums';
import type { CardContext } from '../cards/card-type';
import type { CustomReport } from './custom-report';

/** One row of a report, before its amounts are known. */
export interface BucketDefinition {
  id: string;
  name: string;
  /** Selects the bucket's transactions among those of the report. */
  filters: Filter[];
  /** The buckets that a group adds up. */
  children?: BucketDefinition[];
}

/** How a report divides its transactions. */
export interface Bucketing {
  /** An expression on `txn`. Transactions with equal values are in the same bucket. */
  keySql: string;
  getBucketId: (key: string) => string;
  /** Lists the buckets in the budget's order. `usedIds` are those that have a transaction. */
  listBuckets: (usedIds: string[]) => BucketDefinition[];
}

const CATEGORY_KEY_SQL = `iif(+txn.accountId IN (SELECT id FROM accounts WHERE offbudget = 1 AND tombstone = 0), 'offBudget',
  IFNULL(txn.categoryId, iif(txn.payeeId IN (SELECT p.id FROM payees p JOIN accounts a ON a.id = p.transfer_acct AND a.tombstone = 0),
    'transfers', 'uncategorized')))`;

const OFF_BUDGET: FilterCondition = { field: 'account', op: 'offBudget', value: null };
/** Unlike `category is null`, it matches transfers too. */
const NO_CATEGORY: FilterCondition = { field: 'category', op: 'oneOf', value: [null] };

/** Returns the filters that select the transactions of `report`, at any date and with any sign. */
export function listReportFilters(database: Database, report: CustomReport): Filter[] {
  const categorizedFilter: Filter = {
    conditions: [{ field: 'category', op: 'isNot', value: null }, OFF_BUDGET],
    conditionsOp: 'or',
  };
  return [
    getCardFilter(report),
    createExclusionFilter('category', listOmittedCategoryIds(listCategoryGroups(database), report)),
    ...(report.showsOffBudget ? [] : [ON_BUDGET_FILTER]),
    ...(report.showsUncategorized ? [] : [categorizedFilter]),
  ];
}

function listOmittedCategoryIds(groups: CategoryGroup[], { showsHiddenCategories }: CustomReport): string[] {
  return groups
    .flatMap((group) =>
      group.categories.filter(({ isHidden }) => !showsHiddenCategories && (isHidden || group.isHidden)),
    )
    .map(({ id }) => id);
}

export function createBucketing(context: CardContext, report: CustomReport): Bucketing {
  const { database } = context;
  const getBucketId = (key: string): string => key;
  switch (report.grouping) {
    case 'Tag':
      return createTagBucketing(context, report);
    case 'Payee':
      return {
        keySql: 'txn.payeeId',
        getBucketId,
        listBuckets: () => listPayees(database).map((payee) => defineBucket('payee', payee)),
      };
    case 'Account':
      return {
        keySql: 'txn.accountId',
        getBucketId,
        listBuckets: () => listAccounts(database).map((account) => defineBucket('account', account)),
      };
    default:
      return { keySql: CATEGORY_KEY_SQL, getBucketId, listBuckets: () => listGroupBuckets(context, report) };
  }
}

function defineBucket(
  field: string,
  { id, name }: { id: string; name: string },
  ...filters: Filter[]
): BucketDefinition {
  return { id, name, filters: [createFilter([{ field, op: 'is', value: id }]), ...filters] };
}

/** Returns the filter that decides which categories have a row. With `or`, any other condition admits them all. */
function getCategoryFilter(report: CustomReport): Filter {
  const hasOtherCondition = report.conditions.some(
    ({ field, customName }) => !customName && !field.startsWith('category'),
  );
  return report.conditionsOp === 'or' && hasOtherCondition ? createFilter([]) : getCardFilter(report);
}

function listGroupBuckets(context: CardContext, report: CustomReport): BucketDefinition[] {
  const { database, t } = context;
  const groups = listCategoryGroups(database);
  const omittedIds = listOmittedCategoryIds(groups, report);
  const visibleCategories = groups.flatMap((group) => group.categories).filter(({ id }) => !omittedIds.includes(id));
  const categories = filterCategories(database, visibleCategories, getCategoryFilter(report));
  const uncategorizedGroup = {
    id: 'uncategorizedAndOffBudget',
    name: t('Uncategorized & Off budget'),
    filters: [{ conditions: [NO_CATEGORY, OFF_BUDGET], conditionsOp: 'or' as const }],
    children: listUncategorizedBuckets(context, report),
  };
  return groups
    .map((group) => ({
      ...defineBucket('category_group', group, ON_BUDGET_FILTER),
      children: categories
        .filter(({ groupId }) => groupId === group.id)
        .map((category) => defineBucket('category', category, ON_BUDGET_FILTER)),
    }))
    .concat(uncategorizedGroup)
    .filter(({ children }) => children.length > 0);
}

function listUncategorizedBuckets({ database, t }: CardContext, report: CustomReport): BucketDefinition[] {
  const filter = getCategoryFilter(report);
  const admitsNoCategory = (conditions: FilterCondition[]): boolean =>
    report.showsUncategorized &&
    filterCategories(database, [{ id: null, name: '', groupId: null }], { ...filter, conditions }).length > 0;
  // `category is null` matches no transfer, like an empty list.
  const transferConditions = filter.conditions.map((condition) =>
    condition.field === 'category' && condition.op === 'is' && !condition.value
      ? { ...NO_CATEGORY, value: [] }
      : condition,
  );
  const payeeIds = listPayees(database).flatMap(({ id, transferAccountId }) => (transferAccountId === null ? [] : id));
  const baseFilters = [ON_BUDGET_FILTER, createFilter([NO_CATEGORY])];
  return [
    admitsNoCategory(filter.conditions) && {
      id: 'uncategorized',
      name: t('Uncategorized'),
      filters: [...baseFilters, createExclusionFilter('payee', payeeIds)],
    },
    admitsNoCategory(transferConditions) && {
      id: 'transfers',
      name: t('Transfers'),
      filters: [...baseFilters, createFilter([{ field: 'payee', op: 'oneOf', value: payeeIds }])],
    },
    report.showsOffBudget && { id: 'offBudget', name: t('Off budget'), filters: [createFilter([OFF_BUDGET])] },
  ].filter((bucket) => bucket !== false);
}

/** Each combination of tags in a transaction's own notes is a bucket. Its id is their names, separated by spaces. */
function createTagBucketing({ database, t }: CardContext, { tagIds, showsEmptyRows }: CustomReport): Bucketing {
  const tagNames = listTags(database)
    .filter(({ id, isHidden }) => !isHidden && (tagIds.length === 0 || tagIds.includes(id)))
    .map(({ name }) => name)
    .sort(new Intl.Collator('en', { numeric: true }).compare);

  function defineTagBucket(id: string): BucketDefinition {
    const names = id.split(' ').filter(Boolean);
    const otherNames = tagNames.filter((name) => !names.includes(name));
    const conditions = [
      { field: 'notes', op: 'hasTags', value: id, ignoresParentTags: true },
      { field: 'notes', op: 'hasNoneOfTags', value: otherNames.join(' '), ignoresParentTags: true },
    ];
    return {
      id,
      name: names.map((name) => `#${name}`).join(' + ') || t('Untagged'),
      filters: [createFilter(conditions.filter(({ value }) => value !== ''))],
    };
  }

  return {
    keySql: "iif(instr(txn.notes, '#'), txn.notes, '')",
    getBucketId(notes) {
      const usedNames = parseTags(notes);
      return tagNames.filter((name) => usedNames.includes(name)).join(' ');
    },
    listBuckets: (usedIds) =>
      [...new Set([...(showsEmptyRows ? [...tagNames, ''] : []), ...usedIds])].map(defineTagBucket),
  };
}
