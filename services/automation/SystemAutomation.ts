import type { ActionName } from '@/domain/automation/actions';
import type { ErrorCode } from '@/domain/errors';
import type { PickedFile } from '@/services/device/FilePicker';

/** A call from Shortcuts, Siri or another app. The caller waits until one of the two `send` methods is called. */
export interface ActionRequest {
  name: string;
  /** Not validated. */
  options: object;
  /** Copies the caller's files to temporary storage. A failure leaves no copy. */
  copyFiles(): Promise<PickedFile[]>;
  /** The file must outlive this call, because the caller reads it later. */
  sendOutput(uri: string): Promise<void>;
  sendError(code: ErrorCode, translatedMessage: string): Promise<void>;
}

export interface AutomationListener {
  onActionRequest(request: ActionRequest): void;
  /** A launcher shortcut or Android's assistant names an action but cannot supply a file. */
  onShortcut(name: ActionName): void;
}

export interface SystemAutomation {
  /** `listener` also receives the request that launched the app. Returns the unsubscriber. */
  subscribe(listener: AutomationListener): () => void;
}
