import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { ACTION_NAMES } from '@/domain/automation/actions';
import type { ActionRequest, AutomationListener, SystemAutomation } from '@/services/automation/SystemAutomation';
import type { FileStore } from '@/services/device/FileStore';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { copySuppliedFiles } from '@/platform/phone/externalFiles';
import type { AutomationModule } from './nativeModule';

interface NativeActionRequest {
  kind: 'action';
  id: string;
  name: string;
  fileUris: string[];
  options: object;
}

type NativeRequest = NativeActionRequest | { kind: 'shortcut'; name?: string };

export function createPhoneAutomation(nativeModule: AutomationModule, fileStore: FileStore): SystemAutomation {
  const temporaryFiles = new TemporaryFiles(fileStore);

  function createActionRequest({ id, name, fileUris, options }: NativeActionRequest): ActionRequest {
    return {
      name,
      options,
      copyFiles: () => copySuppliedFiles(fileUris, temporaryFiles),
      sendOutput: (uri) => nativeModule.completeRequest(id, Platform.OS === 'android' ? new File(uri).contentUri : uri),
      sendError: (code, message) => nativeModule.failRequest(id, code, message),
    };
  }

  function dispatchRequest(request: NativeRequest, listener: AutomationListener): void {
    if (request.kind === 'action') return listener.onActionRequest(createActionRequest(request));
    // For a phrase that matches no shortcut, the assistant sends the spoken words, and the app only opens.
    const actionName = ACTION_NAMES.find((name) => name === request.name);
    if (actionName) listener.onShortcut(actionName);
  }

  return {
    subscribe(listener) {
      const dispatchRequests = async (): Promise<void> => {
        for (const json of await nativeModule.takeRequests()) dispatchRequest(JSON.parse(json), listener);
      };
      const subscription = nativeModule.addListener('onRequest', dispatchRequests);
      void dispatchRequests();
      return () => subscription.remove();
    },
  };
}
