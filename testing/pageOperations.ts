// Runs the `pages` operations on bytes.
import type { Edit } from '@/domain/pages/edits';
import type { MergeRequest } from '@/domain/pages/operations';
import type { SplitRule } from '@/domain/pages/splitRule';
import { MemoryHost } from './memoryHost';
import { createTestEngine } from './testEngine';

interface RequestOptions {
  password?: string;
  removeSignatures?: boolean;
  edits?: Edit[];
}

const host = new MemoryHost();
const engine = createTestEngine(host);

function createRequest(bytes: Uint8Array, { password, removeSignatures = false, edits = [] }: RequestOptions = {}) {
  return { source: { uri: host.addFile(bytes), password }, outputUri: crypto.randomUUID(), removeSignatures, edits };
}

export function createDeleteEdit(...pageIndexes: number[]): Edit {
  return { type: 'delete', pageIndexes, payload: null };
}

export function createReorderEdit(...pageIndexes: number[]): Edit {
  return { type: 'reorder', pageIndexes, payload: { targetIndex: 0 } };
}

export async function applyEdits(bytes: Uint8Array, edits: Edit[], options?: RequestOptions) {
  const request = createRequest(bytes, { ...options, edits });
  await engine.run('pages.applyEdits', request);
  return host.readFile(request.outputUri);
}

export async function extractPages(bytes: Uint8Array, pageIndexes: number[], options?: RequestOptions) {
  const request = createRequest(bytes, options);
  await engine.run('pages.extractPages', { ...request, pageIndexes });
  return host.readFile(request.outputUri);
}

export async function splitPdf(bytes: Uint8Array, rule: SplitRule, options?: RequestOptions) {
  const request = createRequest(bytes, options);
  const { parts } = await engine.run('pages.splitPdf', { ...request, rule, outputDirectoryUri: request.outputUri });
  return Promise.all(parts.map((part) => host.readFile(part.uri)));
}

export async function mergePdfs(files: Uint8Array[], passwords: string[] = [], options?: Partial<MergeRequest>) {
  const sources = files.map((bytes, index) => ({ uri: host.addFile(bytes), password: passwords[index] }));
  const outputUri = crypto.randomUUID();
  await engine.run('pages.mergePdfs', { sources, outputUri, removeSignatures: false, ...options });
  return host.readFile(outputUri);
}

export async function protectPdf(bytes: Uint8Array, newPassword: string, options?: RequestOptions) {
  const request = createRequest(bytes, options);
  await engine.run('pages.protectPdf', { ...request, newPassword });
  return host.readFile(request.outputUri);
}

export async function removePassword(bytes: Uint8Array, password: string | undefined) {
  const request = createRequest(bytes, { password });
  await engine.run('pages.removePassword', request);
  return host.readFile(request.outputUri);
}
