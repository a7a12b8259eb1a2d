import { ACTION_SUFFIXES, type Action } from '@/domain/automation/actions';
import { getOutputName } from '@/domain/batch/outputName';
import { SlimleafError } from '@/domain/errors';
import type { Preferences } from '@/domain/preferences';
import type { AppServices } from '@/services/AppServices';
import { runAction, type ActionContext } from './runAction';
import type { ActionRequest } from './SystemAutomation';

function applyDefaultPreset(action: Action, { defaultPreset }: Preferences): Action {
  if (action.name !== 'compress' || action.preset || action.targetMb) return action;
  return { ...action, preset: defaultPreset };
}

/** Runs `action` on the files of `request`, without touching the library. Resolves to the URI of the output. */
export async function runActionRequest(
  services: AppServices,
  action: Action,
  request: Pick<ActionRequest, 'copyFiles'>,
  options: Pick<ActionContext, 'signal' | 'onProgress'> = {},
): Promise<string> {
  const { engine, entitlements, fileStore, temporaryFiles } = services;
  if (!(await entitlements.isUnlocked())) {
    throw new SlimleafError('purchaseRequired', `${action.name} needs the purchase`);
  }
  const preferences = services.preferences.getValue();
  const suffix = action.name === 'compress' ? preferences.suffix : ACTION_SUFFIXES[action.name];
  const files = await request.copyFiles();
  if (files.length === 0) throw new SlimleafError('fileNotSupplied', `${action.name} received no readable file`);
  try {
    return await temporaryFiles.withFileUri(async (outputUri) => {
      const sources = files.map(({ uri }) => ({ uri }));
      await runAction(applyDefaultPreset(action, preferences), { ...options, engine, sources, outputUri });
      const sharedUri = temporaryFiles.createSharedCopyUri(getOutputName(files[0].name, suffix));
      await fileStore.moveFile(outputUri, sharedUri);
      return sharedUri;
    });
  } finally {
    await temporaryFiles.discardFiles(files);
  }
}
