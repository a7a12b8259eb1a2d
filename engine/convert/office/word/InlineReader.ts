import { isTag, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';
import {
  DEFAULT_PAGE_SETUP,
  getContentSize,
  type Block,
  type Inline,
  type SpanStyle,
} from '@/engine/convert/layout/model';
import { TWIPS_PER_POINT } from '@/engine/convert/office/units';
import { findDescendants, getChild, getChildren, getPrefixedAttribute, getTextContent } from '@/engine/convert/xml';
import { listContentElements } from './contentElements';
import { formatNumber } from './Numbering';
import { isEnabled, mergeProperties, readProperties, type Properties } from './properties';
import { readPicture } from './readPicture';
import { createSpans } from './spans';
import type { Story } from './Story';

const CHARACTER_ELEMENTS: Properties = { br: '\n', cr: '\n', tab: '\t', noBreakHyphen: '-' };
const HYPERLINK_INSTRUCTION = /^\s*HYPERLINK\s+(\\l\s+)?"([^"]+)"/i;
/** A longer footnote could fill its page, so it goes with the endnotes. */
const MAX_FOOTNOTE_LENGTH = 2500;

function areStylesEqual(first: SpanStyle, second: SpanStyle): boolean {
  const keys = Object.keys({ ...first, ...second }) as (keyof SpanStyle)[];
  return keys.every((key) => first[key] === second[key]);
}

/** Reads the runs of one paragraph. */
export class InlineReader {
  /** The paragraph's inlines, divided at its page breaks. */
  readonly segments: Inline[][] = [[]];
  readonly bookmarkNames: string[] = [];
  readonly textBoxBlocks: Block[] = [];
  /** The tab stops that positional tabs stand for, as paragraph properties. */
  readonly positionalTabStops: Properties = {};
  private link: string | undefined;

  constructor(
    private readonly story: Story,
    private readonly baseProperties: Properties,
  ) {}

  readContent(parent: Element | undefined): void {
    for (const element of listContentElements(parent)) {
      if (element.name === 'r') this.readRun(element);
      else if (element.name === 'hyperlink') this.readHyperlink(element);
      else if (element.name === 'fldSimple') this.readSimpleField(element);
      else if (element.name === 'bookmarkStart') this.bookmarkNames.push(getPrefixedAttribute(element, 'name') ?? '');
    }
  }

  /** `parent` is a run, or the paragraph's w:pPr for its mark. */
  getRunProperties(parent: Element | undefined): Properties {
    const direct = readProperties(getChild(parent, 'rPr'));
    return mergeProperties(
      this.baseProperties,
      this.story.wordDocument.styles.getProperties(direct.rStyle, 'rPr'),
      direct,
    );
  }

  /** Word splits runs wherever text was edited, so equal neighbours are joined to be shaped together. */
  addText(text: string, properties: Properties): void {
    const inlines = this.segments[this.segments.length - 1];
    for (const span of createSpans(text, properties, this.story, this.getLink())) {
      const last = inlines.at(-1);
      if (last?.kind === 'text' && areStylesEqual(last.style, span.style)) last.text += span.text;
      else if (span.text) inlines.push(span);
    }
  }

  private addInline(inline: Inline): void {
    this.segments[this.segments.length - 1].push(inline);
  }

  private getLink(): string | undefined {
    const match = this.story.openFields.map(({ instruction }) => HYPERLINK_INSTRUCTION.exec(instruction)).find(Boolean);
    return match ? (match[1] ? '#' : '') + match[2] : this.link;
  }

  private readHyperlink(element: Element): void {
    const url = this.story.part.relationships.getTarget(element);
    const anchorName = getPrefixedAttribute(element, 'anchor');
    this.link = anchorName ? `${url}#${anchorName}` : url;
    this.readContent(element);
    this.link = undefined;
  }

  private computeFieldResult(instruction: string): string | undefined {
    return this.story.fieldResults[/\w+/.exec(instruction)?.[0].toUpperCase() ?? ''];
  }

  private readSimpleField(element: Element): void {
    const result = this.computeFieldResult(getPrefixedAttribute(element, 'instr') ?? '');
    if (result === undefined) this.readContent(element);
    else this.addText(result, this.getRunProperties(getChild(element, 'r')));
  }

  private readFieldCharacter(element: Element, properties: Properties): void {
    const { openFields } = this.story;
    const type = getPrefixedAttribute(element, 'fldCharType');
    if (type === 'begin') {
      openFields.push({ instruction: '', isResultShown: false, hasResult: false });
      return this.readFormField(getChild(element, 'ffData'), properties);
    }
    const field = type === 'end' ? openFields.pop() : openFields.at(-1);
    if (!field || field.hasResult) return;
    const result = this.computeFieldResult(field.instruction);
    field.hasResult = true;
    field.isResultShown = result === undefined;
    if (result && openFields.every((open) => open === field || open.isResultShown)) this.addText(result, properties);
  }

