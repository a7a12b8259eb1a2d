import { useEffect, useState } from 'react';
import type { CompressProgress } from '@/domain/compress/operations';
import type { CompressionSettings } from '@/domain/compress/settings';
import { useServices } from '@/hooks/useServices';
import type { WorkingCopy } from '@/services/editSession/WorkingCopies';
import type { CompressionOutcome } from './outcomeStore';

export interface CompressionJob {
  settings: CompressionSettings;
  controller: AbortController;
  /** Null until the engine has started. */
  progress: CompressProgress | null;
}

type RunJob = (input: WorkingCopy, settings: CompressionSettings) => Promise<CompressionOutcome>;

/** Returns the running job, if any, and a function that runs one. Unmounting cancels the job. */
export function useCompressionJob(): [CompressionJob | null, RunJob] {
  const { engine, temporaryFiles } = useServices();
  const [job, setJob] = useState<CompressionJob | null>(null);
  const runningController = job?.controller;
  useEffect(() => () => runningController?.abort(), [runningController]);

  const runJob: RunJob = async ({ source, summary, hasEdits }, settings) => {
    const controller = new AbortController();
    const showProgress = (progress: CompressProgress | null): void => setJob({ settings, controller, progress });
    const outputUri = temporaryFiles.createFileUri();
    showProgress(null);
    try {
      const request = { source, outputUri, settings, removeSignatures: true };
      const result = await engine.run('compress.compressPdf', request, {
        signal: controller.signal,
        onProgress: showProgress,
      });
      const outputSummary = { ...summary, sizeBytes: result.outputBytes, hasDigitalSignature: false };
      const output = { uri: outputUri, password: source.password, summary: outputSummary };
      return { original: source, output, hasEdits, settings, result };
    } finally {
      setJob(null);
    }
  };
  return [job, runJob];
}
