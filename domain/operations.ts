import type { CompressOperations } from './compress/operations';
import type { ConvertOperations } from './convert/operations';
import type { ExportOperations } from './export/operations';
import type { PagesOperations } from './pages/operations';
import type { CallOptions } from './rpc';
import type { ScanOperations } from './scan/operations';
import type { SecurityOperations } from './security/operations';
import type { StampOperations } from './stamp/operations';
import type { ViewOperations } from './view/operations';

/**
 * Every engine operation, keyed `MODULE.verbNoun`, with its `request`, `result` and optional `progress` types.
 * All three are JSON values that name files by URI. An operation writes only to the `outputUri` or under the
 * `outputDirectoryUri` of its request; the caller supplies a new temporary location and moves the result.
 */
export type Operations = CompressOperations &
  ConvertOperations &
  ExportOperations &
  PagesOperations &
  ScanOperations &
  SecurityOperations &
  StampOperations &
  ViewOperations;

export type OperationName = keyof Operations;
export type OperationRequest<Name extends OperationName> = Operations[Name]['request'];
export type OperationResult<Name extends OperationName> = Operations[Name]['result'];
export type OperationProgress<Name extends OperationName> = Operations[Name] extends { progress: infer Progress }
  ? Progress
  : never;

export type ModuleName = 'compress' | 'convert' | 'export' | 'pages' | 'scan' | 'security' | 'stamp' | 'view';

/** The progress of an operation that works through pages or files. */
export interface CountProgress {
  completedCount: number;
  totalCount: number;
}

/** What the app, the command line, the MCP server and the automation actions call. */
export interface Engine {
  run<Name extends OperationName>(
    name: Name,
    request: OperationRequest<Name>,
    options?: CallOptions<OperationProgress<Name>>,
  ): Promise<OperationResult<Name>>;
}

export interface OperationCall {
  name: OperationName;
  request: unknown;
}

/** The RPC methods of anything that runs operations in another thread or process. */
export type OperationServerMethods = {
  runOperation(call: OperationCall): unknown;
};

export function getModuleName(name: OperationName): ModuleName {
  return name.split('.')[0] as ModuleName;
}
