import { useCallback, useRef, useState } from 'react';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { hasErrorCode } from '@/domain/errors';
import { useFormatters } from './useFormatters';

/** Returns a function that shows an error in the snackbar. A cancellation is not shown. */
export function useErrorReporter(): (error: unknown) => void {
  const { formatError } = useFormatters();
  return useCallback(
    (error) => {
      if (!hasErrorCode(error, 'cancelled')) showSnackbar({ message: formatError(error), isError: true });
    },
    [formatError],
  );
}

/** Wraps a button's handler: a second tap while it runs is ignored, and a failure is shown in the snackbar. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [startAction: (...args: Arguments) => void, isRunning: boolean] {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  const startAction = (...args: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };
  return [startAction, isRunning];
}
