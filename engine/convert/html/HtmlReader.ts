import { isTag, isText, type Element, type ParentNode } from 'domhandler';
import type { Omission } from '@/domain/convert/operations';
import { decodePercentEscapes, resolveEntryPath } from '@/engine/convert/archive';
import { createTextSpan, type AnchorBookmark, type Block, type Box } from '@/engine/convert/layout/model';
import { findDescendants, getChildren, getLabel, getNumberAttribute } from '@/engine/convert/xml';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { BlockList } from './BlockList';
import { createBox, getImageSize, hasPageBreak } from './boxStyle';
import type { Cascade } from './Cascade';
import { computeStyle, type ComputedStyle } from './computedStyle';
import { hasBackgroundImage } from './declarations';
import { formatListMarker } from './listMarkers';
import { arrangeInColumns, readTable, type ContentReader, type StyledElement } from './readTable';

export interface HtmlEnvironment {
  /** The document's path within its archive, which makes its anchor names unique. */
  path: string;
  cascade: Cascade;
  images: Map<Element, ImageFrame | null>;
  omissions: Set<Omission>;
}

const OMITTED_ELEMENTS = new Map<string, Omission>([
  ['audio', 'media'],
  ['video', 'media'],
  ['canvas', 'embeddedObjects'],
  ['embed', 'embeddedObjects'],
  ['object', 'embeddedObjects'],
  ['iframe', 'externalResources'],
  ['frame', 'externalResources'],
]);
const INLINE_DISPLAY = /^(inline|ruby|contents)/;
const HEADING_NAME = /^h([1-6])$/;
/** More flex items than this usually wrap or scroll, so they are stacked. */
const MAX_FLEX_COLUMN_COUNT = 6;

/** Returns the name of the anchor that `href` refers to from the document at `path`, or null for an external URL. */
export function resolveAnchorName(path: string, href: string): string | null {
  const [, fragment = ''] = href.split('#');
  const targetPath = resolveEntryPath(path, href);
  return targetPath === null ? null : `${targetPath}#${decodePercentEscapes(fragment)}`;
}

function getControlText(element: Element): string {
  const { type = '', value = '', checked } = element.attribs;
  if (/^(checkbox|radio)$/i.test(type)) return checked === undefined ? '☐' : '☑';
  const options = findDescendants(element, 'option');
  if (options.length > 0) return getLabel(options.find(({ attribs }) => 'selected' in attribs) ?? options[0]);
  return type.toLowerCase() === 'password' ? '' : value;
}

