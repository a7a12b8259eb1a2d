import { createView } from '@/engine/fonts/binary';
import {
  ESCAPE,
  LONG_NUMBER_LENGTH,
  LONG_NUMBER_PREFIX,
  Operator,
  getIntegerLength,
  isIntegerPrefix,
  readInteger,
  type StepBudget,
} from '@/engine/compress/fonts/cff/charstringSyntax';

export interface Stem {
  isVertical: boolean;
  position: number;
  width: number;
}

export interface Segment {
  kind: 'move' | 'line' | 'curve' | 'flex';
  /** The x and y of each point, relative to the point before it. */
  deltas: number[];
  /** The hints in force. Segments share one array until the hints are replaced. */
  stems: Stem[];
}

export interface Outline {
  advanceWidth: number;
  segments: Segment[];
  /** For an accented glyph: the accent's x and y offset, the base's code and the accent's code. Otherwise empty. */
  accent: number[];
}

enum OtherSubroutine {
  EndFlex,
  StartFlex,
  AddFlexPoint,
  ReplaceHints,
}

const COUNTER_CONTROL_SUBROUTINES = [12, 13];
/** A reference point and the six points of two curves. */
const FLEX_DELTA_COUNT = 14;

/** For each path operator, the index among the segment's deltas of each operand. The other deltas are 0. */
const PATH_OPERATORS = new Map<Operator, { kind: Segment['kind']; deltaIndexes: number[] }>([
  [Operator.RMoveTo, { kind: 'move', deltaIndexes: [0, 1] }],
  [Operator.HMoveTo, { kind: 'move', deltaIndexes: [0] }],
  [Operator.VMoveTo, { kind: 'move', deltaIndexes: [1] }],
  [Operator.RLineTo, { kind: 'line', deltaIndexes: [0, 1] }],
  [Operator.HLineTo, { kind: 'line', deltaIndexes: [0] }],
  [Operator.VLineTo, { kind: 'line', deltaIndexes: [1] }],
  [Operator.RRCurveTo, { kind: 'curve', deltaIndexes: [0, 1, 2, 3, 4, 5] }],
  [Operator.HVCurveTo, { kind: 'curve', deltaIndexes: [0, 2, 3, 5] }],
  [Operator.VHCurveTo, { kind: 'curve', deltaIndexes: [1, 2, 3, 4] }],
]);

/** Runs one Type 1 charstring (Adobe Type 1 Font Format, chapters 6 and 8). Throws on anything irregular. */
export class Type1Interpreter {
  private readonly outline: Outline = { advanceWidth: 0, segments: [], accent: [] };
  private readonly operands: number[] = [];
  private postScriptResults: number[] = [];
  private stems: Stem[] = [];
  private sideBearing = 0;
  /** The offset from the last point drawn to the start of the next contour. Null within a contour. */
  private pendingMove: number[] | null = [0, 0];
  private flexDeltas: number[] | null = null;
  private hasEnded = false;

  constructor(
    private readonly subroutines: Map<number, Uint8Array>,
    private readonly budget: StepBudget,
  ) {}

  readOutline(code: Uint8Array | undefined): Outline {
    this.runCode(code, 0);
    if (!this.hasEnded) throw new Error('the charstring has no endchar');
    return this.outline;
  }

  private runCode(code: Uint8Array | undefined, depth: number): void {
    this.budget.chargeCall(code, depth);
    for (let offset = 0; offset < code.length && !this.hasEnded;) {
      const byte = code[offset];
      if (byte === LONG_NUMBER_PREFIX) {
        this.operands.push(createView(code).getInt32(offset + 1));
        offset += LONG_NUMBER_LENGTH;
      } else if (isIntegerPrefix(byte)) {
        this.operands.push(readInteger(code, offset));
        offset += getIntegerLength(byte);
      } else if (byte === Operator.Return) {
        return;
      } else {
        this.runOperator(byte === ESCAPE ? (ESCAPE << 8) | code[offset + 1] : byte, depth);
        offset += byte === ESCAPE ? 2 : 1;
      }
    }
  }

  private popOperands(count: number): number[] {
    if (!(count <= this.operands.length)) throw new Error(`expected ${count} operands, found ${this.operands.length}`);
    return this.operands.splice(this.operands.length - count);
  }

  private popAllOperands(count: number): number[] {
    if (this.operands.length > count) throw new Error(`expected only ${count} operands, found ${this.operands.length}`);
    return this.popOperands(count);
  }

