import path from 'node:path';
import { FILE_MANAGER_ACTIONS, createShellCommand, type CliLocation, type FileManagerIntegration } from './actions';
import { createFileIntegration } from './installedFiles';

/** The Desktop Entry specification's quoting of an argument, then its escaping of a string value and of field codes. */
function quoteExecArgument(argument: string): string {
  const quoted = `"${argument.replace(/["`$\\]/g, '\\$&')}"`;
  return quoted.replaceAll('\\', '\\\\').replaceAll('\n', '\\n').replaceAll('%', '%%');
}

function createServiceMenu(cli: CliLocation): string {
  const actionNames = FILE_MANAGER_ACTIONS.map(({ commandName }) => `${commandName};`).join('');
  const actionGroups = FILE_MANAGER_ACTIONS.flatMap(({ title, commandName }) => [
    `[Desktop Action ${commandName}]`,
    `Name=${title}`,
    'Icon=application-pdf',
    `Exec=${cli.map(quoteExecArgument).join(' ')} ${commandName} -- %F`,
    '',
  ]);
  return [
    '[Desktop Entry]',
    'Type=Service',
    'MimeType=application/pdf;',
    `Actions=${actionNames}`,
    '',
    ...actionGroups,
  ].join('\n');
}

/** Scripts for GNOME Files and a service menu for Dolphin. `dataDirectory` is XDG_DATA_HOME. */
export function createLinuxIntegration(cli: CliLocation, dataDirectory: string): FileManagerIntegration {
  const files = new Map([[path.join(dataDirectory, 'kio/servicemenus/slimleaf.desktop'), createServiceMenu(cli)]]);
  for (const action of FILE_MANAGER_ACTIONS) {
    files.set(
      path.join(dataDirectory, 'nautilus/scripts', action.title),
      `#!/bin/sh\n${createShellCommand(cli, action)}\n`,
    );
  }
  return createFileIntegration(files);
}
