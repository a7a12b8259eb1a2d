import type { RegisterCommands } from '@/cli/context';

const HELP_FOOTER = `
An MCP client starts this command and talks to it over standard input and output.
Tools: compress_pdf, merge_pdfs, delete_pages, reorder_pages. None replaces a file.`;

export const registerAutomationCommands: RegisterCommands = (program, context) => {
  program
    .command('mcp')
    .description('serve the actions to AI agents (Model Context Protocol)')
    .addHelpText('after', HELP_FOOTER)
    .action(async () => {
      const { runMcpServer } = await import('@/cli/mcp/runMcpServer');
      await runMcpServer(context);
    });
};
