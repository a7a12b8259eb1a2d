import path from 'node:path';
import { hasErrorCode } from '@/domain/errors';
import type { PdfSource } from '@/domain/pdf';
import { readSecret } from './secrets';

/** Runs `action` on the PDF at `inputPath`. If it needs a password, asks for one and runs `action` again. */
export async function withPdfSource<Result>(
  inputPath: string,
  action: (source: PdfSource) => Promise<Result>,
): Promise<Result> {
  const uri = path.resolve(inputPath);
  try {
    return await action({ uri, password: process.env.SLIMLEAF_PASSWORD });
  } catch (error) {
    if (!hasErrorCode(error, 'passwordRequired')) throw error;
    const password = await readSecret(process.env.SLIMLEAF_PASSWORD, `Password for ${path.basename(inputPath)}`);
    if (!password) throw error;
    return action({ uri, password });
  }
}
