/** Holds the token and the budget keys. A key may contain only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
