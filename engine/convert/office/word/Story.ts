import type { Element } from 'domhandler';
import type { Block, Color, PageSetup } from '@/engine/convert/layout/model';
import type { Properties } from './properties';
import type { WordDocument, WordPart } from './WordDocument';

/** A field whose end has not been read. It can span paragraphs, as a table of contents does. */
interface OpenField {
  instruction: string;
  /** False while the instruction is read, and for a stored result that is replaced. */
  isResultShown: boolean;
  hasResult: boolean;
}

/** The state of reading one flow of content: the body, a header or footer, a note, or a cell of one of those. */
export interface Story {
  wordDocument: WordDocument;
  part: WordPart;
  openFields: OpenField[];
  /** Computed results by field name, such as PAGE. */
  fieldResults: Properties;
  /** What an enclosing table's style gives to its paragraphs and runs. */
  tableFormatting?: { paragraph: Properties; run: Properties };
  /** Undefined in tables and notes. */
  pageSetup?: PageSetup;
  /** The line pitch of an East Asian document grid, in points. */
  gridPitch?: number;
  /** Automatic text colour is white on a dark background. */
  backgroundColor?: Color;
  /** Passed in, because blocks contain runs whose notes and text boxes contain blocks. */
  readBlocks: (elements: Element[], story: Story) => Block[];
}
