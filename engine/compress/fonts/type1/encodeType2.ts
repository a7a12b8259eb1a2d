// Writes an outline as a Type 2 charstring (Adobe Technical Note 5177).
import {
  MAX_OPERAND_COUNT,
  Operator,
  encodeOperator,
  encodeType2Number,
} from '@/engine/compress/fonts/cff/charstringSyntax';
import type { Outline, Segment, Stem } from './Type1Interpreter';

interface Command {
  operator: Operator;
  operands: number[];
  /** The operator of a following command that this one can absorb by taking its operands. */
  continuation?: Operator;
  maskBytes?: number[];
}

/** In hundredths of a pixel: the only flex depth that Type 1 fonts use. */
const FLEX_DEPTH = 50;
/** Leaves one operand for the advance width. */
const MAX_STEM_COUNT = MAX_OPERAND_COUNT / 2 - 1;

function createMoveCommand([x, y]: number[]): Command {
  if (y === 0) return { operator: Operator.HMoveTo, operands: [x] };
  return x === 0 ? { operator: Operator.VMoveTo, operands: [y] } : { operator: Operator.RMoveTo, operands: [x, y] };
}

function createLineCommand([x, y]: number[]): Command {
  if (y === 0) return { operator: Operator.HLineTo, operands: [x], continuation: Operator.VLineTo };
  if (x === 0) return { operator: Operator.VLineTo, operands: [y], continuation: Operator.HLineTo };
  return { operator: Operator.RLineTo, operands: [x, y], continuation: Operator.RLineTo };
}

function createCurveCommand([x1, y1, x2, y2, x3, y3]: number[]): Command {
  const { HVCurveTo, VHCurveTo, HHCurveTo, VVCurveTo, RRCurveTo } = Operator;
  if (y1 === 0 && x3 === 0) return { operator: HVCurveTo, operands: [x1, x2, y2, y3], continuation: VHCurveTo };
  if (x1 === 0 && y3 === 0) return { operator: VHCurveTo, operands: [y1, x2, y2, x3], continuation: HVCurveTo };
  if (y1 === 0) return { operator: HVCurveTo, operands: [x1, x2, y2, y3, x3] };
  if (x1 === 0) return { operator: VHCurveTo, operands: [y1, x2, y2, x3, y3] };
  if (y3 === 0) return { operator: HHCurveTo, operands: [y1, x1, x2, y2, x3] };
  if (x3 === 0) return { operator: VVCurveTo, operands: [x1, y1, x2, y2, y3] };
  return { operator: RRCurveTo, operands: [x1, y1, x2, y2, x3, y3], continuation: RRCurveTo };
}

function createPathCommand({ kind, deltas }: Segment): Command {
  if (kind === 'flex') return { operator: Operator.Flex, operands: [...deltas, FLEX_DEPTH] };
  if (kind === 'move') return createMoveCommand(deltas);
  return kind === 'line' ? createLineCommand(deltas) : createCurveCommand(deltas);
}

function compareStems(first: Stem, second: Stem): number {
  return (
    Number(first.isVertical) - Number(second.isVertical) ||
    first.position - second.position ||
    first.width - second.width
  );
}

/** Type 2 declares all stems up front, horizontal before vertical. A glyph with too many loses its hints. */
function listDistinctStems(stemGroups: Stem[][]): Stem[] {
  const sortedStems = stemGroups.flat().sort(compareStems);
  const stems = sortedStems.filter((stem, index) => index === 0 || compareStems(stem, sortedStems[index - 1]) !== 0);
  const verticalCount = stems.filter((stem) => stem.isVertical).length;
  return Math.max(verticalCount, stems.length - verticalCount) > MAX_STEM_COUNT ? [] : stems;
}

function createStemCommand(operator: Operator, stems: Stem[]): Command {
  const getEnd = (stem: Stem | undefined): number => (stem ? stem.position + stem.width : 0);
  return { operator, operands: stems.flatMap((stem, index) => [stem.position - getEnd(stems[index - 1]), stem.width]) };
}

function createMaskCommand(allStems: Stem[], activeStems: Stem[]): Command {
  const maskBytes = new Array<number>(Math.ceil(allStems.length / 8)).fill(0);
  allStems.forEach((stem, index) => {
    if (activeStems.some((other) => compareStems(stem, other) === 0)) maskBytes[index >> 3] |= 0x80 >> (index & 7);
  });
  return { operator: Operator.HintMask, operands: [], maskBytes };
}

function appendCommand(commands: Command[], command: Command): void {
  const last = commands.at(-1);
  if (last?.continuation === command.operator && last.operands.length + command.operands.length < MAX_OPERAND_COUNT) {
    last.operands.push(...command.operands);
    last.continuation = command.continuation;
  } else {
    commands.push(command);
  }
}

function listCommands({ segments, accent }: Outline): Command[] {
  const stemGroups = [...new Set(segments.map((segment) => segment.stems))];
  const stems = listDistinctStems(stemGroups);
  const hasMasks = stemGroups.length > 1 && stems.length > 0;
  const horizontalStems = stems.filter((stem) => !stem.isVertical);
  const commands = [
    createStemCommand(hasMasks ? Operator.HStemHm : Operator.HStem, horizontalStems),
    createStemCommand(hasMasks ? Operator.VStemHm : Operator.VStem, stems.slice(horizontalStems.length)),
  ].filter((command) => command.operands.length > 0);
  segments.forEach((segment, index) => {
    if (hasMasks && segment.stems !== segments[index - 1]?.stems)
      commands.push(createMaskCommand(stems, segment.stems));
    appendCommand(commands, createPathCommand(segment));
  });
  return [...commands, { operator: Operator.EndChar, operands: accent }];
}

/** The font's defaultWidthX and nominalWidthX must be 0. */
export function encodeType2Charstring(outline: Outline): Uint8Array {
  const bytes = encodeType2Number(outline.advanceWidth);
  for (const { operator, operands, maskBytes = [] } of listCommands(outline)) {
    for (const operand of operands) bytes.push(...encodeType2Number(operand));
    bytes.push(...encodeOperator(operator), ...maskBytes);
  }
  return Uint8Array.from(bytes);
}
