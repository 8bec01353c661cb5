/** String storage with the method signatures of AsyncStorage. Every method may reject. */
export interface KeyValueStore {
  /** Resolves to `null` only if `key` is absent. A failed read rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
