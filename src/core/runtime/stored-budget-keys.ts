import { fromByteArray, toByteArray } from 'base64-js';
import { deriveId } from '../changes/row-id';
import type { SecureStore } from '../server/secure-store';
import type { BudgetKey } from '../sync/budget-key';

/** The key id comes from the server and may hold characters that the secure store rejects. */
function getSecretKey(keyId: string): string {
  return `budgetKey.${deriveId(keyId)}`;
}

export async function loadBudgetKey(secureStore: SecureStore, keyId: string | null): Promise<BudgetKey | null> {
  const base64 = keyId === null ? null : await secureStore.getSecret(getSecretKey(keyId));
  return keyId === null || base64 === null ? null : { id: keyId, bytes: toByteArray(base64) };
}

export function saveBudgetKey(secureStore: SecureStore, key: BudgetKey): Promise<void> {
  return secureStore.setSecret(getSecretKey(key.id), fromByteArray(key.bytes));
}