  private readFormField(data: Element | undefined, properties: Properties): void {
    const state = readProperties(data);
    const isChecked = isEnabled(state['checkBox.checked'] ?? state['checkBox.default']);
    const selectedEntry = getChildren(getChild(data, 'ddList'), 'listEntry')[Number(state['ddList.result'] ?? 0)];
    if (state.checkBox) this.addText(isChecked ? '☒' : '☐', properties);
    else this.addText(getPrefixedAttribute(selectedEntry, 'val') ?? '', properties);
  }

  private readRun(run: Element): void {
    const { openFields } = this.story;
    const properties = this.getRunProperties(run);
    for (const element of listContentElements(run)) {
      const field = openFields.at(-1);
      if (element.name === 'fldChar') this.readFieldCharacter(element, properties);
      else if (element.name === 'instrText' && field) field.instruction += getTextContent(element);
      else if (!isEnabled(properties.vanish) && openFields.every(({ isResultShown }) => isResultShown)) {
        this.readRunContent(element, properties);
      }
    }
  }

  private readRunContent(element: Element, properties: Properties): void {
    const character = CHARACTER_ELEMENTS[element.name];
    if (element.name === 'br' && getPrefixedAttribute(element, 'type') === 'page') this.segments.push([]);
    else if (character) this.addText(character, properties);
    else if (element.name === 't') this.addText(getTextContent(element).replace(/[\r\n]+/g, ' '), properties);
    else if (element.name === 'ptab') this.readPositionalTab(element, properties);
    else if (element.name === 'sym') this.readSymbol(element, properties);
    else if (element.name === 'ruby') this.readContent(getChild(element, 'rubyBase'));
    else if (element.name === 'footnoteReference') this.readNote('footnote', element, properties);
    else if (element.name === 'endnoteReference') this.readNote('endnote', element, properties);
    else if (element.name.endsWith('noteRef')) this.addText(this.story.fieldResults.noteNumber ?? '', properties);
    else if (['drawing', 'pict', 'object'].includes(element.name)) this.readDrawing(element);
  }

  private readPositionalTab(element: Element, properties: Properties): void {
    const alignment = getPrefixedAttribute(element, 'alignment');
    const { width } = getContentSize(this.story.pageSetup ?? DEFAULT_PAGE_SETUP);
    if (alignment === 'left') return;
    const key = `tabs.${Math.round((alignment === 'center' ? width / 2 : width) * TWIPS_PER_POINT)}`;
    this.positionalTabStops[key] = alignment;
    this.positionalTabStops[`${key}.leader`] = getPrefixedAttribute(element, 'leader');
    this.addText('\t', properties);
  }

  private readSymbol(element: Element, properties: Properties): void {
    const character = String.fromCharCode(parseInt(getPrefixedAttribute(element, 'char') ?? '', 16));
    this.addText(character, { ...properties, 'rFonts.ascii': getPrefixedAttribute(element, 'font') });
  }

  private readNote(kind: 'footnote' | 'endnote', reference: Element, properties: Properties): void {
    const { wordDocument, readBlocks } = this.story;
    const part = wordDocument.parts.get(wordDocument.mainPart.relationships.findTargetByType(`${kind}s`));
    // A note cannot refer to a note, which also rules out a cycle.
    if (!part || this.story.part !== wordDocument.mainPart) return;
    const note = getChildren(part.root).find(({ attribs }) => attribs['w:id'] === reference.attribs['w:id']);
    const noteNumber = isEnabled(getPrefixedAttribute(reference, 'customMarkFollows'))
      ? ''
      : formatNumber(++wordDocument.noteCounts[kind], kind === 'endnote' ? 'lowerRoman' : 'decimal');
    const noteStory = { wordDocument, part, readBlocks, openFields: [], fieldResults: { noteNumber } };
    const blocks = readBlocks(listContentElements(note), noteStory);
    const isOnPage = kind === 'footnote' && noteNumber && getTextContent(note).length <= MAX_FOOTNOTE_LENGTH;
    if (!isOnPage) wordDocument.endnotes.push(...blocks);
    const [span] = createSpans(noteNumber, { ...properties, smallCaps: undefined }, this.story);
    this.addInline({ ...span, style: { ...span.style, footnote: isOnPage ? blocks : undefined } });
  }

  private readDrawing(element: Element): void {
    const { story } = this;
    if (findDescendants(element, 'chart').length > 0) story.wordDocument.omissions.add('charts');
    const textBoxes = findDescendants(element, 'txbxContent');
    const picture = textBoxes.length === 0 && readPicture(element, story);
    if (picture) this.addInline({ ...picture, link: picture.link || this.getLink() });
    for (const textBox of DomUtils.removeSubsets(textBoxes).filter(isTag)) {
      this.textBoxBlocks.push(...story.readBlocks(listContentElements(textBox), { ...story, openFields: [] }));
    }
  }
}
