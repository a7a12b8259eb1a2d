import { useRef } from 'react';

const DOUBLE_TAP_MS = 300;

/** Returns a function to call on each tap of a page. */
export function useDoubleTap(onDoubleTap: (pageIndex: number) => void): (pageIndex: number) => void {
  const lastTapRef = useRef<{ pageIndex: number; timeMs: number }>(null);
  return (pageIndex) => {
    const timeMs = Date.now();
    const lastTap = lastTapRef.current;
    const isDoubleTap = lastTap?.pageIndex === pageIndex && timeMs - lastTap.timeMs < DOUBLE_TAP_MS;
    lastTapRef.current = isDoubleTap ? null : { pageIndex, timeMs };
    if (isDoubleTap) onDoubleTap(pageIndex);
  };
}
