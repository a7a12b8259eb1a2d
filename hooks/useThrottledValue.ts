import { useEffect, useEffectEvent, useState } from 'react';

/** Follows `value`, changing at most once every `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const sampleValue = useEffectEvent(() => setThrottledValue(value));
  useEffect(() => {
    const timer = setInterval(() => sampleValue(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return throttledValue;
}
