import { Command } from 'commander';
import { version } from '@/package.json';
import { registerAutomationCommands } from './commands/automation';
import { registerCompressCommand } from './commands/compress';
import { registerConvertCommand } from './commands/convert';
import { registerDesktopCommand } from './commands/desktop';
import { registerExportCommand } from './commands/export';
import { registerInfoCommand } from './commands/info';
import { registerPageCommands } from './commands/pages';
import { registerProtectCommands } from './commands/protect';
import { registerScanCommand } from './commands/scan';
import { registerSignCommand } from './commands/sign';
import { registerStampCommands } from './commands/stamp';
import type { CliContext, RegisterCommands } from './context';

const COMMAND_GROUPS: RegisterCommands[] = [
  registerCompressCommand,
  registerPageCommands,
  registerStampCommands,
  registerProtectCommands,
  registerSignCommand,
  registerScanCommand,
  registerConvertCommand,
  registerExportCommand,
  registerInfoCommand,
  registerAutomationCommands,
  registerDesktopCommand,
];

const HELP_FOOTER = `
Secrets come from a terminal prompt or the environment:
  SLIMLEAF_PASSWORD      opens the input
  SLIMLEAF_NEW_PASSWORD  the password that "protect" sets
  SLIMLEAF_PASSPHRASE    opens the certificate of "sign"

Exit codes: 0 success, 1 failure, 2 usage error, 3 target size not met.`;

export function createProgram(context: CliContext): Command {
  const program = new Command('slimleaf')
    .description('Compress, edit, scan, sign and convert PDFs on this device.')
    .version(version)
    .addHelpText('after', HELP_FOOTER)
    .showHelpAfterError('(add --help for usage)')
    .exitOverride();
  COMMAND_GROUPS.forEach((registerCommands) => registerCommands(program, context));
  return program;
}
