import { FILE_MANAGER_ACTIONS, type CliLocation, type FileManagerAction, type FileManagerIntegration } from './actions';

/** Runs `reg.exe`, and rejects when it fails. */
export type RunRegistryCommand = (args: string[]) => Promise<unknown>;

/** Explorer starts one process per selected file, so it cannot offer an action that combines files. */
const EXPLORER_ACTIONS = FILE_MANAGER_ACTIONS.filter((action) => !action.combinesFiles);

function getVerbKey({ commandName }: FileManagerAction): string {
  return `HKCU\\Software\\Classes\\SystemFileAssociations\\.pdf\\shell\\Slimleaf.${commandName}`;
}

/** Shell verbs for the current user. No shell runs their commands, and a Windows path cannot contain a quote. */
export function createWindowsIntegration(
  [nodePath, scriptPath]: CliLocation,
  runCommand: RunRegistryCommand,
): FileManagerIntegration {
  const setDefaultValue = (key: string, value: string): Promise<unknown> =>
    runCommand(['add', key, '/ve', '/d', value, '/f']);
  const hasVerb = (action: FileManagerAction): Promise<boolean> =>
    runCommand(['query', getVerbKey(action)]).then(
      () => true,
      () => false,
    );
  return {
    isInstalled: async () => (await Promise.all(EXPLORER_ACTIONS.map(hasVerb))).every(Boolean),
    async installActions() {
      for (const action of EXPLORER_ACTIONS) {
        await setDefaultValue(getVerbKey(action), action.title);
        await setDefaultValue(
          `${getVerbKey(action)}\\command`,
          `"${nodePath}" "${scriptPath}" ${action.commandName} -- "%1"`,
        );
      }
    },
    async removeActions() {
      for (const action of EXPLORER_ACTIONS) await runCommand(['delete', getVerbKey(action), '/f']);
    },
  };
}
