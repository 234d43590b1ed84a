import { type } from 'arktype';
import { type DateFormat, formatDate, formatMonth } from '../../foundation/dates/format-date';
import type { Amount } from '../../foundation/money/amount';
import type { LazyText, Translator } from '../../foundation/i18n/translator';

/** A string is the user's own text, such as a name, and a number is an amount. */
const historyValueSchema = type.or(
  'string | number',
  { type: "'uncategorized' | 'noPayee' | 'noAccount' | 'none' | 'yes' | 'no' | 'split' | 'unknown'" },
  { type: "'date'", date: 'string' },
  { type: "'notes'", text: 'string' },
  { type: "'transfer'", accountName: 'string | null' },
  { type: "'morePayees'", count: 'number' },
);

/** Storage format 1 stored each label, and each value except an amount, as an English string. */
const fieldLabelSchema = type.or(
  'string',
  { type: "'amount' | 'payee' | 'category' | 'account' | 'date' | 'notes' | 'cleared' | 'reconciled'" },
  {
    type: "'splitLine' | 'heldAmount' | 'name' | 'group' | 'hidden' | 'offBudget' | 'closed' | 'completed' | 'automatic'",
  },
  { type: "'addedLine' | 'editedLine' | 'removedLine'", categoryName: 'string | null' },
  { type: "'budgetedAmount'", categoryName: 'string | null', month: 'string' },
);

const fieldChangeSchema = type({
  label: fieldLabelSchema,
  /** Absent when something was added or removed. */
  'previousValue?': historyValueSchema,
  value: historyValueSchema,
  /** True for notes, whose numbers Hide Balances masks. */
  'isFreeText?': 'boolean',
});

export const historyDetailsSchema = type({
  /** Identifies the transaction, such as its payee, amount, category and date. */
  summary: historyValueSchema.array(),
  fieldChanges: fieldChangeSchema.array(),
});

export type HistoryValue = typeof historyValueSchema.infer;
export type FieldLabel = typeof fieldLabelSchema.infer;
export type FieldChange = typeof fieldChangeSchema.infer;

/** What a change wrote, independent of the language and the formats. Replay reports and conflict notices store it. */
export type HistoryDetails = typeof historyDetailsSchema.infer;

interface DetailsFormat {
  dateFormat: DateFormat;
  formatAmount: (amount: Amount) => string;
  maskText: (text: string) => string;
}

interface FieldChangeText {
  label: string;
  previousValue?: string;
  value: string;
}

export interface HistoryDetailsText {
  summary: string[];
  fieldChanges: FieldChangeText[];
}

const MAX_FIELD_CHANGE_COUNT = 8;

const VALUE_TEXTS = {
  uncategorized: (t) => t('Uncategorized'),
  noPayee: (t) => t('No payee'),
  noAccount: (t) => t('No account'),
  none: (t) => t('None'),
  yes: (t) => t('Yes'),
  no: (t) => t('No'),
  split: (t) => t('Split'),
  unknown: (t) => t('Unknown'),
} satisfies Record<string, LazyText>;

const LABEL_TEXTS = {
  amount: (t) => t('Amount'),
  payee: (t) => t('Payee'),
  category: (t) => t('Category'),
  account: (t) => t('Account'),
  date: (t) => t('Date'),
  notes: (t) => t('Notes'),
  cleared: (t) => t('Cleared'),
  reconciled: (t) => t('Reconciled'),
  name: (t) => t('Name'),
  group: (t) => t('Group'),
  hidden: (t) => t('Hidden'),
  offBudget: (t) => t('Off budget'),
  closed: (t) => t('Closed'),
  completed: (t) => t('Completed'),
  automatic: (t) => t('Post Automatically'),
  splitLine: (t) => t('Split line'),
  heldAmount: (t) => t('Held for next month'),
} satisfies Record<string, LazyText>;

/** Returns the labels and values of `details` as text. */
export function describeHistoryDetails(
  t: Translator,
  details: HistoryDetails,
  format: DetailsFormat,
): HistoryDetailsText {
  return {
    summary: details.summary.map((value) => describeHistoryValue(t, value, format)),
    fieldChanges: details.fieldChanges.map((fieldChange) => describeFieldChange(t, fieldChange, format)),
  };
}

/** Returns one line for each of the first `fieldChanges`. The `spoken` style is for screen readers. */
export function formatFieldChanges(
  t: Translator,
  fieldChanges: FieldChangeText[],
  style: 'visible' | 'spoken',
): string[] {
  const lines = fieldChanges.slice(0, MAX_FIELD_CHANGE_COUNT).map(({ label, previousValue, value }) => {
    if (previousValue === undefined) {
      return t('{{label}}: {{value}}', { label, value });
    }
    return style === 'spoken'
      ? t('{{label}}: {{previousValue}} to {{value}}', { label, previousValue, value })
      : t('{{label}}: {{previousValue}} → {{value}}', { label, previousValue, value });
  });
  const count = fieldChanges.length - lines.length;
  return count > 0 ? [...lines, t('and {{count}} more', { count, defaultValue_one: 'and {{count}} more' })] : lines;
}

function describeFieldChange(t: Translator, fieldChange: FieldChange, format: DetailsFormat): FieldChangeText {
  const { label, previousValue, value, isFreeText } = fieldChange;
  const describeMaskedValue = (historyValue: HistoryValue): string => {
    const text = describeHistoryValue(t, historyValue, format);
    return isFreeText ? format.maskText(text) : text;
  };
  return {
    label: describeLabel(t, label),
    previousValue: previousValue === undefined ? undefined : describeMaskedValue(previousValue),
    value: describeMaskedValue(value),
  };
}

export function describeHistoryValue(
  t: Translator,
  value: HistoryValue,
  { dateFormat, formatAmount }: DetailsFormat,
): string {
  if (typeof value !== 'object') {
    return typeof value === 'number' ? formatAmount(value) : value;
  }
  switch (value.type) {
    case 'date':
      return formatDate(t, value.date, dateFormat);
    case 'notes':
      return t('“{{text}}”', { text: value.text });
    case 'transfer':
      return t('Transfer: {{accountName}}', { accountName: value.accountName ?? t('No account') });
    case 'morePayees':
      return t('{{count}} more', { count: value.count, defaultValue_one: '{{count}} more' });
    default:
      return VALUE_TEXTS[value.type](t);
  }
}

function describeLabel(t: Translator, label: FieldLabel): string {
  if (typeof label === 'string') {
    return label;
  }
  if (!('categoryName' in label)) {
    return LABEL_TEXTS[label.type](t);
  }
  const categoryName = label.categoryName ?? t('Uncategorized');
  switch (label.type) {
    case 'addedLine':
      return t('{{categoryName}} line added', { categoryName });
    case 'editedLine':
      return t('{{categoryName}} line', { categoryName });
    case 'removedLine':
      return t('{{categoryName}} line removed', { categoryName });
    case 'budgetedAmount':
      return [categoryName, formatMonth(t, label.month, 'shortMonthYear')].join(', ');
  }
}
