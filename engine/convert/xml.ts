import { DomHandler, isTag, type Element, type ParentNode } from 'domhandler';
import { DomUtils, Parser } from 'htmlparser2';
import { assertNestingDepth } from '@/domain/limits';
import type { Archive } from './archive';

/** By element name. A consumed element is removed from the tree, so that a large part is never in memory at once. */
export type ElementConsumers = Map<string, (element: Element) => void>;

const DECODED_CHUNK_BYTES = 1 << 20;

/** Drops namespace prefixes from element names, because each producer chooses its own. */
class TreeBuilder extends DomHandler {
  constructor(private readonly consumers?: ElementConsumers) {
    super();
  }

  override onopentag(name: string, attributes: Record<string, string>): void {
    assertNestingDepth(this.tagStack.length);
    super.onopentag(name.slice(name.indexOf(':') + 1), attributes);
  }

  override onclosetag(): void {
    const element = this.tagStack[this.tagStack.length - 1];
    super.onclosetag();
    if (!isTag(element) || !this.consumers?.has(element.name)) return;
    this.consumers.get(element.name)?.(element);
    DomUtils.removeElement(element);
  }
}

/** Accepts HTML's named entities and void elements as well as XML's self-closing tags. */
export function parseXhtml(text: string): ParentNode {
  const builder = new TreeBuilder();
  new Parser(builder, { recognizeSelfClosing: true, recognizeCDATA: true }).end(text);
  return builder.root;
}

/** Returns the root element of a UTF-8 XML entry, or undefined if there is none. Entities of a DTD are not expanded. */
export function readXmlEntry(archive: Archive, path: string, consumers?: ElementConsumers): Element | undefined {
  const bytes = archive.readEntry(path) ?? new Uint8Array();
  const builder = new TreeBuilder(consumers);
  const parser = new Parser(builder, { xmlMode: true });
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += DECODED_CHUNK_BYTES) {
    parser.write(decoder.decode(bytes.subarray(offset, offset + DECODED_CHUNK_BYTES), { stream: true }));
  }
  parser.end();
  return builder.root.children.find(isTag);
}

/** Without `name`, returns every child element. */
export function getChildren(parent: ParentNode | undefined, name?: string): Element[] {
  return parent?.children.filter((child): child is Element => isTag(child) && (!name || child.name === name)) ?? [];
}

/** Follows the first child of each name in `path`. */
export function getChild(parent: Element | undefined, ...path: string[]): Element | undefined {
  return path.reduce(
    (element, name) => element?.children.find((child): child is Element => isTag(child) && child.name === name),
    parent,
  );
}

export function findDescendants(parent: ParentNode | undefined, ...names: string[]): Element[] {
  return DomUtils.findAll(({ name }) => names.includes(name), parent?.children ?? []);
}

export function getTextContent(element: Element | undefined): string {
  return element ? DomUtils.textContent(element) : '';
}

/** Returns the text on one line, with runs of white space collapsed. */
export function getLabel(element: Element | undefined): string {
  return getTextContent(element).replace(/\s+/g, ' ').trim();
}

/** Finds an attribute with any namespace prefix, such as "r:id". */
export function getPrefixedAttribute(element: Element | undefined, name: string): string | undefined {
  return Object.entries(element?.attribs ?? {}).find(([key]) => key.endsWith(`:${name}`))?.[1];
}

export function getNumberAttribute(element: Element | undefined, name: string): number | undefined {
  const value = parseFloat(element?.attribs[name] ?? '');
  return Number.isFinite(value) ? value : undefined;
}
