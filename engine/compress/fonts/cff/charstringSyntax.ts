// The operators and numbers of Type 1 and Type 2 charstrings. CFF dictionaries encode integers in the same way.

export const ESCAPE = 12;
const SHORT_INTEGER_PREFIX = 28;
/** Four bytes follow: an integer in Type 1, a 16.16 fixed-point number in Type 2. */
export const LONG_NUMBER_PREFIX = 255;
export const LONG_NUMBER_LENGTH = 5;
export const FIXED_POINT_ONE = 0x10000;
const MAX_SUBROUTINE_DEPTH = 10;
export const MAX_OPERAND_COUNT = 48;

/** A two-byte operator is 0x0c00 plus its second byte. */
export enum Operator {
  HStem = 1,
  VStem = 3,
  VMoveTo = 4,
  RLineTo = 5,
  HLineTo = 6,
  VLineTo = 7,
  RRCurveTo = 8,
  ClosePath = 9,
  CallSubr = 10,
  Return = 11,
  Hsbw = 13,
  EndChar = 14,
  HStemHm = 18,
  HintMask = 19,
  CounterMask = 20,
  RMoveTo = 21,
  HMoveTo = 22,
  VStemHm = 23,
  VVCurveTo = 26,
  HHCurveTo = 27,
  CallGlobalSubr = 29,
  VHCurveTo = 30,
  HVCurveTo = 31,
  DotSection = 0x0c00,
  VStem3 = 0x0c01,
  HStem3 = 0x0c02,
  Seac = 0x0c06,
  Div = 0x0c0c,
  CallOtherSubr = 0x0c10,
  Pop = 0x0c11,
  SetCurrentPoint = 0x0c21,
  HFlex = 0x0c22,
  Flex = 0x0c23,
}

export function isIntegerPrefix(byte: number): boolean {
  return byte === SHORT_INTEGER_PREFIX || (byte >= 32 && byte < LONG_NUMBER_PREFIX);
}

export function getIntegerLength(prefix: number): number {
  if (prefix === SHORT_INTEGER_PREFIX) return 3;
  return prefix <= 246 ? 1 : 2;
}

export function readInteger(bytes: Uint8Array, offset: number): number {
  const prefix = bytes[offset];
  if (offset + getIntegerLength(prefix) > bytes.length) throw new RangeError(`the number at ${offset} is truncated`);
  if (prefix === SHORT_INTEGER_PREFIX) return ((bytes[offset + 1] << 24) >> 16) | bytes[offset + 2];
  if (prefix <= 246) return prefix - 139;
  if (prefix <= 250) return (prefix - 247) * 256 + bytes[offset + 1] + 108;
  return -(prefix - 251) * 256 - bytes[offset + 1] - 108;
}

/** `value` must fit 16 bits. */
export function encodeInteger(value: number): number[] {
  const excess = Math.abs(value) - 108;
  if (excess < 0) return [value + 139];
  if (excess < 1024) return [(value > 0 ? 247 : 251) + (excess >> 8), excess & 255];
  return [SHORT_INTEGER_PREFIX, (value >> 8) & 255, value & 255];
}

export function encodeType2Number(value: number): number[] {
  if (!(Math.abs(value) < 0x7fff)) throw new RangeError(`charstring operand ${value} is out of range`);
  const fixed = Math.round(value * FIXED_POINT_ONE);
  if (fixed % FIXED_POINT_ONE === 0) return encodeInteger(fixed / FIXED_POINT_ONE);
  return [LONG_NUMBER_PREFIX, (fixed >> 24) & 255, (fixed >> 16) & 255, (fixed >> 8) & 255, fixed & 255];
}

export function encodeOperator(operator: number): number[] {
  return operator > 255 ? [ESCAPE, operator & 255] : [operator];
}

/** Bounds the work on one font, because subroutines that each call the next many times take exponential time. */
export class StepBudget {
  private static readonly STEPS_PER_BYTE = 50;
  private remainingCount: number;

  constructor(fontLength: number) {
    this.remainingCount = fontLength * StepBudget.STEPS_PER_BYTE;
  }

  /** Call on entering `code`, a charstring or a subroutine at call depth `depth`. */
  chargeCall(code: Uint8Array | undefined, depth: number): asserts code is Uint8Array {
    if (!code) throw new Error('a charstring or subroutine is missing');
    if (depth > MAX_SUBROUTINE_DEPTH) throw new Error(`subroutine depth exceeds ${MAX_SUBROUTINE_DEPTH}`);
    this.remainingCount -= code.length;
    if (this.remainingCount < 0) throw new Error(`charstrings exceed ${StepBudget.STEPS_PER_BYTE} steps per font byte`);
  }
}
