import { createView } from '@/engine/fonts/binary';
import {
  ESCAPE,
  FIXED_POINT_ONE,
  LONG_NUMBER_LENGTH,
  LONG_NUMBER_PREFIX,
  Operator,
  getIntegerLength,
  isIntegerPrefix,
  readInteger,
  type StepBudget,
} from './charstringSyntax';

export interface FlatCharstring {
  charstring: Uint8Array;
  /** The standard encoding's codes of the base and accent of an accented glyph. */
  componentCodes: number[];
}

const MASK_OPERATORS = [Operator.HintMask, Operator.CounterMask];
/** Operands before a mask are vertical stems. */
const STEM_OPERATORS = [Operator.HStem, Operator.VStem, Operator.HStemHm, Operator.VStemHm, ...MASK_OPERATORS];
const ACCENTED_OPERAND_COUNT = 4;

function getSubroutineBias(subroutineCount: number): number {
  if (subroutineCount < 1240) return 107;
  return subroutineCount < 33900 ? 1131 : 32768;
}

/** Replaces the calls in one Type 2 charstring with the called code. Deflate finds the repetition again. */
export class SubroutineInliner {
  private readonly output: number[] = [];
  private readonly operands: number[] = [];
  private readonly operandOffsets: number[] = [];
  private stemCount = 0;
  private componentCodes: number[] = [];
  private hasEnded = false;

  constructor(
    private readonly globalSubroutines: Uint8Array[],
    private readonly localSubroutines: Uint8Array[],
    private readonly budget: StepBudget,
  ) {}

  flattenCharstring(code: Uint8Array): FlatCharstring {
    this.copyCode(code, 0);
    return { charstring: Uint8Array.from(this.output), componentCodes: this.componentCodes };
  }

  private copyCode(code: Uint8Array | undefined, depth: number): void {
    this.budget.chargeCall(code, depth);
    for (let offset = 0; offset < code.length && !this.hasEnded;) {
      const byte = code[offset];
      if (byte === Operator.Return) return;
      if (byte === Operator.CallSubr || byte === Operator.CallGlobalSubr) {
        this.copySubroutine(byte === Operator.CallSubr ? this.localSubroutines : this.globalSubroutines, depth + 1);
        offset++;
        continue;
      }
      const isNumber = byte === LONG_NUMBER_PREFIX || isIntegerPrefix(byte);
      const end = offset + (isNumber ? this.readOperand(code, offset) : this.readOperator(code, offset));
      if (end > code.length) throw new RangeError(`the charstring is truncated at offset ${offset}`);
      while (offset < end) this.output.push(code[offset++]);
    }
  }

  private copySubroutine(subroutines: Uint8Array[], depth: number): void {
    const index = (this.operands.pop() ?? NaN) + getSubroutineBias(subroutines.length);
    this.output.length = this.operandOffsets.pop() ?? 0;
    this.copyCode(subroutines[index], depth);
  }

  /** Returns the operand's length. */
  private readOperand(code: Uint8Array, offset: number): number {
    const isFixed = code[offset] === LONG_NUMBER_PREFIX;
    this.operands.push(isFixed ? createView(code).getInt32(offset + 1) / FIXED_POINT_ONE : readInteger(code, offset));
    this.operandOffsets.push(this.output.length);
    return isFixed ? LONG_NUMBER_LENGTH : getIntegerLength(code[offset]);
  }

  /** Returns the operator's length, which for a mask depends on the stems declared so far. */
  private readOperator(code: Uint8Array, offset: number): number {
    const { operands } = this;
    const operator = code[offset] === ESCAPE ? createView(code).getUint16(offset) : code[offset];
    if (operator > Operator.DotSection && operator < Operator.HFlex) {
      throw new Error(`arithmetic charstring operator ${operator} is not supported`);
    }
    if (STEM_OPERATORS.includes(operator)) this.stemCount += operands.length >> 1;
    this.hasEnded = operator === Operator.EndChar;
    if (this.hasEnded && operands.length >= ACCENTED_OPERAND_COUNT) this.componentCodes = operands.slice(-2);
    operands.length = this.operandOffsets.length = 0;
    if (MASK_OPERATORS.includes(operator)) return 1 + Math.ceil(this.stemCount / 8);
    return code[offset] === ESCAPE ? 2 : 1;
  }
}
