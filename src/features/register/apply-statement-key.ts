import { isDebtKind } from '../../core/accounts/account-kind';
import type { Account } from '../../core/accounts/list-accounts';
import { applyAmountKey, type AmountInput, type AmountKey } from '../../core/money/amount-input';

/** Typing over a debt keeps its sign, because a card statement prints the debt without one. */
export function applyStatementKey(
  input: AmountInput,
  key: AmountKey,
  { kind, balance, clearedBalance }: Account,
): AmountInput {
  const isDebt = clearedBalance === 0 ? balance < 0 || isDebtKind(kind) : clearedBalance < 0;
  const isFirstKey = input.isPrefilled || input.expression === '';
  const replacesDebt = isFirstKey && isDebt && /^[\d.]$/.test(key);
  return applyAmountKey(replacesDebt ? { expression: '−', isPrefilled: false } : input, key);
}
