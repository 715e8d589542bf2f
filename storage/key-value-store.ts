/** The part of async-storage that the app uses. One call is atomic; two calls are not. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A view of `store` whose writes reject while `canWrite` returns false. */
export function guardWrites(store: KeyValueStore, canWrite: () => boolean): KeyValueStore {
  const rejectWrite = (key: string): Promise<void> =>
    Promise.reject(new Error(`Cannot write "${key}": the store is read-only`));
  return {
    getItem: (key) => store.getItem(key),
    setItem: (key, value) => (canWrite() ? store.setItem(key, value) : rejectWrite(key)),
    removeItem: (key) => (canWrite() ? store.removeItem(key) : rejectWrite(key)),
    getAllKeys: () => store.getAllKeys(),
  };
}