/** Returns how many of a flex or grid container's children are side by side. */
function getColumnCount({ element, style: { display, declarations } }: StyledElement): number {
  if (display !== 'flex' && display !== 'grid') return 1;
  if (element.children.some((child) => isText(child) && child.data.trim())) return 1;
  if (display === 'grid') {
    const tracks = declarations.get('grid-template-columns') ?? '';
    return Number(/^repeat\((\d+)/.exec(tracks)?.[1] ?? tracks.replace(/\(.*?\)+|\[.*?\]/g, '').split(/\s+/).length);
  }
  const itemCount = getChildren(element).length;
  const direction = declarations.get('flex-direction') ?? declarations.get('flex-flow');
  return direction?.includes('column') || itemCount > MAX_FLEX_COLUMN_COUNT ? 1 : itemCount;
}

/** Reads the elements of one HTML document into layout blocks. */
export class HtmlReader implements ContentReader {
  readonly headings: AnchorBookmark[] = [];

  constructor(private readonly environment: HtmlEnvironment) {}

  readRoot(root: ParentNode, style: ComputedStyle): Block[] {
    const list = new BlockList(style.paragraph);
    this.addAnchor('', list);
    this.addChildren(root, style, list);
    return list.finishBlocks();
  }

  listChildren({ element, style }: StyledElement): StyledElement[] {
    return getChildren(element).flatMap((child) => this.styleElement(child, style) ?? []);
  }

  readContent(parent: StyledElement): Block[] {
    const list = new BlockList(parent.style.paragraph);
    list.itemNumber = (getNumberAttribute(parent.element, 'start') ?? 1) - 1;
    this.addContent(parent, list);
    return list.finishBlocks();
  }

  /** Returns null for an element that is not displayed. */
  private styleElement(element: Element, parentStyle: ComputedStyle): StyledElement | null {
    const { cascade, path, omissions } = this.environment;
    const style = computeStyle(element, parentStyle, cascade);
    const isHidden = style.display === 'none' || style.declarations.get('visibility') === 'hidden';
    // Some pages hide everything until a script has run.
    if (isHidden && element.name !== 'html' && element.name !== 'body') return null;
    if (style.declarations.get('writing-mode')?.startsWith('vertical')) omissions.add('layout');
    if (hasBackgroundImage(style.declarations)) omissions.add('layout');
    const href = element.name === 'a' && element.attribs.href?.trim();
    if (href) {
      const anchorName = resolveAnchorName(path, href);
      style.span.link = anchorName === null ? href : `#${anchorName}`;
    }
    return { element, style, parentStyle };
  }

  private addAnchor(id: string, list: BlockList): string {
    const name = `${this.environment.path}#${id}`;
    list.addInline({ kind: 'anchor', name });
    return name;
  }

  private addAnchors(element: Element, list: BlockList): void {
    const id = element.attribs.id ?? (element.name === 'a' && element.attribs.name);
    if (id) this.addAnchor(id, list);
    const level = Number(HEADING_NAME.exec(element.name)?.[1]);
    if (!level) return;
    // An id cannot contain a space, so this name is unused.
    const anchorName = this.addAnchor(`heading ${this.headings.length}`, list);
    this.headings.push({ title: getLabel(element), level, anchorName });
  }

  private addChildren(parent: ParentNode, style: ComputedStyle, list: BlockList): void {
    for (const node of parent.children) {
      if (isText(node)) list.addText(node.data, style);
      const child = isTag(node) && this.styleElement(node, style);
      if (!child) continue;
      if (INLINE_DISPLAY.test(child.style.display)) {
        this.addContent(child, list);
        continue;
      }
      if (hasPageBreak(child.style, 'before')) list.addBlock({ kind: 'pageBreak' });
      list.addBlock(this.readBox(child, list));
      if (hasPageBreak(child.style, 'after')) list.addBlock({ kind: 'pageBreak' });
    }
  }

  private readBox(child: StyledElement, parentList: BlockList): Box {
    const { element, style } = child;
    const box = createBox(style, this.readContent(child));
    // A table draws its own borders and background, and a table or image applies its own width.
    if (element.name === 'table') return { kind: 'box', blocks: box.blocks, margin: box.margin };
    if (element.name === 'img') return { ...box, width: undefined, borders: undefined, backgroundColor: undefined };
    if (style.display !== 'list-item') return box;

    parentList.itemNumber = getNumberAttribute(element, 'value') ?? parentList.itemNumber + 1;
    const span = createTextSpan(formatListMarker(style.listStyleType, parentList.itemNumber), style.span);
    return span.text ? { ...box, marker: { span, direction: style.paragraph.direction ?? 'ltr' } } : box;
  }

  private addContent(parent: StyledElement, list: BlockList): void {
    const { element, style } = parent;
    const omission = OMITTED_ELEMENTS.get(element.name);
    const columnCount = getColumnCount(parent);
    this.addAnchors(element, list);
    if (omission) this.environment.omissions.add(omission);
    else if (element.name === 'br') list.addText('\n', { ...style, whiteSpace: 'pre' });
    else if (element.name === 'img') this.addImage(element, style, list);
    else if (element.name === 'svg') this.addSvg(element, style, list);
    else if (element.name === 'input' || element.name === 'select') list.addText(getControlText(element), style);
    else if (element.name === 'table') readTable(parent, this).forEach((block) => list.addBlock(block));
    else if (columnCount > 1) this.addColumns(parent, columnCount, list);
    else this.addChildren(element, style, list);
  }

  private addColumns(parent: StyledElement, columnCount: number, list: BlockList): void {
    const items = this.listChildren(parent);
    const isSpread = items.length > 1 && parent.style.declarations.get('justify-content') === 'space-between';
    if (isSpread) items[items.length - 1].style.paragraph.alignment ??= 'right';
    const boxes = items.map((item) => this.readBox(item, list));
    list.addBlock(arrangeInColumns(boxes, columnCount));
  }

  private addImage(element: Element, style: ComputedStyle, list: BlockList): void {
    const frame = this.environment.images.get(element);
    const alternativeText = element.attribs.alt?.trim();
    if (frame) list.addInline({ kind: 'image', ref: frame.ref, link: style.span.link, ...getImageSize(style, frame) });
    else if (alternativeText) list.addText(`[${alternativeText}]`, style);
  }

  /** Vector shapes are not drawn. Books wrap their cover picture in an SVG element, and that picture is. */
  private addSvg(element: Element, style: ComputedStyle, list: BlockList): void {
    const [image] = findDescendants(element, 'image');
    if (image) this.addImage(image, style, list);
    else this.environment.omissions.add('unsupportedImages');
  }
}
