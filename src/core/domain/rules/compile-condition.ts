import { isCalendarDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import { expandRecurrence } from '../../foundation/dates/expand-recurrence';
import { isRecurrence } from '../../foundation/dates/recurrence';
import { compileIdTest, compileTextTest } from './compile-text-test';
import type { ConditionInput, FieldValue } from './condition-input';
import { isFiniteNumber, isValueRange, type RuleCondition } from './rule';
import { isFieldOperator, isRuleField, RULE_FIELDS, type FieldType } from './rule-fields';

const APPROXIMATE_AMOUNT_RATIO = 0.075;
export const APPROXIMATE_DAY_COUNT = 2;

export type ConditionTest = (input: ConditionInput) => boolean;
type ValueTest<Value> = (value: Value) => boolean;

/** Compiles `condition`, or returns null when Actual would reject its field, operator or value. */
export function compileCondition(condition: RuleCondition): ConditionTest | null {
  const { field, op } = condition;
  if (!isRuleField(field) || !isFieldOperator(field, op)) {
    return null;
  }
  if (op === 'onBudget' || op === 'offBudget') {
    return (input) => input.isOffBudget === (op === 'offBudget');
  }
  // `toConditionInput` gives each field a value of the field's type.
  const testValue = compileValueTest(RULE_FIELDS[field].type, condition) as ValueTest<FieldValue> | null;
  if (testValue === null) {
    return null;
  }
  return (input) => {
    const fieldValue = input[field];
    return fieldValue !== undefined && testValue(fieldValue);
  };
}

function compileValueTest(type: FieldType, condition: RuleCondition): ValueTest<never> | null {
  switch (type) {
    case 'string':
      return compileTextTest(condition);
    case 'id':
      return compileIdTest(condition);
    case 'number':
      return compileAmountTest(condition);
    case 'date':
      return compileDateTest(condition);
    case 'boolean':
      return typeof condition.value === 'boolean' ? (value: boolean) => value === condition.value : null;
  }
}

/** Returns the largest difference from `amount` that `isapprox` accepts. */
export function getAmountTolerance(amount: number): number {
  return Math.round(Math.abs(amount) * APPROXIMATE_AMOUNT_RATIO);
}

function compileAmountTest({ op, value, options }: RuleCondition): ValueTest<number> | null {
  const testAmount =
    op === 'isapprox' && isFiniteNumber(value)
      ? (amount: number) => Math.abs(amount - value) <= getAmountTolerance(value)
      : compileComparison(op, value, isFiniteNumber);
  if (testAmount !== null && options?.outflow) {
    return (amount) => amount <= 0 && testAmount(-amount);
  }
  if (testAmount !== null && options?.inflow) {
    return (amount) => amount >= 0 && testAmount(amount);
  }
  return testAmount;
}

export function isDateValue(value: unknown): value is CalendarDate {
  return typeof value === 'string' && isCalendarDate(value);
}

function compileDateTest({ op, value }: RuleCondition): ValueTest<CalendarDate> | null {
  if (op !== 'is' && op !== 'isapprox') {
    return compileComparison(op, value, isDateValue);
  }
  const toleranceDays = op === 'isapprox' ? APPROXIMATE_DAY_COUNT : 0;
  if (isRecurrence(value)) {
    return (date) => {
      const day = toDayNumber(date);
      return expandRecurrence(value, { firstDay: day - toleranceDays, lastDay: day + toleranceDays }).length > 0;
    };
  }
  if (typeof value !== 'string') {
    return null;
  }
  if (isCalendarDate(value)) {
    const day = toDayNumber(value);
    return (date) => Math.abs(toDayNumber(date) - day) <= toleranceDays;
  }
  const isMonthOrYear = isCalendarDate(`${value}-01`) || isCalendarDate(`${value}-01-01`);
  return op === 'is' && isMonthOrYear ? (date) => date.startsWith(value) : null;
}

function compileComparison<Value extends number | string>(
  operator: string,
  operand: unknown,
  isValue: (value: unknown) => value is Value,
): ValueTest<Value> | null {
  if (operator === 'isbetween' && isValueRange(operand, isValue)) {
    const { num1, num2 } = operand;
    return (value) => (value >= num1 && value <= num2) || (value >= num2 && value <= num1);
  }
  if (!isValue(operand)) {
    return null;
  }
  switch (operator) {
    case 'is':
      return (value) => value === operand;
    case 'gt':
      return (value) => value > operand;
    case 'gte':
      return (value) => value >= operand;
    case 'lt':
      return (value) => value < operand;
    case 'lte':
      return (value) => value <= operand;
    default:
      return null;
  }
}
