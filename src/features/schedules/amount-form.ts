import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import { getScheduleAmountRange, type ScheduleAmountCondition } from '../../core/domain/schedules/schedule';

/** An amount condition as the editor shows it, with the direction apart from the magnitudes. */
export interface AmountForm {
  direction: 'outflow' | 'inflow';
  operator: ScheduleAmountCondition['op'];
  /** The lower end of a range. It is negative only when the range includes both directions. */
  magnitude: Amount;
  maxMagnitude: Amount;
}

export function toAmountForm(condition: ScheduleAmountCondition): AmountForm {
  const { min, max } = getScheduleAmountRange(condition);
  const direction = min + max > 0 ? 'inflow' : 'outflow';
  const amounts = condition.op === 'isbetween' ? [condition.value.num1, condition.value.num2] : [condition.value];
  const magnitudes = amounts.map((amount) => applyDirection(amount, direction));
  return {
    direction,
    operator: condition.op,
    magnitude: Math.min(...magnitudes),
    maxMagnitude: Math.max(...magnitudes),
  };
}

export function toAmountCondition({
  direction,
  operator,
  magnitude,
  maxMagnitude,
}: AmountForm): ScheduleAmountCondition {
  const amount = applyDirection(magnitude, direction);
  if (operator !== 'isbetween') {
    return { op: operator, value: amount };
  }
  const otherAmount = applyDirection(maxMagnitude, direction);
  return { op: operator, value: { num1: Math.min(amount, otherAmount), num2: Math.max(amount, otherAmount) } };
}

function applyDirection(amount: Amount, direction: AmountForm['direction']): Amount {
  return direction === 'outflow' ? negateAmount(amount) : amount;
}
