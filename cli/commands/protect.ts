import type { RegisterCommands } from '@/cli/context';
import { addRewriteOptions, type RewriteOptions } from '@/cli/options';
import { runRewrite } from '@/cli/rewrite';
import { readSecret } from '@/cli/secrets';
import { SlimleafError } from '@/domain/errors';

async function readNewPassword(): Promise<string> {
  const password = await readSecret(process.env.SLIMLEAF_NEW_PASSWORD, 'New password');
  if (password === undefined) throw new SlimleafError('invalidRequest', 'no new password; set SLIMLEAF_NEW_PASSWORD');
  const confirmation = await readSecret(process.env.SLIMLEAF_NEW_PASSWORD, 'Confirm new password');
  if (confirmation !== password) throw new SlimleafError('invalidRequest', 'the two passwords do not match');
  return password;
}

export const registerProtectCommands: RegisterCommands = (program, { engine, signal }) => {
  addRewriteOptions(program.command('protect'))
    .description('encrypt a PDF with a password (AES-256)')
    .argument('<input>', 'PDF file')
    .action(async (inputPath: string, options: RewriteOptions) => {
      const newPassword = await readNewPassword();
      await runRewrite({ inputPath, suffix: '-protected' }, options, (request) =>
        engine.run('pages.protectPdf', { ...request, edits: [], newPassword }, { signal }),
      );
    });

  addRewriteOptions(program.command('remove-password'))
    .description('remove a known password from a PDF')
    .argument('<input>', 'PDF file')
    .action((inputPath: string, options: RewriteOptions) =>
      runRewrite({ inputPath, suffix: '-unlocked' }, options, (request) =>
        engine.run('pages.removePassword', { ...request, edits: [] }, { signal }),
      ),
    );
};
