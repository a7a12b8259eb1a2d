import { PDFDict, PDFRef, PDFStream, type PDFObject } from 'pdf-lib';
import { IDENTITY_MATRIX, intersectRects, multiplyMatrices } from '@/domain/geometry';
import { getDictionaries, getDictionary, getName, getStream } from '@/engine/pdf/objects';
import { Token } from '@/engine/pdf/syntax/Lexer';
import type { ContentGraph } from './ContentGraph';
import { UNBOUNDED_BOX, type ContentNode, type ResourceCategory } from './ContentNode';
import { getMatrix, toMatrix } from './contentStreams';
import {
  INITIAL_STATE,
  applyCompositingParameters,
  getPlacement,
  type GraphicsState,
  type SelectedFont,
} from './graphicsState';
import { getNameOperand } from './nameOperand';
import type { OperatorReader } from './OperatorReader';
import { PathBounds } from './PathBounds';
import { isStringOperand, readStringOperand } from './stringOperand';

const INVISIBLE_TEXT_MODE = 3;

/** Interprets the operators of one node, and records in it what they draw and which resources they use. */
export class ContentScanner {
  private state = { ...INITIAL_STATE };
  private readonly savedStates: GraphicsState[] = [];
  private readonly path = new PathBounds();
  private isClipPending = false;
  private textMatrix = IDENTITY_MATRIX;
  private readonly fontsByName = new Map<string, GraphicsState['font']>();
  private readonly type3Scales = new Map<PDFDict, number>();
  private readonly stringBytes: number[] = [];

  constructor(
    private readonly graph: ContentGraph,
    private readonly node: ContentNode,
    private readonly reader: OperatorReader,
  ) {}

  /** Throws on malformed content. */
  scanOperators(): void {
    for (let operator = this.reader.readOperator(); operator !== null; operator = this.reader.readOperator()) {
      if (!this.scanPathOperator(operator) && !this.scanTextOperator(operator)) this.scanOtherOperator(operator);
    }
    this.type3Scales.forEach((scale, font) => this.placeGlyphs(font, scale));
  }

  private scanPathOperator(operator: string): boolean {
    if (operator === 'l' || operator === 'm') this.addPoints(1);
    else if (operator === 'c') this.addPoints(3);
    else if (operator === 'v' || operator === 'y') this.addPoints(2);
    else if (operator === 're') this.addRectangle();
    else if (operator === 'W' || operator === 'W*') this.isClipPending = true;
    else if (operator === 'n') this.endPath();
    else return false;
    return true;
  }

  private scanTextOperator(operator: string): boolean {
    if (operator === 'TJ' || operator === 'Tj' || operator === "'" || operator === '"') this.showText();
    else if (operator === 'Tf') this.selectFont();
    else if (operator === 'Tm') this.textMatrix = toMatrix(this.reader.getNumbers(6));
    else if (operator === 'BT') this.textMatrix = IDENTITY_MATRIX;
    else if (operator === 'Tr') this.state.isTextVisible = this.reader.getNumbers(1)[0] !== INVISIBLE_TEXT_MODE;
    else return false;
    return true;
  }

  private scanOtherOperator(operator: string): void {
    switch (operator) {
      case 'q':
        this.savedStates.push({ ...this.state });
        return;
      case 'Q':
        this.state = this.savedStates.pop() ?? this.state;
        return;
      case 'cm':
        this.state.matrix = multiplyMatrices(toMatrix(this.reader.getNumbers(6)), this.state.matrix);
        return;
      case 'f':
      case 'F':
      case 'f*':
      case 'S':
      case 's':
      case 'B':
      case 'B*':
      case 'b':
      case 'b*':
        this.node.paintCount++;
        return this.endPath();
      case 'Do':
        return this.placeXObject();
      case 'gs':
        return this.applyStateParameters();
      case 'scn':
      case 'SCN':
        return this.placePattern();
      case 'cs':
      case 'CS':
        return this.recordNames('ColorSpace');
      case 'BDC':
      case 'DP':
        return this.recordNames('Properties', this.reader.operandCount - 1);
      case 'sh':
        this.node.paintCount++;
        return this.recordNames('Shading');
      case 'ID':
        this.node.paintCount++;
        return this.recordNames('ColorSpace');
    }
  }

  /** Records the use of the resource that an operand names. Returns its entry, which may be a reference. */
  private recordResource(category: ResourceCategory, index = this.reader.operandCount - 1): PDFObject | undefined {
    const { resources, usedNames, missingNames } = this.node;
    const name = getNameOperand(this.reader, index);
    const definitions = getDictionary(resources, category);
    const entry = definitions?.get(name);
    if (definitions && entry) usedNames.set(definitions, (usedNames.get(definitions) ?? new Set()).add(name));
    else missingNames.add(name);
    return entry;
  }

