/** Small persistent records. Each write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Returns every key that starts with `keyPrefix`, with its value. */
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
