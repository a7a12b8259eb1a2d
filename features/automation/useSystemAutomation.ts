import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { parseAction, type ActionName } from '@/domain/automation/actions';
import { toSlimleafError } from '@/domain/errors';
import { SerialQueue } from '@/domain/SerialQueue';
import { useAppNavigation } from '@/hooks/navigation';
import { useErrorReporter } from '@/hooks/useAction';
import { useDocumentPicker } from '@/hooks/useDocumentPicker';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { runActionRequest } from '@/services/automation/runActionRequest';
import type { ActionRequest } from '@/services/automation/SystemAutomation';

const requestQueue = new SerialQueue();

/** Serves Shortcuts, Siri and Android intents. A request shows only its progress, above whichever screen is open. */
export function useSystemAutomation(): void {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const navigation = useAppNavigation();
  const services = useServices();
  const pickDocument = useDocumentPicker();
  const reportError = useErrorReporter();

  async function answerRequest(request: ActionRequest): Promise<void> {
    try {
      const action = parseAction(request.name, request.options);
      const outputUri = await runWithProgress(t(`automation.running.${action.name}`), ({ signal, updateProgress }) =>
        runActionRequest(services, action, request, { signal, onProgress: (fraction) => updateProgress({ fraction }) }),
      );
      await request.sendOutput(outputUri);
    } catch (error) {
      await request.sendError(toSlimleafError(error).code, formatError(error));
    }
  }

  async function openTool(name: ActionName): Promise<void> {
    if (name === 'merge') return navigation.navigate('Merge');
    const documentId = (await pickDocument())?.id;
    if (!documentId) return;
    if (name === 'compress') navigation.push('Compress', { documentId });
    else navigation.push('Editor', { documentId, tool: name === 'deletePages' ? 'delete' : 'reorder' });
  }

  const handleRequest = useEffectEvent((request: ActionRequest) => {
    requestQueue.runTask(() => answerRequest(request)).catch(reportError);
  });
  const handleShortcut = useEffectEvent((name: ActionName) => {
    openTool(name).catch(reportError);
  });
  useEffect(
    () =>
      services.systemAutomation?.subscribe({
        onActionRequest: (request) => handleRequest(request),
        onShortcut: (name) => handleShortcut(name),
      }),
    [services],
  );
}
