import { execFile } from 'node:child_process';
import { homedir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { CliLocation, FileManagerIntegration } from './actions';
import { createLinuxIntegration } from './linux';
import { createMacosIntegration } from './macos';
import { createWindowsIntegration } from './windows';

export function createFileManagerIntegration(cli: CliLocation): FileManagerIntegration {
  if (process.platform === 'darwin') return createMacosIntegration(cli, homedir());
  if (process.platform === 'win32')
    return createWindowsIntegration(cli, (args) => promisify(execFile)('reg.exe', args));
  return createLinuxIntegration(cli, process.env.XDG_DATA_HOME || path.join(homedir(), '.local/share'));
}
