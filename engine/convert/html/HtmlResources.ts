import type { Element, ParentNode } from 'domhandler';
import { decodeFromBase64DataUri, type PDFContext } from 'pdf-lib';
import { resolveEntryPath, type Archive } from '@/engine/convert/archive';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import { findDescendants, getPrefixedAttribute, getTextContent } from '@/engine/convert/xml';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { isPrintMedia } from './Cascade';

const DATA_URL = /^data:/i;
const CSS_IMPORT = /@import\s+(?:url\(\s*)?["']?([^"')\s;]+)/gi;

function getImageUrl(element: Element): string {
  return (element.attribs.src ?? element.attribs.href ?? getPrefixedAttribute(element, 'href') ?? '').trim();
}

/** Loads what a document itself contains: data URLs and the entries of its archive. Any other URL is an omission. */
export class HtmlResources {
  private readonly framesByUrl = new Map<string, ImageFrame | null>();

  constructor(
    private readonly pdfContext: PDFContext,
    private readonly context: ConversionContext,
    private readonly archive?: Archive,
  ) {}

  /** `path` is that of the document within the archive. */
  readStyleSheets(root: ParentNode, path: string): string[] {
    return findDescendants(root, 'style', 'link').flatMap((element) => {
      const { media = '', rel = '', href = '' } = element.attribs;
      if (!isPrintMedia(media)) return [];
      if (element.name === 'style') return this.prependImports(getTextContent(element), path);
      if (rel.toLowerCase() !== 'stylesheet') return [];
      return this.prependImports(this.readText(href, path), resolveEntryPath(path, href) ?? '');
    });
  }

  async embedImages(root: ParentNode, path: string): Promise<Map<Element, ImageFrame | null>> {
    const frames = new Map<Element, ImageFrame | null>();
    for (const element of findDescendants(root, 'img', 'image')) {
      const url = getImageUrl(element);
      const key = resolveEntryPath(path, url) ?? url;
      if (url && !this.framesByUrl.has(key)) this.framesByUrl.set(key, await this.embedImage(url, path));
      frames.set(element, this.framesByUrl.get(key) ?? null);
    }
    return frames;
  }

  private async embedImage(url: string, path: string): Promise<ImageFrame | null> {
    const bytes = DATA_URL.test(url) ? decodeFromBase64DataUri(url.replace(/\s/g, '')) : this.readEntry(url, path);
    return bytes && embedDocumentImage(this.pdfContext, bytes, this.context);
  }

  private prependImports(css: string, path: string): string[] {
    return [...Array.from(css.matchAll(CSS_IMPORT), ([, url]) => this.readText(url, path)), css];
  }

  private readText(url: string, path: string): string {
    return new TextDecoder().decode(this.readEntry(url, path) ?? undefined);
  }

  private readEntry(url: string, path: string): Uint8Array | null {
    const entryPath = resolveEntryPath(path, url);
    const bytes = entryPath === null ? null : this.archive?.readEntry(entryPath);
    if (!bytes) this.context.omissions.add('externalResources');
    return bytes ?? null;
  }
}
