import type { RegisterCommands } from '@/cli/context';
import { withPdfSource } from '@/cli/input';
import { addJsonOption } from '@/cli/options';
import { printResult } from '@/cli/terminal';
import { formatByteSize } from '@/domain/byteSize';
import type { PdfInfo } from '@/domain/view/operations';

function formatInfo(info: PdfInfo): string {
  const pageSizes = new Set(info.pageSizes.map(({ width, height }) => `${Math.round(width)} x ${Math.round(height)}`));
  return [
    `Size:       ${formatByteSize(info.sizeBytes)} (${info.sizeBytes} bytes)`,
    `Pages:      ${info.pageCount}`,
    `Page sizes: ${[...pageSizes].join(', ')} pt`,
    `Encrypted:  ${info.isEncrypted ? 'yes' : 'no'}`,
    `Signed:     ${info.hasDigitalSignature ? 'yes' : 'no'}`,
  ].join('\n');
}

export const registerInfoCommand: RegisterCommands = (program, { engine, signal }) => {
  addJsonOption(program.command('info'))
    .description('show the size, pages and protection of a PDF')
    .argument('<input>', 'PDF file')
    .action(async (inputPath: string, options: { json?: boolean }) => {
      const info = await withPdfSource(inputPath, (source) => engine.run('view.inspectPdf', { source }, { signal }));
      printResult(options, info, formatInfo(info));
    });
};
