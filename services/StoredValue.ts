import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '@/domain/SerialQueue';
import type { KeyValueStore } from './device/KeyValueStore';
import { decodeRecord, encodeRecord } from './storedRecord';

export interface StoredValueState<Value> {
  value: Value;
  isLoaded: boolean;
}

/** One versioned record in the key-value store. Its state changes only after the write has succeeded. */
export class StoredValue<Value> {
  readonly store: StoreApi<StoredValueState<Value>>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
    defaultValue: Value,
  ) {
    this.store = createStore<StoredValueState<Value>>(() => ({ value: defaultValue, isLoaded: false }));
  }

  /** The default until `loadValue` has resolved. */
  getValue(): Value {
    return this.store.getState().value;
  }

  /** Reads the record the first time only. */
  loadValue(): Promise<Value> {
    return this.queue.runTask(() => this.readOnce());
  }

  updateValue(computeValue: (currentValue: Value) => Value): Promise<void> {
    return this.queue.runTask(async () => {
      const value = computeValue(await this.readOnce());
      await this.keyValueStore.setItem(this.key, encodeRecord(value));
      this.store.setState({ value });
    });
  }

  private async readOnce(): Promise<Value> {
    if (!this.store.getState().isLoaded) {
      const value = decodeRecord(await this.keyValueStore.getItem(this.key), this.schema) ?? this.getValue();
      this.store.setState({ value, isLoaded: true });
    }
    return this.getValue();
  }
}
