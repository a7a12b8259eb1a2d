import type { Entitlements } from '@/services/device/Entitlements';

export type UnlockMethod = 'purchase' | 'restore';
export type UnlockOutcome = 'unlocked' | 'refused' | 'notRestored' | 'timedOut';

const STORE_TIMEOUT_MS = 8000;

/** Asks the store to unlock the app. A store that fails counts as one that refuses. */
export function requestUnlock(entitlements: Entitlements, method: UnlockMethod): Promise<UnlockOutcome> {
  const refusal = method === 'purchase' ? 'refused' : 'notRestored';
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('timedOut'), STORE_TIMEOUT_MS);
    void entitlements[method]()
      .catch(() => false)
      .then((isUnlocked) => {
        clearTimeout(timer);
        resolve(isUnlocked ? 'unlocked' : refusal);
      });
  });
}
