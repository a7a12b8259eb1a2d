import fc from 'fast-check';
import { PDFContext, PDFName, PDFNumber, PDFRef, type PDFObject, type PDFString } from 'pdf-lib';
import { formatObject } from '@/engine/pdf/writer/formatObject';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import { Lexer } from './Lexer';
import { ObjectParser } from './ObjectParser';
import { createByteString, getStringBytes } from './strings';

const context = PDFContext.create();

function parseText(text: string) {
  return new ObjectParser(new Lexer(encodeLatin1(text)), context).parseObject();
}

const names = fc.stringMatching(/^[a-zA-Z0-9 /()é]{0,6}$/);
const { object: objects } = fc.letrec<{ object: PDFObject }>((tie) => ({
  object: fc.oneof(
    { maxDepth: 3 },
    fc.integer().map((value) => PDFNumber.of(value / 1000)),
    fc.nat(50).map(PDFNumber.of),
    fc.boolean().map((value) => context.obj(value)),
    fc.integer({ min: 1, max: 999 }).map((objectNumber) => PDFRef.of(objectNumber)),
    names.map(PDFName.of),
    fc.uint8Array().map(createByteString),
    fc.array(tie('object')).map((elements) => context.obj(elements)),
    fc.dictionary(names, tie('object')).map((entries) => context.obj(entries)),
  ),
}));

describe('ObjectParser', () => {
  it('parses any formatted object back to an equal one', () => {
    const property = fc.property(objects, (object) => {
      expect(parseText(formatObject(object)).toString()).toBe(object.toString());
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('keeps every byte of a string', () => {
    const property = fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(getStringBytes(parseText(createByteString(bytes).toString()) as PDFString)).toEqual(bytes);
    });
    fc.assert(property, { seed: 1 });
  });

  it('decodes lower-case escapes in a name', () => {
    expect(parseText('/A#2fB')).toBe(PDFName.of('A/B'));
  });

  it('distinguishes names that have the same hash', () => {
    expect(formatObject(parseText('[/Aa /BB /Aa]'))).toBe('[/Aa/BB/Aa]');
  });

  it('does not take a keyword that starts with R for a reference', () => {
    expect(formatObject(parseText('[1 0 RG]'))).toBe('[1 0 null]');
  });

  it('skips comments between tokens', () => {
    expect(formatObject(parseText('[1 % two\n 3]'))).toBe('[1 3]');
  });
});
