import type { Action } from '@/domain/automation/actions';
import { formatByteSize } from '@/domain/byteSize';
import { DEFAULT_PRESET, getPresetSettings, getTargetSettings } from '@/domain/compress/settings';
import { SlimleafError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { Engine } from '@/domain/operations';
import type { RequestedEdit } from '@/domain/pages/pageSelection';
import type { PdfSource, RewriteRequest } from '@/domain/pdf';

export interface ActionContext {
  engine: Engine;
  sources: PdfSource[];
  /** A temporary location, which the caller deletes if the action rejects. */
  outputUri: string;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const HUNDREDTH_MEGABYTE = BYTES_PER_MEGABYTE / 100;

function createRewriteRequest(action: Action, { sources, outputUri }: ActionContext): RewriteRequest {
  if (sources.length !== 1) {
    throw new SlimleafError('invalidRequest', `${action.name} needs 1 input, got ${sources.length}`);
  }
  return { source: sources[0], outputUri, removeSignatures: action.removeSignatures };
}

function createMissedTargetError(smallestBytes: number): SlimleafError {
  // Rounded up, so that the reported size is a target that can be met.
  const smallestMegabytes = Math.ceil(smallestBytes / HUNDREDTH_MEGABYTE) / 100;
  const message = `target size not met: the smallest possible output is ${formatByteSize(smallestBytes)}`;
  return new SlimleafError('targetNotMet', message, { smallestBytes, smallestMegabytes });
}

async function compressPdf(action: Extract<Action, { name: 'compress' }>, context: ActionContext): Promise<number> {
  const { preset, targetMb } = action;
  const { engine, signal, onProgress } = context;
  if (preset && targetMb) {
    throw new SlimleafError('conflictingSettings', `preset ${preset} cannot be used with targetMb ${targetMb}`);
  }
  const settings = targetMb ? getTargetSettings(targetMb) : getPresetSettings(preset ?? DEFAULT_PRESET);
  const { outputBytes, targetMet } = await engine.run(
    'compress.compressPdf',
    { ...createRewriteRequest(action, context), settings },
    { signal, onProgress: ({ fraction }) => onProgress?.(fraction) },
  );
  if (!targetMet) throw createMissedTargetError(outputBytes);
  return outputBytes;
}

async function mergePdfs({ removeSignatures }: Action, context: ActionContext): Promise<number> {
  const { engine, sources, outputUri, signal, onProgress } = context;
  const { sizeBytes } = await engine.run(
    'pages.mergePdfs',
    { sources, outputUri, removeSignatures },
    { signal, onProgress: ({ completedCount, totalCount }) => onProgress?.(completedCount / totalCount) },
  );
  return sizeBytes;
}

async function applyEdit(action: Action, context: ActionContext, edit: RequestedEdit): Promise<number> {
  const request = { ...createRewriteRequest(action, context), edits: [edit] };
  const { sizeBytes } = await context.engine.run('pages.applyEdits', request, { signal: context.signal });
  return sizeBytes;
}

/** Runs an action for Shortcuts, an Android intent or an MCP client. Resolves to the size of the output in bytes. */
export function runAction(action: Action, context: ActionContext): Promise<number> {
  switch (action.name) {
    case 'compress':
      return compressPdf(action, context);
    case 'merge':
      return mergePdfs(action, context);
    case 'deletePages':
      return applyEdit(action, context, { type: 'delete', pageList: action.pages, payload: null });
    case 'reorderPages':
      return applyEdit(action, context, { type: 'reorder', pageList: action.order, payload: { targetIndex: 0 } });
  }
}
