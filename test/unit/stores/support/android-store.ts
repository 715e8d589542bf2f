const DEFAULT_CAPACITY_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** `isApplied` says whether the write reaches the disk. After a crash, no call settles. */
export const WRITE_FAULTS = {
  'error before the write': { isApplied: false, isCrash: false },
  'error after the write': { isApplied: true, isCrash: false },
  'crash before the write': { isApplied: false, isCrash: true },
  'crash after the write': { isApplied: true, isCrash: true },
};
export type WriteFault = keyof typeof WRITE_FAULTS;

const countBytes = (value?: string | null) => Buffer.byteLength(value ?? '');
const createPendingPromise = () => new Promise<never>(() => undefined);

/** One app process's key-value store over `entries`, with Android's limits and fault injection. */
export class AndroidStore {
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  hasCrashed = false;
  largestValueBytes = 0;
  writeCount = 0;
  readKeys: string[] = [];
  /** Called before each write. A null `value` is a removal. */
  getWriteFault: (key: string, value: string | null) => WriteFault | undefined = () => undefined;
  isReadFailing: (key: string) => boolean = () => false;

  constructor(readonly entries = new Map<string, string>()) {}

  /** Injects `faults` into consecutive writes, after `writeOffset` successful ones. */
  injectFaults(writeOffset: number, ...faults: (WriteFault | undefined)[]) {
    const firstIndex = this.writeCount + writeOffset;
    this.getWriteFault = () => faults[this.writeCount - firstIndex];
  }

  /** Rejects every write after `writeOffset` successful ones, until `clearFaults`. */
  rejectWrites(writeOffset = 0) {
    const firstIndex = this.writeCount + writeOffset;
    this.getWriteFault = () =>
      this.writeCount >= firstIndex ? 'error before the write' : undefined;
  }

  clearFaults() {
    this.getWriteFault = () => undefined;
    this.isReadFailing = () => false;
  }

  exhaustCapacity() {
    this.capacityBytes = this.countUsedBytes();
  }

  findKeysByValue(text: string) {
    return [...this.entries].filter(([, value]) => value.includes(text)).map(([key]) => key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getItem(key: string) {
    if (this.hasCrashed) return createPendingPromise();
    this.readKeys.push(key);
    const value = this.entries.get(key) ?? null;
    if (this.isReadFailing(key) || countBytes(value) > MAX_READABLE_BYTES)
      throw new Error(`Reading "${key}" failed`);
    return value;
  }

  setItem(key: string, value: string) {
    return this.writeEntry(key, value);
  }

  removeItem(key: string) {
    return this.writeEntry(key, null);
  }

  private countUsedBytes() {
    return [...this.entries.values()].reduce((sum, value) => sum + countBytes(value), 0);
  }

  private async writeEntry(key: string, value: string | null) {
    if (this.hasCrashed) return createPendingPromise();
    const fault = this.getWriteFault(key, value);
    this.writeCount += 1;
    if (!fault || WRITE_FAULTS[fault].isApplied) this.applyWrite(key, value);
    if (!fault) return;
    this.hasCrashed = WRITE_FAULTS[fault].isCrash;
    if (this.hasCrashed) return createPendingPromise();
    throw new Error(`Injected "${fault}" for "${key}"`);
  }

  private applyWrite(key: string, value: string | null) {
    if (value === null) return void this.entries.delete(key);
    const addedBytes = countBytes(value) - countBytes(this.entries.get(key));
    if (this.capacityBytes < Infinity && this.countUsedBytes() + addedBytes > this.capacityBytes)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.largestValueBytes = Math.max(this.largestValueBytes, countBytes(value));
    this.entries.set(key, value);
  }
}
