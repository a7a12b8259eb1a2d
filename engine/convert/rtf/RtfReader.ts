import { createTextSpan, type Block, type Inline, type InlineImage } from '@/engine/convert/layout/model';
import {
  DEFAULT_FORMATTING,
  createParagraphBox,
  getFormattingChange,
  getSpanStyle,
  type Formatting,
} from './formatting';
import type { HeaderTables } from './HeaderTables';
import { findControlValue, findGroups, flattenGroup, getDestination, type RtfControl, type RtfGroup } from './parseRtf';
import { TableBuilder } from './TableBuilder';

export interface RtfEnvironment {
  tables: HeaderTables;
  pictures: Map<RtfGroup, InlineImage>;
  /** The current text of fields such as PAGE. Any other field shows its saved result. */
  fieldTexts?: Map<string, string>;
}

/** Not body text, or a duplicate of it for older readers. */
const SKIPPED_DESTINATION =
  /^((header|footer)[lrf]?|fonttbl|colortbl|stylesheet|info|list(override)?table|(nonshp)?pict|nonesttables|xe|tc)$/;
const SPECIAL_CHARACTERS = new Map(
  Object.entries({
    line: '\n',
    tab: '\t',
    nestcell: '\t',
    '~': '\u00a0',
    _: '-',
    emdash: '—',
    endash: '–',
    emspace: '\u2003',
    enspace: '\u2002',
    bullet: '•',
    lquote: '‘',
    rquote: '’',
    ldblquote: '“',
    rdblquote: '”',
  }),
);
const HYPERLINK_INSTRUCTION = /^HYPERLINK\s+(\\l\s+)?"?([^"]+)/;
/** Word stores the characters of symbol fonts in this block of the Private Use Area. */
const SYMBOL_BLOCK = 0xf000;

function getPlainText(group: RtfGroup | undefined): string {
  return flattenGroup(group)
    .map((node) => (node.kind === 'text' ? node.data : ''))
    .join('')
    .trim();
}

/** A result other than 0 or 1 means that the box has its default state. */
function isChecked(field: RtfGroup): boolean {
  return findGroups(field, 'formfield').some((formField) => {
    const properties: RtfGroup = { kind: 'group', nodes: flattenGroup(formField) };
    const result = findControlValue(properties, 'ffres');
    return result === 1 || (result !== 0 && findControlValue(properties, 'ffdefres') === 1);
  });
}

/** Reads one story: the body, a header, a footer or a footnote. */
export class RtfReader {
  private readonly blocks: Block[] = [];
  private readonly cellBlocks: Block[] = [];
  private readonly footnoteBlocks: Block[] = [];
  private readonly inlines: Inline[] = [];
  private readonly tableBuilder: TableBuilder;
  private substituteLength = 0;

  constructor(
    private readonly environment: RtfEnvironment,
    private footnoteNumber = 1,
  ) {
    this.tableBuilder = new TableBuilder(environment.tables);
  }

  /** Footnotes follow the story's own blocks. */
  readStory(group: RtfGroup): Block[] {
    const formatting = this.readNodes(group, DEFAULT_FORMATTING);
    if (this.inlines.length > 0) this.endParagraph(formatting);
    this.addBlocks(this.cellBlocks.concat(this.footnoteBlocks));
    return this.blocks;
  }

  /** Returns the formatting at the end of the group. */
  private readNodes(group: RtfGroup, inherited: Formatting): Formatting {
    const formatting = { ...inherited };
    for (const node of group.nodes) {
      const skippedLength = this.substituteLength;
      this.substituteLength = 0;
      if (node.kind === 'group') this.readGroup(node, formatting);
      else if (node.kind === 'control') this.readControl(node, formatting);
      else if (node.kind === 'text') this.addBytes(node.data.slice(skippedLength), formatting);
    }
    this.substituteLength = 0;
    return formatting;
  }