  /** Records each name from `startIndex` on, whether or not it turns out to name a resource. */
  private recordNames(category: ResourceCategory, startIndex = 0): void {
    for (let index = startIndex; index < this.reader.operandCount; index++) {
      if (this.reader.operandTokens[index] === Token.Name) this.recordResource(category, index);
    }
  }

  private addPoints(pointCount: number): void {
    const numbers = this.reader.getNumbers(2 * pointCount);
    for (let index = 0; index < pointCount; index++) this.path.addPoint(numbers[2 * index], numbers[2 * index + 1]);
  }

  private addRectangle(): void {
    const numbers = this.reader.getNumbers(4);
    this.path.addPoint(numbers[0], numbers[1]);
    this.path.addPoint(numbers[0] + numbers[2], numbers[1] + numbers[3]);
  }

  private endPath(): void {
    const { state } = this;
    const box = this.isClipPending ? this.path.getBox(state.matrix) : undefined;
    if (box && state.clipBox) state.clipBox = intersectRects(state.clipBox, box);
    this.isClipPending = false;
    this.path.clearPoints();
  }

  private placeXObject(): void {
    const { graph, node } = this;
    const ref = this.recordResource('XObject');
    const stream = graph.context.lookup(ref);
    if (!(ref instanceof PDFRef && stream instanceof PDFStream)) return;
    const placement = getPlacement(this.state);
    if (getName(stream.dict, 'Subtype') === 'Image') node.images.push({ ...placement, imageRef: ref });
    else node.children.push(graph.placeForm(stream, node.resources, placement));
  }

  /** A pattern is anchored to the node's own space, whatever the current matrix. */
  private placePattern(): void {
    const { graph, node, reader } = this;
    if (reader.operandTokens[reader.operandCount - 1] !== Token.Name) return;
    const pattern = graph.context.lookup(this.recordResource('Pattern'));
    if (pattern instanceof PDFDict) graph.unscannedDictionaries.add(pattern);
    if (!(pattern instanceof PDFStream)) return;
    const placement = { ...getPlacement(this.state), matrix: getMatrix(pattern.dict) };
    node.children.push({ ...placement, node: graph.getNode(pattern, node.resources), isRepeated: true });
  }

  private applyStateParameters(): void {
    const { graph, node, state } = this;
    const parameters = graph.context.lookup(this.recordResource('ExtGState'));
    if (!(parameters instanceof PDFDict)) return;
    applyCompositingParameters(state, parameters);
    for (const font of getDictionaries(parameters, 'Font')) {
      // PDFium ignores this entry, so the text that follows still counts toward the previous font.
      graph.unscannedDictionaries.add(font);
    }
    const maskGroup = getStream(getDictionary(parameters, 'SMask'), 'G');
    if (!maskGroup) return;
    node.children.push(graph.placeForm(maskGroup, node.resources, { ...getPlacement(state), isColorSpaceFixed: true }));
  }

  private selectFont(): void {
    const { reader, state } = this;
    const nameIndex = Math.max(0, reader.operandCount - 2);
    const name = reader.getOperandText(nameIndex);
    state.font = this.fontsByName.get(name) ?? this.graph.getFont(this.recordResource('Font', nameIndex));
    state.fontSize = reader.operandNumbers[nameIndex + 1];
    this.fontsByName.set(name, state.font);
  }

  private showText(): void {
    const { font, fontSize, matrix, isTextVisible } = this.state;
    if (isTextVisible) this.node.paintCount++;
    if (font === 'inherited') this.node.inheritsFont = true;
    if (typeof font === 'string') return;
    for (let index = 0; index < this.reader.operandCount; index++) {
      if (isStringOperand(this.reader, index)) this.recordCodes(font, index);
    }
    if (font.subtype !== 'Type3') return;
    const [a, b, c, d] = multiplyMatrices(this.textMatrix, matrix);
    const scale = Math.abs(fontSize) * Math.max(Math.hypot(a, b), Math.hypot(c, d));
    this.type3Scales.set(font.dictionary, Math.max(scale, this.type3Scales.get(font.dictionary) ?? 0));
  }

  private recordCodes({ codes, subtype }: SelectedFont, operandIndex: number): void {
    const bytes = this.stringBytes;
    const length = readStringOperand(this.reader, operandIndex, bytes);
    for (let index = 0; index < length; index++) codes.byteFlags[bytes[index]] = 1;
    if (subtype !== 'Type0') return;
    for (let index = 1; index < length; index += 2) codes.bytePairs.add((bytes[index - 1] << 8) | bytes[index]);
    if (length % 2 === 1) codes.hasOddLengthString = true;
  }

  private placeGlyphs(font: PDFDict, scale: number): void {
    this.node.children.push({
      node: this.graph.getNode(font, this.node.resources),
      matrix: multiplyMatrices(getMatrix(font, 'FontMatrix'), [scale, 0, 0, scale, 0, 0]),
      clipBox: UNBOUNDED_BOX,
      isColorSpaceFixed: true,
      isRepeated: true,
    });
  }
}
