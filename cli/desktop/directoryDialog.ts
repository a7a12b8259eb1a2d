import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const WINDOWS_SCRIPT = `
  [Console]::OutputEncoding = [Text.Encoding]::UTF8
  Add-Type -AssemblyName System.Windows.Forms
  $dialog = New-Object Windows.Forms.FolderBrowserDialog
  $owner = New-Object Windows.Forms.Form -Property @{ TopMost = $true }
  if ($dialog.ShowDialog($owner) -eq 'OK') { $dialog.SelectedPath } else { exit 1 }`;

/** Each prints the chosen path, or exits with status 1 when the user cancels. */
const DIALOG_COMMANDS: Partial<Record<NodeJS.Platform, string[][]>> = {
  darwin: [['osascript', '-e', 'activate', '-e', 'POSIX path of (choose folder)']],
  win32: [['powershell', '-NoProfile', '-STA', '-Command', WINDOWS_SCRIPT]],
  linux: [
    ['zenity', '--file-selection', '--directory'],
    ['kdialog', '--getexistingdirectory'],
  ],
};

/** The browser's own directory picker refuses Documents, Desktop and Downloads, so the host shows the system's. */
export async function showDirectoryDialog(): Promise<{ directory: string } | 'cancelled' | 'noDialog'> {
  for (const [command, ...args] of DIALOG_COMMANDS[process.platform] ?? []) {
    try {
      return { directory: (await promisify(execFile)(command, args)).stdout.replace(/\r?\n$/, '') };
    } catch (error) {
      if ((error as { code: unknown }).code === 1) return 'cancelled';
    }
  }
  return 'noDialog';
}
