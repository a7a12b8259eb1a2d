import { SlimleafError } from '@/domain/errors';

/** Translates the system errors that a user can act on; returns any other error unchanged. */
function translateFileError(error: unknown, filePath: string): unknown {
  switch ((error as NodeJS.ErrnoException).code) {
    case 'ENOENT':
    case 'ENOTDIR':
      return new SlimleafError('fileNotFound', `no such file or directory: ${filePath}`);
    case 'EISDIR':
      return new SlimleafError('unsupportedFile', `expected a file but found a directory: ${filePath}`);
    case 'EACCES':
    case 'EPERM':
    case 'EROFS':
      return new SlimleafError('fileAccessDenied', `permission denied: ${filePath}`);
    case 'ENOSPC':
    case 'EDQUOT':
      return new SlimleafError('storageFull', `no space left on the device for ${filePath}`);
    default:
      return error;
  }
}

export async function accessFile<Result>(filePath: string, action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw translateFileError(error, filePath);
  }
}
