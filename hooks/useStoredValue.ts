import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import type { StoredValue } from '@/services/StoredValue';

/** Loads `storedValue` on first use and follows its changes. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): AsyncValue<Value> {
  const load = useAsyncValue(useCallback(() => storedValue.loadValue(), [storedValue]));
  const { value, isLoaded } = useStore(storedValue.store);
  return { ...load, value: isLoaded ? value : undefined };
}
