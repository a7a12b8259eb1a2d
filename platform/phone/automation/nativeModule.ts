import { requireOptionalNativeModule } from 'expo';

/** The Swift and Kotlin code in `modules/automation`. */
export interface AutomationModule {
  /** The event only signals that `takeRequests` has something to return. */
  addListener(eventName: 'onRequest', listener: () => void): { remove(): void };
  /** Returns each waiting request once, as JSON text. */
  takeRequests(): Promise<string[]>;
  completeRequest(id: string, outputUri: string): Promise<void>;
  failRequest(id: string, code: string, message: string): Promise<void>;
  /** Android only. */
  getDisplayName(contentUri: string): Promise<string | null>;
}

/** Null in a client that was built without the module. The rest of the app works there. */
export const automationModule = requireOptionalNativeModule<AutomationModule>('SlimleafAutomation');
