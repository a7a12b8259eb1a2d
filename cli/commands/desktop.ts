import { access } from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import type { RegisterCommands } from '@/cli/context';
import { accessFile } from '@/engine/hosts/node/fileErrors';

export const registerDesktopCommand: RegisterCommands = (program, context) => {
  program
    .command('desktop')
    .description('open the desktop app, which needs Chromium, Chrome or Edge')
    .argument('[files...]', 'files to open')
    .option(
      '--data-directory <directory>',
      'where the library and settings are kept',
      envPaths('slimleaf', { suffix: '' }).data,
    )
    .action(async (files: string[], { dataDirectory }: { dataDirectory: string }) => {
      const filePaths = files.map((file) => path.resolve(file));
      await Promise.all(filePaths.map((filePath) => accessFile(filePath, () => access(filePath))));
      const { runDesktopApp } = await import('@/cli/desktop/runDesktopApp');
      await runDesktopApp(path.resolve(dataDirectory), filePaths, context);
    });
};
