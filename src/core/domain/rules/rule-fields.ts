export type FieldType = 'string' | 'id' | 'number' | 'date' | 'boolean';

const TEXT_OPERATORS = ['contains', 'doesNotContain', 'matches'] as const;
const LIST_OPERATORS = ['oneOf', 'notOneOf'] as const;
const TAG_OPERATORS = ['hasTags', 'hasAnyTag', 'hasNoneOfTags'] as const;
const BASIC_OPERATORS = ['is', 'isNot', ...LIST_OPERATORS, ...TEXT_OPERATORS] as const;
const ORDER_OPERATORS = ['is', 'isapprox', 'isbetween', 'gt', 'gte', 'lt', 'lte'] as const;

/** Every field that Actual 27.1 accepts in a rule, with its valid operators. */
export const RULE_FIELDS = {
  imported_payee: { type: 'string', operators: BASIC_OPERATORS },
  payee_name: { type: 'string', operators: [...BASIC_OPERATORS, ...TAG_OPERATORS] },
  notes: { type: 'string', operators: ['is', 'isNot', ...TEXT_OPERATORS, ...TAG_OPERATORS] },
  payee: { type: 'id', operators: BASIC_OPERATORS },
  account: { type: 'id', operators: [...BASIC_OPERATORS, 'onBudget', 'offBudget'] },
  account_group: { type: 'id', operators: BASIC_OPERATORS },
  category: { type: 'id', operators: BASIC_OPERATORS },
  category_group: { type: 'id', operators: BASIC_OPERATORS },
  amount: { type: 'number', operators: ORDER_OPERATORS },
  date: { type: 'date', operators: ORDER_OPERATORS },
  cleared: { type: 'boolean', operators: ['is'] },
  reconciled: { type: 'boolean', operators: ['is'] },
  transfer: { type: 'boolean', operators: ['is'] },
  parent: { type: 'boolean', operators: ['is'] },
} as const satisfies Record<string, { type: FieldType; operators: readonly string[] }>;

export type RuleField = keyof typeof RULE_FIELDS;
export type ConditionOperator = (typeof RULE_FIELDS)[RuleField]['operators'][number];

export function isRuleField(field: string | null | undefined): field is RuleField {
  return typeof field === 'string' && Object.hasOwn(RULE_FIELDS, field);
}

export function findFieldType(field: string | null | undefined): FieldType | null {
  return isRuleField(field) ? RULE_FIELDS[field].type : null;
}

export function isFieldOperator(field: RuleField, operator: string): operator is ConditionOperator {
  const operators: readonly string[] = RULE_FIELDS[field].operators;
  return operators.includes(operator);
}

export function isTextOperator(operator: ConditionOperator): boolean {
  return TEXT_OPERATORS.some((textOperator) => textOperator === operator);
}
