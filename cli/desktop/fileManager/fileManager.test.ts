import { existsSync, readFileSync } from 'node:fs';
import { parse as parsePropertyList } from 'plist';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import type { CliLocation } from './actions';
import { createLinuxIntegration } from './linux';
import { createMacosIntegration } from './macos';
import { createWindowsIntegration } from './windows';

const FILE_NAMES = ['two words.pdf', `it's "quoted".pdf`, '--overwrite', '$(echo expanded).pdf'];
const directory = setUpTemporaryDirectory();

/** A command line that prints its arguments, at a path that needs quoting. */
function createEchoingCli(): CliLocation {
  return [process.execPath, directory.writeFile("Jo's $cli.js", 'console.log(JSON.stringify(process.argv.slice(2)))')];
}

describe('file manager actions', () => {
  it('pass any file name unchanged from GNOME Files', async () => {
    await createLinuxIntegration(createEchoingCli(), directory.path).installActions();
    const { stdout } = await runCommand(directory.getPath('nautilus/scripts/Compress with Slimleaf'), FILE_NAMES);
    expect(JSON.parse(stdout)).toEqual(['compress', '--', ...FILE_NAMES]);
  });

  it('pass any file name unchanged from Finder', async () => {
    await createMacosIntegration(createEchoingCli(), directory.path).installActions();
    const workflowPath = directory.getPath('Library/Services/Merge with Slimleaf.workflow/Contents/document.wflow');
    const { shell, COMMAND_STRING } = parsePropertyList(readFileSync(workflowPath, 'utf8')).actions[0].action
      .ActionParameters;
    const { stdout } = await runCommand(shell, ['-c', COMMAND_STRING, '-', ...FILE_NAMES]);
    expect(JSON.parse(stdout)).toEqual(['merge', '--', ...FILE_NAMES]);
  });

  it("escape the program's path for Dolphin", async () => {
    await createLinuxIntegration(['/bin/node', '/100% $HOME/cli.mjs'], directory.path).installActions();
    const menu = readFileSync(directory.getPath('kio/servicemenus/slimleaf.desktop'), 'utf8');
    expect(menu).toContain('Exec="/bin/node" "/100%% \\\\$HOME/cli.mjs" compress -- %F');
  });

  it('quote the selected file for Explorer', async () => {
    const runRegistryCommand = jest.fn();
    await createWindowsIntegration(['C:\\node.exe', 'C:\\My Apps\\cli.mjs'], runRegistryCommand).installActions();
    expect(runRegistryCommand.mock.calls.flat(2)).toContain('"C:\\node.exe" "C:\\My Apps\\cli.mjs" compress -- "%1"');
  });

  it("leave the user's own scripts when they are removed", async () => {
    const integration = createLinuxIntegration(createEchoingCli(), directory.path);
    await integration.installActions();
    const ownScriptPath = directory.writeFile('nautilus/scripts/Mine', '');
    await integration.removeActions();
    expect([await integration.isInstalled(), existsSync(ownScriptPath)]).toEqual([false, true]);
  });
});
