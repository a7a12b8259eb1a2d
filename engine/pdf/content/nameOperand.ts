import type { PDFName } from 'pdf-lib';
import { createDamageError } from '@/engine/pdf/errors';
import { internName } from '@/engine/pdf/syntax/interning';
import { Token } from '@/engine/pdf/syntax/Lexer';
import type { OperatorReader } from './OperatorReader';

/** Throws unless the operand is a name. */
export function getNameOperand(reader: OperatorReader, index: number): PDFName {
  if (index >= reader.operandCount || reader.operandTokens[index] !== Token.Name) {
    throw createDamageError(`expected a name before offset ${reader.operatorStart}`);
  }
  return internName(reader.bytes, reader.operandStarts[index] + 1, reader.operandEnds[index]);
}
