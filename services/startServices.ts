import type { AppServices } from './AppServices';
import { completeRecord } from './library/inspectDocument';

/** Loads what the first screen needs, without the engine. Housekeeping follows in the background. */
export async function startServices(services: AppServices): Promise<void> {
  const { library, preferences, temporaryFiles } = services;
  await Promise.all([library.loadDocuments(), preferences.loadValue()]);
  // A failure here is harmless: the work is attempted again at the next launch.
  void Promise.allSettled([
    temporaryFiles.discardEarlierLaunches(),
    ...library.store.getState().documents.map((document) => completeRecord(services, document)),
  ]);
}
