import type { KeyValueStorage } from '@/services/deviceServices';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Like async-storage at its weakest: keys are written one by one, and a value over 2 MB is unreadable. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Runs before each key is written or removed. Throw from it to inject a fault. */
  beforeChange: (operation: 'write' | 'remove', key: string) => void = () => undefined;

  /** Every later write fails, and removals still succeed. */
  fillDisk() {
    this.beforeChange = (operation) => {
      if (operation === 'write') throw new Error('the disk is full');
    };
  }

  /** As if the process died: after `changeCount` more changes, none reaches the disk. */
  crashAfter(changeCount: number) {
    let remainingCount = changeCount;
    this.beforeChange = () => {
      if (remainingCount === 0) throw new Error('the process has crashed');
      remainingCount -= 1;
    };
  }

  clearFaults() {
    this.beforeChange = () => undefined;
  }

  listKeys = async () => [...this.values.keys()];

  readValues = async (keys: readonly string[]) =>
    keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`the value of ${key} does not fit in a CursorWindow`);
      }
      return value;
    });

  writeValues = async (entries: [string, string][]) => {
    for (const [key, value] of entries) {
      this.beforeChange('write', key);
      this.values.set(key, value);
    }
  };

  removeValues = async (keys: readonly string[]) => {
    for (const key of keys) {
      this.beforeChange('remove', key);
      this.values.delete(key);
    }
  };
}