  private runOperator(operator: Operator, depth: number): void {
    switch (operator) {
      case Operator.Hsbw:
        [this.sideBearing, this.outline.advanceWidth] = this.popAllOperands(2);
        return this.moveCurrentPoint([this.sideBearing, 0]);
      case Operator.HStem:
      case Operator.VStem:
        return this.addStems(operator === Operator.VStem, 1);
      case Operator.HStem3:
      case Operator.VStem3:
        return this.addStems(operator === Operator.VStem3, 3);
      case Operator.ClosePath:
        return this.moveCurrentPoint([0, 0]);
      case Operator.CallSubr:
        return this.runCode(this.subroutines.get(this.popOperands(1)[0]), depth + 1);
      case Operator.CallOtherSubr:
        return this.callOtherSubroutine();
      case Operator.Pop:
        this.operands.push(this.postScriptResults.pop() ?? NaN);
        return;
      case Operator.Div:
        this.operands.push(this.popOperands(2).reduce((dividend, divisor) => dividend / divisor));
        return;
      case Operator.DotSection:
      case Operator.SetCurrentPoint:
        this.operands.length = 0;
        return;
      case Operator.Seac:
        return this.composeAccentedGlyph();
      case Operator.EndChar:
        this.hasEnded = true;
        return;
      default:
        return this.runPathOperator(operator);
    }
  }

  private runPathOperator(operator: Operator): void {
    const definition = PATH_OPERATORS.get(operator);
    if (!definition) throw new Error(`Type 1 operator ${operator} is not supported`);
    const { kind, deltaIndexes } = definition;
    const deltas = kind === 'curve' ? [0, 0, 0, 0, 0, 0] : [0, 0];
    this.popAllOperands(deltaIndexes.length).forEach((operand, index) => (deltas[deltaIndexes[index]] = operand));
    if (kind !== 'move') this.addSegment(kind, deltas);
    else if (this.flexDeltas) this.flexDeltas.push(...deltas);
    else this.moveCurrentPoint(deltas);
  }

  private moveCurrentPoint([deltaX, deltaY]: number[]): void {
    const [pendingX, pendingY] = this.pendingMove ?? [0, 0];
    this.pendingMove = [pendingX + deltaX, pendingY + deltaY];
  }

  private addSegment(kind: Segment['kind'], deltas: number[]): void {
    const { stems, pendingMove, outline } = this;
    if (pendingMove) outline.segments.push({ kind: 'move', deltas: pendingMove, stems });
    outline.segments.push({ kind, deltas, stems });
    this.pendingMove = null;
  }

  private addStems(isVertical: boolean, count: number): void {
    const operands = this.popAllOperands(2 * count);
    const origin = isVertical ? this.sideBearing : 0;
    for (let index = 0; index < operands.length; index += 2) {
      this.stems.push({ isVertical, position: origin + operands[index], width: operands[index + 1] });
    }
  }

  /** Type 1 places the accent by side bearing points, and Type 2 by origins. */
  private composeAccentedGlyph(): void {
    const [accentSideBearing, offsetX, offsetY, baseCode, accentCode] = this.popAllOperands(5);
    this.outline.accent = [this.sideBearing + offsetX - accentSideBearing, offsetY, baseCode, accentCode];
    this.hasEnded = true;
  }

  private callOtherSubroutine(): void {
    const [argumentCount, index] = this.popOperands(2);
    this.postScriptResults = this.popOperands(argumentCount);
    if (index === OtherSubroutine.StartFlex) this.flexDeltas = [];
    else if (index === OtherSubroutine.EndFlex) this.endFlex();
    else if (index === OtherSubroutine.ReplaceHints) this.stems = [];
    else if (index !== OtherSubroutine.AddFlexPoint && !COUNTER_CONTROL_SUBROUTINES.includes(index)) {
      throw new Error(`OtherSubrs entry ${index} is not supported`);
    }
  }

  private endFlex(): void {
    if (this.flexDeltas?.length !== FLEX_DELTA_COUNT) throw new Error('a flex sequence does not have seven points');
    const [referenceX, referenceY, firstX, firstY, ...otherDeltas] = this.flexDeltas;
    this.flexDeltas = null;
    this.addSegment('flex', [referenceX + firstX, referenceY + firstY, ...otherDeltas]);
  }
}
