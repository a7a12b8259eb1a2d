import fc from 'fast-check';
import { OperatorReader } from '@/engine/pdf/content/OperatorReader';
import { Token } from '@/engine/pdf/syntax/Lexer';
import { decodeHexString, decodeLiteralString } from '@/engine/pdf/syntax/strings';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { minifyContent } from './minifyContent';

const minifyText = (content: string) => decodeLatin1(minifyContent(encodeLatin1(content)));

function readOperand(reader: OperatorReader, index: number) {
  const [token, text] = [reader.operandTokens[index], reader.getOperandText(index)];
  if (token === Token.LiteralString) return [...decodeLiteralString(text.slice(1, -1))];
  if (token === Token.HexString) return [...decodeHexString(text.slice(1, -1))];
  return token === Token.Number ? Number(text) + 0 : text;
}

function readOperations(content: string) {
  const reader = new OperatorReader(encodeLatin1(content));
  const operations = [];
  for (let operator = reader.readOperator(); operator !== null; operator = reader.readOperator()) {
    operations.push([
      operator,
      ...Array.from({ length: reader.operandCount }, (_, index) => readOperand(reader, index)),
    ]);
  }
  return operations;
}

it('writes numbers without redundant signs and zeros', () => {
  expect(minifyText('+1.500 -0.250 -0.0 100 100.0 007 cm')).toBe('1.5 -.25 0 100 100 7 cm\n');
});

it('drops comments and optional whitespace', () => {
  expect(minifyText('% note\r\n[ <4142>  -3 (c) ]  TJ')).toBe('[(AB)-3(c)]TJ\n');
});

it.each([
  ['unfiltered data that contains EI', '/W 8/H 1/BPC 8/CS/G ID 0.0 EI Q\nEI'],
  ['filtered data that contains EI', '/W 8/H 1/F/Fl ID x EI \x01\xfe  0.0\nEI'],
  ['no whitespace before its EI', '/W 8/H 1/F/CCF ID \x04\0@EI'],
  ['ASCII85 data with EI on a line', '/W 8/H 1/F/A85 ID ab\nEI\nQ  q~>\nEI'],
])('copies an inline image with %s', (_, image) => {
  expect(minifyText(`BI ${image}  Q`)).toBe(`BI\n${image}\nQ\n`);
});

it.each(['(unterminated', '1 2', '1 bogus', 'BI /W 1 /H 1 ID x'])('rejects the malformed content %j', (content) => {
  expect(() => minifyText(content)).toThrow('damaged');
});

it('preserves every operator and operand value', () => {
  const stringPart = fc.constantFrom(
    'a',
    '7',
    ' ',
    '\xff',
    '\0',
    '\n',
    '(x)',
    '\\(',
    '\\)',
    '\\\\',
    '\\r',
    '\\15',
    '\\501',
    '\\\r\n',
    '\\q',
  );
  const operand = fc.oneof(
    fc.stringMatching(/^[-+]?(\d{1,6}\.?\d{0,6}|\.\d{1,6})$/),
    fc.stringMatching(/^(\/[A-Z0-9#.]{0,4}|<[0-9a-fA-F ]{0,9}>|\[|\]|<<|>>|true)$/),
    fc.array(stringPart).map((parts) => `(${parts.join('')})`),
  );
  const operation = fc.tuple(fc.array(operand), fc.constantFrom('Tj', "'", 'cm', 'f*', 'BDC', 'd0'));
  const property = fc.property(fc.array(operation), (operations) => {
    const content = operations.flat(2).join(' ');
    expect(readOperations(minifyText(content))).toEqual(readOperations(content));
  });
  fc.assert(property, { seed: 32000, numRuns: 300 });
});
