import type { Element } from 'domhandler';
import type { ConversionContext } from '@/engine/convert/converter';
import type { Block, PageSetup, Side } from '@/engine/convert/layout/model';
import { BLOCKS_PER_REPORT, reportAndYield } from '@/engine/convert/progress';
import { getChild, getChildren, getPrefixedAttribute } from '@/engine/convert/xml';
import { listContentElements } from './contentElements';
import { parseTwips, readProperties, type Properties } from './properties';
import { createBlockReader, createStory } from './readBlocks';
import { MANUAL_PAGE_BREAK } from './readParagraph';
import type { WordDocument, WordPart } from './WordDocument';

/** A section that starts on a new page, with the continuous sections after it. */
export interface WordSection extends PageSetup {
  properties: Properties;
  /** By keys such as "header default" and "footer first". */
  marginParts: Map<string, WordPart | undefined>;
  blocks: Block[];
}

const LETTER_SIZE = { width: 612, height: 792 };
const DEFAULT_MARGIN = 72;
/** Keeps room for text when the margins in the file leave none. */
const MAX_MARGIN_FRACTION = 0.45;

function readPageSetup(properties: Properties): PageSetup {
  const width = parseTwips(properties['pgSz.w']) || LETTER_SIZE.width;
  const height = parseTwips(properties['pgSz.h']) || LETTER_SIZE.height;
  const getMargin = (side: Side, pageLength: number): number =>
    Math.min(Math.abs(parseTwips(properties[`pgMar.${side}`]) ?? DEFAULT_MARGIN), pageLength * MAX_MARGIN_FRACTION);
  const margin = {
    top: getMargin('top', height),
    bottom: getMargin('bottom', height),
    left: getMargin('left', width),
    right: getMargin('right', width),
  };
  return { size: { width, height }, margin };
}

/** A section inherits each header and footer that it does not name. */
function readMarginParts(
  element: Element | undefined,
  inherited: WordSection['marginParts'],
  { parts, mainPart }: WordDocument,
): WordSection['marginParts'] {
  const marginParts = new Map(inherited);
  for (const kind of ['header', 'footer']) {
    for (const reference of getChildren(element, `${kind}Reference`)) {
      const part = parts.get(mainPart.relationships.getTarget(reference));
      marginParts.set(`${kind} ${getPrefixedAttribute(reference, 'type')}`, part);
    }
  }
  return marginParts;
}

/** A section's properties come after its content: in its last paragraph, or at the end of the body. */
function splitBody(body: Element | undefined): { content: Element[]; sectionElement?: Element }[] {
  const groups: { content: Element[]; sectionElement?: Element }[] = [{ content: [] }];
  for (const element of listContentElements(body)) {
    const group = groups[groups.length - 1];
    group.content.push(element);
    group.sectionElement = getChild(element, 'pPr', 'sectPr');
    if (group.sectionElement) groups.push({ content: [] });
  }
  groups[groups.length - 1].sectionElement = getChild(body, 'sectPr');
  return groups;
}

/** A continuous section joins the previous one, with the difference between their margins as an indent. */
function appendSection(sections: WordSection[], section: WordSection): void {
  const previous = sections.at(-1);
  if (section.properties.type === 'continuous' && previous?.size.width === section.size.width) {
    const [left, right] = (['left', 'right'] as const).map((side) => section.margin[side] - previous.margin[side]);
    const margin = { top: 0, bottom: 0, left, right };
    for (const block of section.blocks) {
      previous.blocks.push(block.kind === 'pageBreak' ? block : { kind: 'box', blocks: [block], margin });
    }
    return;
  }
  // A section has at least one page, even if it is blank.
  if (previous?.blocks.every(({ kind }) => kind !== 'pageBreak')) previous.blocks.push(MANUAL_PAGE_BREAK);
  sections.push(section);
}

export async function readSections(wordDocument: WordDocument, context: ConversionContext): Promise<WordSection[]> {
  const groups = splitBody(getChild(wordDocument.mainPart.root, 'body'));
  const totalCount = groups.reduce((total, { content }) => total + content.length, 0);
  const story = createStory(wordDocument, wordDocument.mainPart);
  const sections: WordSection[] = [];
  let marginParts: WordSection['marginParts'] = new Map();
  let completedCount = 0;
  for (const { content, sectionElement } of groups) {
    const properties = readProperties(sectionElement);
    const pageSetup = readPageSetup(properties);
    const hasLineGrid = properties['docGrid.type']?.startsWith('lines');
    const gridPitch = hasLineGrid ? parseTwips(properties['docGrid.linePitch']) : undefined;
    const readElement = createBlockReader({ ...story, gridPitch, pageSetup });
    const blocks: Block[] = [];
    for (const element of content) {
      blocks.push(...readElement(element));
      if (++completedCount % BLOCKS_PER_REPORT === 0) await reportAndYield(context, { completedCount, totalCount });
    }
    marginParts = readMarginParts(sectionElement, marginParts, wordDocument);
    appendSection(sections, { ...pageSetup, properties, marginParts, blocks });
  }
  sections[sections.length - 1].blocks.push({ kind: 'box', blocks: wordDocument.endnotes });
  return sections;
}
