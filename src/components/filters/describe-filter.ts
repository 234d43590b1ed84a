import { getFilterDateRange } from '../../core/domain/filters/comparison-conditions';
import { findStatusFilter, type StatusFilter } from '../../core/domain/filters/create-conditions';
import {
  createFilter,
  isApplicableCondition,
  type Filter,
  type FilterCondition,
} from '../../core/domain/filters/filter';
import { listSelectedValues, type FilterFacet } from '../../core/domain/filters/filter-facets';
import { getConditionDirection, isFiniteNumber } from '../../core/domain/rules/rule';
import { formatDate } from '../../core/foundation/dates/format-date';
import { isRecurrence } from '../../core/foundation/dates/recurrence';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import { formatPeriod } from '../../core/reports/period';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { describeCondition } from '../rules/describe-rule';
import { describeValue, getSentenceText, maskSentence, type SentenceFormat } from '../rules/sentence';
import { useSentenceFormat } from '../rules/use-sentence-format';

interface FilterFormat extends SentenceFormat {
  maskText: (text: string) => string;
}

export const FACET_TITLES: Record<FilterFacet, LazyText> = {
  date: (t) => t('Date'),
  amount: (t) => t('Amount'),
  account: (t) => t('Account'),
  category: (t) => t('Category'),
  payee: (t) => t('Payee'),
  tag: (t) => t('Tag'),
  status: (t) => t('Status'),
};

export const STATUS_TITLES: Record<StatusFilter, LazyText> = {
  uncleared: (t) => t('Uncleared'),
  cleared: (t) => t('Cleared'),
  reconciled: (t) => t('Reconciled'),
  unreconciled: (t) => t('Hide Reconciled'),
};

const OPERATOR_SYMBOLS: Partial<Record<string, string>> = { is: '=', gt: '>', gte: '≥', lt: '<', lte: '≤' };

export function useFilterFormat(): FilterFormat {
  const { formatAmount, maskText } = useMoneyFormatter();
  return { ...useSentenceFormat(), formatAmount, maskText };
}

/** Describes each condition of `filter` in full, and marks those that have no effect. */
export function describeFilter(t: Translator, { conditions, conditionsOp }: Filter, format: FilterFormat): string {
  const texts = conditions.map((condition) => {
    if (condition.field === 'transfer' && isApplicableCondition(condition)) {
      return condition.value ? t('only transfers') : t('no transfers');
    }
    const text = getSentenceText(maskSentence(describeCondition(t, condition, format), format.maskText));
    return isApplicableCondition(condition)
      ? text
      : t('{{condition}} (ignored)', { condition: condition.customName || text });
  });
  return formatList(t, texts, conditionsOp);
}

/** Returns the label of the chip that has `conditions`. It is a full description when they have no short form. */
export function describeFacet(
  t: Translator,
  facet: FilterFacet,
  conditions: FilterCondition[],
  format: FilterFormat,
): string {
  return findShortLabel(t, facet, conditions, format) ?? describeFilter(t, createFilter(conditions), format);
}

function findShortLabel(
  t: Translator,
  facet: FilterFacet,
  conditions: FilterCondition[],
  format: FilterFormat,
): string | null {
  switch (facet) {
    case 'date':
      return findDateLabel(t, conditions, format);
    case 'amount':
      return findAmountLabel(t, conditions, format);
    case 'status': {
      const status = findStatusFilter(conditions);
      return status && STATUS_TITLES[status](t);
    }
    case 'tag':
      return formatNames(
        t,
        listSelectedValues(conditions).map((name) => `#${name}`),
      );
    default:
      return formatNames(
        t,
        listSelectedValues(conditions).map((id) =>
          facet === 'category' && id === null ? t('Uncategorized') : describeValue(t, facet, id, format).text,
        ),
      );
  }
}

function formatNames(t: Translator, [name, ...otherNames]: string[]): string | null {
  return name === undefined || otherNames.length === 0
    ? (name ?? null)
    : t('{{name}} +{{otherCount}}', { name, otherCount: otherNames.length });
}

function findDateLabel(t: Translator, conditions: FilterCondition[], { dateFormat }: FilterFormat): string | null {
  const { startDate, endDate } = getFilterDateRange([createFilter(conditions)]);
  if (conditions.some(({ value }) => isRecurrence(value))) {
    return null;
  }
  if (startDate === undefined) {
    return endDate === undefined ? null : t('Until {{date}}', { date: formatDate(t, endDate, dateFormat) });
  }
  return endDate === undefined
    ? t('Since {{date}}', { date: formatDate(t, startDate, dateFormat) })
    : formatPeriod(t, { startDate, endDate }, dateFormat);
}

/** Returns a label such as "Outflow > 100.00" or "Inflow 50.00 – 100.00". */
function findAmountLabel(t: Translator, conditions: FilterCondition[], { formatAmount }: FilterFormat): string | null {
  const [direction, ...otherDirections] = new Set(conditions.map(getConditionDirection));
  const bounds = conditions.flatMap(({ op, value }) =>
    op in OPERATOR_SYMBOLS && isFiniteNumber(value) ? { op, text: formatAmount(value) } : [],
  );
  if (direction === 'either' || otherDirections.length > 0 || bounds.length < conditions.length) {
    return null;
  }
  const range =
    bounds.map(({ op }) => op).join() === 'gte,lte'
      ? bounds.map(({ text }) => text).join(' – ')
      : bounds.map(({ op, text }) => `${OPERATOR_SYMBOLS[op]} ${text}`).join(', ');
  return direction === 'outflow' ? t('Outflow {{range}}', { range }) : t('Inflow {{range}}', { range });
}
