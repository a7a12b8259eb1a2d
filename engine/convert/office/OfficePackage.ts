import { unzipSync } from 'fflate';
import type { Omission } from '@/domain/convert/operations';

const XML_PART_PATH = /\.(xml|rels)$/i;
/** Parts whose content never appears on a page. */
const UNPRINTED_PART_PATH = /^(customXml|docProps)\/|\/(glossary|notesSlides|notesMasters|handoutMasters|comments)/i;

const OMISSION_PATTERNS: [Omission, RegExp][] = [
  ['scripts', /\/vbaProject"/],
  ['media', /relationships\/(audio|video|media)"/],
  ['externalResources', /<Relationship(?=[^>]*TargetMode="External")[^>]*\/(image|subDocument|frame)"/],
  ['embeddedObjects', /relationships\/aFChunk"/],
];

/** The XML parts of a Word or PowerPoint file. */
export class OfficePackage {
  /** By path in lower case, since part names are case-insensitive. */
  private readonly parts = new Map<string, string>();

  constructor(readonly bytes: Uint8Array<ArrayBuffer>) {
    const entries = unzipSync(bytes, {
      filter: ({ name }) => XML_PART_PATH.test(name) && !UNPRINTED_PART_PATH.test(name),
    });
    for (const [path, entry] of Object.entries(entries)) {
      this.parts.set(path.replaceAll('\\', '/').toLowerCase(), new TextDecoder().decode(entry));
    }
  }

  getPart(path: string): string | undefined {
    return this.parts.get(path.toLowerCase());
  }

  /** Searches the parts whose path matches `pathPattern`. */
  hasMatch(pattern: RegExp, pathPattern = XML_PART_PATH): boolean {
    return [...this.parts].some(([path, xml]) => pathPattern.test(path) && pattern.test(xml));
  }

  /** Returns the distinct values of the first capture group of the global `pattern`. */
  findMatches(pattern: RegExp): string[] {
    const values = new Set<string>();
    for (const xml of this.parts.values()) {
      for (const [, value] of xml.matchAll(pattern)) values.add(value);
    }
    return [...values];
  }

  /** Adds what no PDF of this file can hold. */
  reportOmissions(omissions: Set<Omission>): void {
    for (const [omission, pattern] of OMISSION_PATTERNS) {
      if (this.hasMatch(pattern, /\.rels$/)) omissions.add(omission);
    }
  }
}
