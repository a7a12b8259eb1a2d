import { useCallback, useEffect, useState } from 'react';

export type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

export interface AsyncValue<Value> {
  /** Undefined while loading and after a failure. */
  value: Value | undefined;
  /** The most recent value of any load, to show until the current one finishes. */
  lastValue: Value | undefined;
  error: unknown;
  hasFailed: boolean;
  retryLoad: () => void;
}

interface Outcome<Value> {
  loadValue?: LoadValue<Value>;
  lastValue?: Value;
  error?: unknown;
}

/** Calls `loadValue`, which must be memoized, and aborts it when it changes or the component unmounts. */
export function useAsyncValue<Value>(loadValue: LoadValue<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const recordOutcome = (result: Outcome<Value>): void => {
      if (!controller.signal.aborted) setOutcome(({ lastValue }) => ({ loadValue, lastValue, ...result }));
    };
    loadValue(controller.signal).then(
      (lastValue) => recordOutcome({ lastValue }),
      (error: unknown) => recordOutcome({ error }),
    );
    return () => controller.abort();
  }, [loadValue, retryCount]);

  const retryLoad = useCallback(() => {
    setOutcome({});
    setRetryCount((count) => count + 1);
  }, []);

  const isCurrent = outcome.loadValue === loadValue;
  const hasFailed = isCurrent && 'error' in outcome;
  return {
    value: isCurrent && !hasFailed ? outcome.lastValue : undefined,
    lastValue: outcome.lastValue,
    error: hasFailed ? outcome.error : undefined,
    hasFailed,
    retryLoad,
  };
}