  private readGroup(group: RtfGroup, formatting: Formatting): void {
    const { name, isOptional } = getDestination(group);
    const picture = this.environment.pictures.get(group);
    if (picture) this.inlines.push({ ...picture, link: formatting.link });
    else if (SKIPPED_DESTINATION.test(name)) return;
    else if (name === 'field') this.readField(group, formatting);
    else if (name === 'bkmkstart') this.inlines.push({ kind: 'anchor', name: getPlainText(group) });
    else if (name === 'nesttableprops') this.addText('\n', formatting);
    else if (name === 'shp')
      findGroups(group, 'shptxt', 'pict')
        .slice(0, 1)
        .forEach((content) => this.readGroup(content, formatting));
    else if (name === 'footnote')
      this.footnoteBlocks.push(...new RtfReader(this.environment, this.footnoteNumber++).readStory(group));
    else if (!isOptional || name === 'shppict') this.readNodes(group, formatting);
  }

  private readField(field: RtfGroup, formatting: Formatting): void {
    const instruction = getPlainText(findGroups(field, 'fldinst')[0]);
    const currentText = this.environment.fieldTexts?.get(instruction.split(' ')[0]);
    const [result] = findGroups(field, 'fldrslt');
    const [, bookmarkSwitch, target] = HYPERLINK_INSTRUCTION.exec(instruction) ?? [];
    const link = target ? (bookmarkSwitch ? '#' : '') + target : formatting.link;
    if (currentText) this.addText(currentText, formatting);
    else if (instruction === 'FORMCHECKBOX') this.addText(isChecked(field) ? '☑' : '☐', formatting);
    else if (result) this.readNodes(result, { ...formatting, link });
  }

  private readControl(control: RtfControl, formatting: Formatting): void {
    const { name, value = 0 } = control;
    switch (name) {
      case 'par':
      case '\n':
      case '\r':
      case 'sect':
        return this.endParagraph(formatting);
      case 'cell':
        this.endParagraph(formatting, true);
        return this.tableBuilder.addCell(this.cellBlocks.splice(0));
      case 'row':
        return this.tableBuilder.endRow();
      case 'page':
        if (this.inlines.length > 0) this.endParagraph(formatting);
        return this.addBlocks([{ kind: 'pageBreak' }]);
      case 'chftn':
        return this.addText(`${this.footnoteNumber}`, formatting);
      case 'chpgn':
        return this.addText(this.environment.fieldTexts?.get('PAGE') ?? '', formatting);
      case 'u':
        return this.addCodeUnit(value & 0xffff, formatting);
      default:
        this.addText(SPECIAL_CHARACTERS.get(name) ?? '', formatting);
        this.tableBuilder.applyControl(control);
        Object.assign(formatting, getFormattingChange(formatting, control));
    }
  }

  private addCodeUnit(codeUnit: number, formatting: Formatting): void {
    const character = String.fromCharCode(codeUnit);
    const last = this.inlines.at(-1);
    if (/[\udc00-\udfff]/.test(character) && last?.kind === 'text') last.text += character;
    else if ((codeUnit & 0xff00) === SYMBOL_BLOCK) this.addBytes(String.fromCharCode(codeUnit & 0xff), formatting);
    else this.addText(character, formatting);
    this.substituteLength = formatting.substituteLength;
  }

  private addBytes(data: string, formatting: Formatting): void {
    const { tables } = this.environment;
    this.addText(tables.decodeBytes(data, formatting.character.f ?? tables.defaultFontIndex), formatting);
  }

  private addText(text: string, formatting: Formatting): void {
    const isHidden = formatting.character.v || formatting.character.deleted;
    if (!text || isHidden) return;
    const style = getSpanStyle(formatting, this.environment.tables);
    this.inlines.push(createTextSpan(formatting.character.caps ? text.toUpperCase() : text, style));
  }

  private endParagraph(formatting: Formatting, isCellEnd = false): void {
    if (isCellEnd && this.inlines.length === 0 && this.cellBlocks.length > 0) return;
    // An empty paragraph takes its height from its font.
    const emptySpan = createTextSpan('', getSpanStyle(formatting, this.environment.tables));
    const box = createParagraphBox([...this.inlines.splice(0), emptySpan], formatting);
    if (isCellEnd || formatting.paragraph.intbl) this.cellBlocks.push(box);
    else this.addBlocks([box]);
  }

  /** A block outside a table ends the table before it. */
  private addBlocks(blocks: Block[]): void {
    const table = this.tableBuilder.takeTable();
    if (table) this.blocks.push(table);
    for (const block of blocks) this.blocks.push(block);
  }
}
