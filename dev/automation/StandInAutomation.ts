import type { ActionName } from '@/domain/automation/actions';
import type { ErrorCode } from '@/domain/errors';
import { copyDomFiles } from '@/platform/desktop/domFiles';
import type { AutomationListener, SystemAutomation } from '@/services/automation/SystemAutomation';
import type { FileStore } from '@/services/device/FileStore';

export type ActionResponse = { outputUri: string } | { errorCode: ErrorCode; errorMessage: string };

/** Sends the app the requests that Shortcuts or an Android intent would. */
export class StandInAutomation implements SystemAutomation {
  private listener: AutomationListener | null = null;

  constructor(private readonly fileStore: FileStore) {}

  subscribe(listener: AutomationListener): () => void {
    this.listener = listener;
    return () => (this.listener = null);
  }

  requestAction(name: string, files: File[], options: object = {}): Promise<ActionResponse> {
    return new Promise((resolve) =>
      this.listener?.onActionRequest({
        name,
        options,
        copyFiles: () => copyDomFiles(this.fileStore, files),
        sendOutput: async (outputUri) => resolve({ outputUri }),
        sendError: async (errorCode, errorMessage) => resolve({ errorCode, errorMessage }),
      }),
    );
  }

  openShortcut(name: ActionName): void {
    this.listener?.onShortcut(name);
  }
}
