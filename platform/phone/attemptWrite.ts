import { Paths } from 'expo-file-system';
import { SlimleafError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

/** A file system refuses writes a little before its free space reaches zero. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

/** The native modules have no error code for a full disk, so a failed write is judged by the free space. */
export async function attemptWrite(byteCount: number, writeData: () => void | Promise<void>): Promise<void> {
  try {
    await writeData();
  } catch (error) {
    const freeBytes = Paths.availableDiskSpace;
    if (freeBytes >= byteCount + RESERVED_BYTES) throw error;
    throw new SlimleafError('storageFull', `cannot write ${byteCount} bytes with ${freeBytes} bytes free`);
  }
}
