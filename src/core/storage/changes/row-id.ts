import { parse, v5 } from 'uuid';
import type { CryptoProvider } from '../crdt/crypto-provider';

/** Changing this value would make two app versions derive different ids for the same row. */
const DERIVED_ID_NAMESPACE = parse('3f0c6f0e-5b7d-4a52-9c1e-8d2a7b64e915');

export function createRandomId(cryptoProvider: CryptoProvider): string {
  return cryptoProvider.createUuid();
}

/** Returns the same id for the same `parts` on every device, so that two devices that create a row create only one. */
export function deriveId(...parts: string[]): string {
  return v5(new TextEncoder().encode(JSON.stringify(parts)), DERIVED_ID_NAMESPACE);
}

/** Returns the first id that satisfies `isAvailable` in the sequence that every device derives from `parts`. */
export function deriveAvailableId(parts: string[], isAvailable: (id: string) => boolean): string {
  for (let index = 0; ; index += 1) {
    const id = deriveId(...parts, String(index));
    if (isAvailable(id)) {
      return id;
    }
  }
}
