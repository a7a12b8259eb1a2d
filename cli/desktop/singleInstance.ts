import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';

function getSocketPath(appDirectory: string): string {
  if (process.platform !== 'win32') return path.join(appDirectory, 'instance.sock');
  return `\\\\.\\pipe\\slimleaf-${createHash('sha256').update(appDirectory).digest('hex')}`;
}

/** Resolves to false when no instance is listening. */
async function sendToRunningInstance(socketPath: string, filePaths: string[]): Promise<boolean> {
  const socket = connect(socketPath);
  try {
    await once(socket, 'connect');
  } catch (error) {
    // A refused connection means that a killed instance left its socket file behind.
    if ((error as NodeJS.ErrnoException).code === 'ECONNREFUSED') await rm(socketPath, { force: true });
    return false;
  }
  await once(socket.end(JSON.stringify(filePaths)), 'finish');
  return true;
}

/**
 * Makes this process the only one that uses `appDirectory`, until the returned server closes. If another has it,
 * hands `filePaths` to that process's `onFilePaths` and resolves to null.
 */
export async function claimAppDirectory(
  appDirectory: string,
  filePaths: string[],
  onFilePaths: (filePaths: string[]) => void,
): Promise<Server | null> {
  const socketPath = getSocketPath(appDirectory);
  if (await sendToRunningInstance(socketPath, filePaths)) return null;
  const server = createServer((socket) => {
    (json(socket) as Promise<string[]>).then(onFilePaths, () => socket.destroy());
  });
  try {
    await once(server.listen(socketPath), 'listening');
    return server;
  } catch (error) {
    // A file manager starts one process per selected file, and another of them was first.
    if (await sendToRunningInstance(socketPath, filePaths)) return null;
    throw error;
  }
}
