import { deserialize, serialize } from '@ungap/structured-clone';
import { installWebWorker } from '@/engine/hosts/node/webWorker';

/** Lets @silurus/ooxml run in Jest's sandbox. */
export function setUpOfficeEnvironment() {
  const startTimer = setTimeout;
  installWebWorker();
  Object.assign(globalThis, {
    // Jest's structuredClone returns objects of another realm, which the library rejects as not plain.
    structuredClone: (value: unknown) => deserialize(serialize(value)),
    // The library keeps an idle parser on a timer, which would delay Jest's exit by 30 s.
    setTimeout: (callback: () => void, delayMs?: number) => startTimer(callback, delayMs).unref(),
  });
}
