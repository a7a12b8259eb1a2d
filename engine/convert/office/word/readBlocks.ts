import type { Element } from 'domhandler';
import type { Block } from '@/engine/convert/layout/model';
import { findDescendants, getChild, getPrefixedAttribute } from '@/engine/convert/xml';
import { joinFrames } from './paragraphFormat';
import { isEnabled } from './properties';
import { readParagraph, type WordParagraph } from './readParagraph';
import { readTable } from './readTable';
import type { Story } from './Story';
import type { WordDocument, WordPart } from './WordDocument';

function adjustNeighbours(upper: WordParagraph, lower: WordParagraph): void {
  if (!upper.box || !lower.box) return;
  if (upper.styleId === lower.styleId) {
    if (isEnabled(upper.properties.contextualSpacing)) upper.box.margin.bottom = 0;
    if (isEnabled(lower.properties.contextualSpacing)) lower.box.margin.top = 0;
  }
  if (upper.frameKey && upper.frameKey === lower.frameKey) joinFrames(upper.box, lower.box);
}

/** True if tracked changes delete both the paragraph's mark and all of its text. */
function isDeleted(paragraph: Element): boolean {
  return getChild(paragraph, 'pPr', 'rPr', 'del') !== undefined && findDescendants(paragraph, 't').length === 0;
}

/** Returns a function that reads the consecutive block elements of `story`, one per call. */
export function createBlockReader(story: Story): (element: Element) => Block[] {
  let previous: WordParagraph | undefined;
  return (element) => {
    if (element.name === 'bookmarkStart') {
      return [{ kind: 'anchor', name: getPrefixedAttribute(element, 'name') ?? '' }];
    }
    if (element.name === 'tbl') {
      previous = undefined;
      return readTable(element, story);
    }
    if (element.name !== 'p' || isDeleted(element)) return [];
    const paragraph = readParagraph(element, story);
    if (previous) adjustNeighbours(previous, paragraph);
    previous = paragraph;
    return paragraph.blocks;
  };
}

export function readBlocks(elements: Element[], story: Story): Block[] {
  return elements.flatMap(createBlockReader(story));
}

export function createStory(wordDocument: WordDocument, part: WordPart): Story {
  return { wordDocument, part, fieldResults: {}, openFields: [], readBlocks };
}
