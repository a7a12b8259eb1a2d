import type { ExportRequest } from '@/domain/export/operations';
import { ALL_PAGES } from '@/domain/pages/pageSelection';
import { MemoryHost } from './memoryHost';
import { createTestEngine } from './testEngine';

export const EXPORT_DEFAULTS = { pageList: ALL_PAGES, dpi: 150, stem: 'Report', packaging: 'files' } as const;

/** Returns the result of an export, with the bytes of each file. */
export async function exportPdf(
  pdf: Uint8Array,
  settings: Partial<ExportRequest> & Pick<ExportRequest, 'format'>,
  password?: string,
) {
  const host = new MemoryHost();
  const request = {
    ...EXPORT_DEFAULTS,
    source: { uri: host.addFile(pdf), password },
    outputDirectoryUri: 'output',
    ...settings,
  };
  const { files, skippedCount } = await createTestEngine(host).run('export.exportPdf', request);
  return {
    files: await Promise.all(files.map(async (file) => ({ ...file, bytes: await host.readFile(file.uri) }))),
    skippedCount,
  };
}
