import { type } from 'arktype';
import { fromByteArray, toByteArray } from 'base64-js';
import { parseJson } from '../../foundation/text/parse-json';
import type { SecureStore } from '../../server/secure-store';
import type { BudgetKey } from '../../sync/exchange/budget-key';

/** All keys share one secret. The secure store cannot list its entries, so others could not be found after a reinstall. */
const SECRET_KEY = 'budgetKeys';

const storedKeysSchema = type({ id: 'string', base64: 'string' }).array();

async function loadStoredKeys(secureStore: SecureStore): Promise<typeof storedKeysSchema.infer> {
  return parseJson(await secureStore.getSecret(SECRET_KEY), storedKeysSchema) ?? [];
}

export async function loadBudgetKey(secureStore: SecureStore, keyId: string | null): Promise<BudgetKey | null> {
  if (keyId === null) {
    return null;
  }
  const storedKey = (await loadStoredKeys(secureStore)).find(({ id }) => id === keyId);
  return storedKey === undefined ? null : { id: keyId, bytes: toByteArray(storedKey.base64) };
}

export async function saveBudgetKey(secureStore: SecureStore, key: BudgetKey): Promise<void> {
  const otherKeys = (await loadStoredKeys(secureStore)).filter(({ id }) => id !== key.id);
  const storedKey = { id: key.id, base64: fromByteArray(key.bytes) };
  await secureStore.setSecret(SECRET_KEY, JSON.stringify([...otherKeys, storedKey]));
}

export async function deleteBudgetKey(secureStore: SecureStore, keyId: string): Promise<void> {
  const otherKeys = (await loadStoredKeys(secureStore)).filter(({ id }) => id !== keyId);
  await secureStore.setSecret(SECRET_KEY, JSON.stringify(otherKeys));
}

export function deleteAllBudgetKeys(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_KEY);
}
