import type { SecureStore } from '../../src/core/server/secure-store';
import type { KeyValueStore } from '../../src/core/storage/settings/settings-store';

export class MemoryStore implements KeyValueStore, SecureStore {
  readonly values = new Map<string, string>();

  getItem(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    this.values.set(key, value);
  }

  async getSecret(key: string): Promise<string | null> {
    return this.getItem(key);
  }

  async setSecret(key: string, value: string): Promise<void> {
    this.setItem(key, value);
  }

  async deleteSecret(key: string): Promise<void> {
    this.values.delete(key);
  }
}
