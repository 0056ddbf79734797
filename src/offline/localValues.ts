/** A member's own values on this device, such as the cart. They survive a restart and never sync. */
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/deviceServices';

import { getMemberPrefix, readValuesWithPrefix, writeValue } from './storedValues';
import { TaskQueue } from './taskQueue';

export interface LocalValue<Value> {
  name: string;
  defaultValue: Value;
}

export class LocalValues {
  readonly store = createStore<Record<string, unknown>>(() => ({}));
  private readonly writeQueue = new TaskQueue();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.prefix = `${getMemberPrefix(memberId)}local/`;
  }

  async loadValues(): Promise<void> {
    this.store.setState(Object.fromEntries(await readValuesWithPrefix(this.storage, this.prefix)));
  }

  getValue<Value>({ name, defaultValue }: LocalValue<Value>): Value {
    // Only `updateValue` writes under `name`, and it takes the same definition.
    return (this.store.getState()[name] as Value | undefined) ?? defaultValue;
  }

  /** The change shows at once. The promise rejects with a `StorageError` if it was not stored. */
  updateValue<Value>(
    definition: LocalValue<Value>,
    update: (value: Value) => Value,
  ): Promise<void> {
    const value = update(this.getValue(definition));
    this.store.setState({ [definition.name]: value });
    return this.writeQueue.runTask(() =>
      writeValue(this.storage, this.prefix + definition.name, value),
    );
  }
}
