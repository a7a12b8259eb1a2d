import { PDFName } from 'pdf-lib';
import { createDamageError } from '@/engine/pdf/errors';
import { Token } from '@/engine/pdf/syntax/Lexer';
import type { OperatorReader } from './OperatorReader';

/** Throws unless the operand is a name. */
export function getNameOperand(reader: OperatorReader, index: number): PDFName {
  if (index >= reader.operandCount || reader.operandTokens[index] !== Token.Name) {
    throw createDamageError(`expected a name before offset ${reader.operatorStart}`);
  }
  const text = reader.getOperandText(index).slice(1);
  return PDFName.of(text.includes('#') ? text.replace(/#[0-9a-f]{2}/gi, (escape) => escape.toUpperCase()) : text);
}
