// Adds the desktop window's files to dist/cli.
import { cpSync } from 'node:fs';
import path from 'node:path';
import { CLI_DIRECTORY, ENGINE_PAGE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

cpSync(path.join(PROJECT_DIRECTORY, 'platform/desktop/dist'), path.join(CLI_DIRECTORY, 'resources'), {
  recursive: true,
});
cpSync(ENGINE_PAGE_DIRECTORY, path.join(CLI_DIRECTORY, 'resources/engine'), { recursive: true });
