import { assertNestingDepth } from '@/domain/limits';
import { createDocumentError } from '@/engine/convert/converter';
import { decodeLatin1 } from '@/engine/runtime/bytes';

export interface RtfControl {
  kind: 'control';
  /** A control word, or the character of a control symbol. */
  name: string;
  value: number | undefined;
}

/** One character per byte, in the code page of the current font. */
export interface RtfBytes {
  kind: 'text' | 'binary';
  data: string;
}

export interface RtfGroup {
  kind: 'group';
  nodes: RtfNode[];
}

export type RtfNode = RtfControl | RtfBytes | RtfGroup;

/** Adjoining bytes stay together, because a character can take two. */
function appendText({ nodes }: RtfGroup, data: string): void {
  const last = nodes.at(-1);
  if (last?.kind === 'text') last.data += data;
  else nodes.push({ kind: 'text', data });
}

export function parseRtf(bytes: Uint8Array): RtfGroup {
  const source = decodeLatin1(bytes);
  const token = /\\([a-zA-Z]+)(-?\d+)? ?|\\'([\da-fA-F]{2})|\\([\\{}])|\\(.)|([^\\{}\r\n]+)|[{}]/gs;
  const root: RtfGroup = { kind: 'group', nodes: [] };
  const openGroups = [root];
  token.lastIndex = source.indexOf('{\\rtf') + 1;
  if (token.lastIndex === 0) throw createDocumentError('the RTF header is missing');

  while (openGroups.length > 0) {
    const match = token.exec(source);
    if (!match) throw createDocumentError('the RTF data ends before its closing brace');
    const [lexeme, word, parameter, hexByte, escaped, symbol, text] = match;
    const group = openGroups[openGroups.length - 1];
    if (lexeme === '{') {
      const child: RtfGroup = { kind: 'group', nodes: [] };
      group.nodes.push(child);
      assertNestingDepth(openGroups.push(child));
    } else if (lexeme === '}') {
      openGroups.pop();
    } else if (word === 'bin') {
      const end = token.lastIndex + Math.abs(Number(parameter ?? 0));
      group.nodes.push({ kind: 'binary', data: source.slice(token.lastIndex, end) });
      token.lastIndex = end;
    } else if (word || symbol) {
      group.nodes.push({ kind: 'control', name: word ?? symbol, value: parameter ? Number(parameter) : undefined });
    } else {
      appendText(group, text ?? escaped ?? String.fromCharCode(parseInt(hexByte, 16)));
    }
  }
  return root;
}

/** `isOptional` means that a reader that does not know the destination skips the group. */
export function getDestination({ nodes }: RtfGroup): { name: string; isOptional: boolean } {
  const [first, second] = nodes.slice(0, 2).map((node) => (node.kind === 'control' ? node.name : ''));
  return first === '*' ? { name: second, isOptional: true } : { name: first, isOptional: false };
}

/** Returns the outermost groups within `parent` whose destination is one of `names`. */
export function findGroups(parent: RtfGroup, ...names: string[]): RtfGroup[] {
  return parent.nodes.flatMap((node) => {
    if (node.kind !== 'group') return [];
    return names.includes(getDestination(node).name) ? node : findGroups(node, ...names);
  });
}

export function findControlValue({ nodes }: RtfGroup, name: string): number | undefined {
  return nodes.find((node): node is RtfControl => node.kind === 'control' && node.name === name)?.value;
}

/** Returns the nodes of `group` and of the groups within it, except the optional ones. */
export function flattenGroup(group: RtfGroup | undefined): (RtfControl | RtfBytes)[] {
  return (group?.nodes ?? []).flatMap((node) => {
    if (node.kind !== 'group') return node;
    return getDestination(node).isOptional ? [] : flattenGroup(node);
  });
}
