import type { Element } from 'domhandler';
import { getContentSize, type Anchor, type Block, type Inline } from '@/engine/convert/layout/model';
import { getChild } from '@/engine/convert/xml';
import { InlineReader } from './InlineReader';
import type { ListItem } from './Numbering';
import { createParagraphBox, type ParagraphBox } from './paragraphFormat';
import { getShading, isEnabled, mergeProperties, readProperties, type Properties } from './properties';
import { createSpans } from './spans';
import type { Story } from './Story';

export interface WordParagraph {
  styleId: string | undefined;
  properties: Properties;
  blocks: Block[];
  /** The first box among `blocks`. Undefined if the paragraph is hidden or holds only a page break. */
  box: ParagraphBox | undefined;
  /** Equal for paragraphs with the same borders, shading and indents; empty without borders or shading. */
  frameKey: string;
}

export const MANUAL_PAGE_BREAK: Block = { kind: 'pageBreak', keepsBlankPage: true };
/** Has no effect at the top of a page. */
const PAGE_BREAK_BEFORE: Block = { kind: 'pageBreak' };
const BODY_TEXT_OUTLINE_LEVEL = 9;

function resolveProperties(
  direct: Properties,
  styleId: string | undefined,
  { wordDocument: { styles, numbering }, tableFormatting }: Story,
): { properties: Properties; listItem?: ListItem } {
  const styled = styles.getProperties(styleId, 'pPr');
  const listItem = direct.numPr || styled.numPr ? numbering.createNextItem(mergeProperties(styled, direct)) : undefined;
  const listed = listItem?.paragraphProperties;
  // Whichever of the style and the list was applied last decides the indents.
  const inherited = direct.numPr ? [styled, listed] : [listed, styled];
  return {
    properties: mergeProperties(styles.paragraphDefaults, tableFormatting?.paragraph, ...inherited, direct),
    listItem,
  };
}

function addHeadingBookmark(properties: Properties, reader: InlineReader, { wordDocument, part }: Story): void {
  const level = Number(properties.outlineLvl ?? BODY_TEXT_OUTLINE_LEVEL);
  if (level >= BODY_TEXT_OUTLINE_LEVEL || part !== wordDocument.mainPart) return;
  const texts = reader.segments.flat().map((inline) => (inline.kind === 'text' ? inline.text : ''));
  // Word's own bookmark names have no spaces.
  const anchorName = `heading ${wordDocument.bookmarks.length}`;
  wordDocument.bookmarks.push({ title: texts.join('').replace(/\s+/g, ' ').trim(), level, anchorName });
  reader.bookmarkNames.push(anchorName);
}

/** Positional tabs ignore the paragraph's own tab stops. */
function replaceTabStops(properties: Properties, tabStops: Properties): Properties {
  if (Object.keys(tabStops).length === 0) return properties;
  return { ...Object.fromEntries(Object.entries(properties).filter(([key]) => !key.startsWith('tabs.'))), ...tabStops };
}

/** A frame in a header or footer holds a page number, beside the paragraph that follows it. */
function floatMarginFrame(blocks: Block[], properties: Properties, { part, wordDocument, pageSetup }: Story): Block[] {
  if (!properties['framePr.xAlign'] || !pageSetup || part === wordDocument.mainPart) return blocks;
  return [{ kind: 'overlay', x: 0, y: 0, width: getContentSize(pageSetup).width, blocks }];
}

export function readParagraph(element: Element, outerStory: Story): WordParagraph {
  const { styles } = outerStory.wordDocument;
  const direct = readProperties(getChild(element, 'pPr'));
  const styleId = styles.resolveParagraphStyleId(direct.pStyle);
  const { properties, listItem } = resolveProperties(direct, styleId, outerStory);
  const story = { ...outerStory, backgroundColor: getShading(properties) ?? outerStory.backgroundColor };
  const runProperties = mergeProperties(
    styles.runDefaults,
    story.tableFormatting?.run,
    styles.getProperties(styleId, 'rPr'),
  );
  const reader = new InlineReader(story, runProperties);
  const markProperties = reader.getRunProperties(getChild(element, 'pPr'));
  if (listItem) reader.addText(listItem.label, { ...markProperties, u: undefined, ...listItem.runProperties });
  reader.readContent(element);
  addHeadingBookmark(properties, reader, story);

  const isMarkShown = reader.segments.length === 1 && !isEnabled(markProperties.vanish);
  const format = replaceTabStops(properties, reader.positionalTabStops);
  const createBox = (inlines: Inline[]): ParagraphBox | undefined => {
    if (inlines.some(({ kind }) => kind === 'text')) return createParagraphBox(inlines, format, story);
    if (inlines.length === 0 && !isMarkShown) return undefined;
    return createParagraphBox([...inlines, ...createSpans('', markProperties, story)], format, story);
  };
  const boxes = reader.segments.map(createBox);
  const box = boxes.find(Boolean);
  box?.blocks.unshift(...reader.bookmarkNames.map((name): Anchor => ({ kind: 'anchor', name })));
  const blocks = boxes.flatMap((segmentBox, index) => [
    ...(index > 0 ? [MANUAL_PAGE_BREAK] : []),
    ...(segmentBox ? [segmentBox] : []),
  ]);
  if (isEnabled(properties.pageBreakBefore)) blocks.unshift(PAGE_BREAK_BEFORE);
  const frameKey =
    box?.borders || box?.backgroundColor
      ? JSON.stringify([box.borders, box.backgroundColor, box.margin.left, box.margin.right])
      : '';
  return {
    styleId,
    properties,
    blocks: [...floatMarginFrame(blocks, properties, story), ...reader.textBoxBlocks],
    box,
    frameKey,
  };
}
