import { isDebtKind } from '../../core/domain/accounts/account-kind';
import type { Account } from '../../core/domain/accounts/list-accounts';
import {
  applyAmountKey,
  type AmountInput,
  type AmountKey,
  type EntryMode,
} from '../../core/foundation/money/amount-input';

/** Applies `key` to a statement balance. A typed debt is negative, because a card statement prints it without a sign. */
export function applyStatementKey(
  input: AmountInput,
  key: AmountKey,
  mode: EntryMode,
  { kind, balance, clearedBalance }: Account,
): AmountInput {
  const isDebt = clearedBalance === 0 ? balance < 0 || isDebtKind(kind) : clearedBalance < 0;
  return applyAmountKey(input, key, { ...mode, isNegativeByDefault: isDebt });
}
