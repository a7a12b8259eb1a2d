import path from 'node:path';
import { finished } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { McpServer, type CallToolResult, type ServerContext } from '@modelcontextprotocol/server';
import { serveStdio } from '@modelcontextprotocol/server/stdio';
import type { CliContext } from '@/cli/context';
import { writeOutput } from '@/cli/output';
import { printNotice } from '@/cli/terminal';
import { ACTION_SUFFIXES, parseAction, type ActionName } from '@/domain/automation/actions';
import { serializeError } from '@/domain/errors';
import type { Engine } from '@/domain/operations';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import { SerialQueue } from '@/domain/SerialQueue';
import { version } from '@/package.json';
import { runAction } from '@/services/automation/runAction';
import { TOOL_DEFINITIONS, toolOutputSchema, type ToolInput } from './tools';

/** Every tool adds one local file and replaces none. */
const TOOL_ANNOTATIONS = { readOnlyHint: false, destructiveHint: false, openWorldHint: false };

function printProtocolError(error: Error): void {
  printNotice(`error: ${error.message}`);
}

/** The protocol allows progress only to a client that sent a token, and each value must exceed the last. */
function createProgressReporter({ mcpReq }: ServerContext): (fraction: number) => void {
  const progressToken = mcpReq._meta?.progressToken;
  let lastProgress = 0;
  return (progress) => {
    if (progressToken === undefined || progress <= lastProgress) return;
    lastProgress = progress;
    mcpReq
      .notify({ method: 'notifications/progress', params: { progressToken, progress, total: 1 } })
      .catch(printProtocolError);
  };
}

async function callTool(
  engine: Engine,
  actionName: ActionName,
  input: ToolInput,
  context: ServerContext,
): Promise<CallToolResult> {
  const action = parseAction(actionName, input);
  const inputPaths = 'inputPaths' in input ? input.inputPaths : [input.inputPath];
  const sources = inputPaths.map((uri) => ({ uri, password: process.env.SLIMLEAF_PASSWORD }));
  const callOptions = { signal: context.mcpReq.signal, onProgress: createProgressReporter(context) };
  const { outputPath, result: sizeBytes } = await writeOutput(
    { inputPath: inputPaths[0], suffix: ACTION_SUFFIXES[actionName] },
    { output: input.outputPath },
    (outputUri) => runAction(action, { engine, sources, outputUri, ...callOptions }),
  );
  const structuredContent = { outputPath, sizeBytes };
  const link = { uri: pathToFileURL(outputPath).href, name: path.basename(outputPath), mimeType: PDF_MIME_TYPE };
  return {
    structuredContent,
    content: [
      { type: 'text', text: JSON.stringify(structuredContent) },
      { type: 'resource_link', ...link },
    ],
  };
}

function createErrorResult(error: unknown): CallToolResult {
  return { isError: true, content: [{ type: 'text', text: JSON.stringify(serializeError(error)) }] };
}

function createMcpServer(engine: Engine): McpServer {
  const server = new McpServer({ name: 'slimleaf', version });
  // Concurrent calls could choose the same unused output name.
  const queue = new SerialQueue();
  for (const { name, actionName, ...definition } of TOOL_DEFINITIONS) {
    const config = { ...definition, outputSchema: toolOutputSchema, annotations: TOOL_ANNOTATIONS };
    server.registerTool(name, config, (input, context) =>
      queue.runTask(() => callTool(engine, actionName, input, context)).catch(createErrorResult),
    );
  }
  return server;
}

/** Resolves when the client closes standard input or the process is interrupted. */
export async function runMcpServer({ engine, signal }: CliContext): Promise<void> {
  const connection = serveStdio(() => createMcpServer(engine), { onerror: printProtocolError });
  try {
    await finished(process.stdin, { signal, writable: false });
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    await connection.close();
  }
}
