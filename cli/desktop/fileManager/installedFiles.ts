import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { accessFile } from '@/engine/hosts/node/fileErrors';
import type { FileManagerIntegration } from './actions';

/** An integration that consists of `files`, by path. Removing it deletes `ownedPaths`, which may be directories. */
export function createFileIntegration(
  files: Map<string, string>,
  ownedPaths = [...files.keys()],
): FileManagerIntegration {
  return {
    isInstalled: async () => [...files.keys()].every(existsSync),
    async installActions() {
      for (const [filePath, contents] of files) {
        await accessFile(filePath, async () => {
          await mkdir(path.dirname(filePath), { recursive: true });
          await writeFile(filePath, contents, { mode: 0o755 });
        });
      }
    },
    async removeActions() {
      await Promise.all(ownedPaths.map((ownedPath) => rm(ownedPath, { recursive: true, force: true })));
    },
  };
}
