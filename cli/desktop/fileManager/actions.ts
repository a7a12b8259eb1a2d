export interface FileManagerAction {
  title: string;
  /** The command that is run on the selected files. */
  commandName: string;
  /** True if the command needs all the selected files in one run. */
  combinesFiles?: boolean;
}

export const FILE_MANAGER_ACTIONS: FileManagerAction[] = [
  { title: 'Compress with Slimleaf', commandName: 'compress' },
  { title: 'Merge with Slimleaf', commandName: 'merge', combinesFiles: true },
  { title: 'Open in Slimleaf', commandName: 'desktop' },
];

/** The paths of Node and of `slimleaf.mjs`. */
export type CliLocation = [nodePath: string, scriptPath: string];

export interface FileManagerIntegration {
  isInstalled(): Promise<boolean>;
  installActions(): Promise<void>;
  removeActions(): Promise<void>;
}

/** File names reach the command only as arguments, after `--`, so no name is read as shell syntax or as an option. */
export function createShellCommand(cli: CliLocation, { commandName }: FileManagerAction): string {
  const quotedPaths = cli.map((filePath) => `'${filePath.replaceAll("'", "'\\''")}'`);
  return `exec ${quotedPaths.join(' ')} ${commandName} -- "$@"`;
}
