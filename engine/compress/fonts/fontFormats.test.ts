import fc from 'fast-check';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { installedAssets } from '@/testing/memoryHost';
import { TYPE1_GLYPHS, assembleCharstring, createType1Program } from '@/testing/type1Fixtures';
import { Operator, StepBudget } from './cff/charstringSyntax';
import { encodeDictionaryNumber, readDictionary } from './cff/dictionary';
import { STANDARD_STRINGS } from './cff/standardStrings';
import { SubroutineInliner } from './cff/SubroutineInliner';
import type { GlyphUse } from './GlyphUse';
import { rewritePrograms, type ProgramFormat } from './rewritePrograms';
import { subsetToUnicode } from './toUnicode';
import { readCharacterMaps, writeCharacterMaps } from './truetype/cmap';

const SEEDED = { seed: 5176, numRuns: 300 };
const USE: GlyphUse = {
  hasSimpleFont: true,
  characters: [...'ABCDE'].map((name) => ({ code: name.charCodeAt(0), name })),
  hasCompositeFont: false,
  selectors: [],
  needsUnicodeMap: false,
  needsAllGlyphs: false,
};

const rewriteProgram = (format: ProgramFormat, bytes: Uint8Array) => rewritePrograms(format, [{ bytes, use: USE }]);

it('has the 391 standard strings of CFF at their IDs', () => {
  const ids = ['space', 'germandbls', 'zcaron', 'ff', 'Semibold'].map((string) => STANDARD_STRINGS.indexOf(string));
  expect(ids).toEqual([1, 149, 228, 266, 390]);
});

it('reads back any number written to a CFF dictionary', () => {
  const numbers = fc.oneof(
    fc.integer(),
    fc.integer({ min: -1200, max: 1200 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const property = fc.property(
    numbers,
    (value) => readDictionary(Uint8Array.of(...encodeDictionaryNumber(value), 5)).get(5)?.[0] === value,
  );
  fc.assert(property, SEEDED);
});

it.each([0xff, 0xfffe, 0x10ffff])('reads back any cmap with codes up to %i', (maxCode) => {
  const mappings = fc.array(fc.tuple(fc.nat(maxCode), fc.integer({ min: 1, max: 0xffff })));
  const property = fc.property(fc.constantFrom(1, 3), mappings, (platformId, entries) => {
    const maps = [{ platformId, encodingId: 0, glyphIds: new Map(entries) }];
    expect(readCharacterMaps(writeCharacterMaps(maps))).toEqual(maps);
  });
  fc.assert(property, SEEDED);
});

describe('SubroutineInliner', () => {
  const flattenCode = (code: Uint8Array, subroutines: string[]) =>
    new SubroutineInliner([], subroutines.map(assembleCharstring), new StepBudget(1000)).flattenCharstring(code)
      .charstring;

  it('replaces nested calls with the called code', () => {
    const charstring = flattenCode(assembleCharstring('5 -107 CallSubr EndChar'), [
      'HMoveTo -106 CallSubr Return',
      '9 HLineTo Return',
    ]);
    expect(charstring).toEqual(assembleCharstring('5 HMoveTo 9 HLineTo EndChar'));
  });

  it('does not take a hint mask for a call', () => {
    const code = Uint8Array.of(...assembleCharstring('1 2 HStemHm 3 4 HintMask'), Operator.CallSubr, Operator.EndChar);
    expect(flattenCode(code, [])).toEqual(code);
  });

  it('rejects a subroutine that calls itself', () => {
    expect(() => flattenCode(assembleCharstring('-107 CallSubr'), ['-107 CallSubr'])).toThrow('depth');
  });
});

describe('rewritePrograms', () => {
  it('gives up on subroutines that take exponential time', () => {
    const subroutines = [
      ...Array.from({ length: 9 }, (_, index) => `${`${index + 1} CallSubr `.repeat(40)}Return`),
      'Return',
    ];
    const program = createType1Program({ ...TYPE1_GLYPHS, A: '0 500 Hsbw 0 CallSubr EndChar' }, subroutines);
    expect(rewriteProgram('type1', program)).toEqual([]);
  });

  it.each<[ProgramFormat, () => Promise<Uint8Array>]>([
    ['type1', async () => createType1Program()],
    ['cff', async () => rewriteProgram('type1', createType1Program())[0].bytes],
    ['trueType', async () => rewriteProgram('trueType', await installedAssets.loadAsset('Arimo-Regular.ttf'))[0].bytes],
  ])('rejects a corrupted %s program or writes one that it can read again', async (format, createProgram) => {
    const program = await createProgram();
    const mutations = fc.array(fc.tuple(fc.nat(program.length - 1), fc.nat(255)), { maxLength: 4 });
    const property = fc.property(mutations, fc.nat(4 * program.length), (changes, length) => {
      const bytes = program.slice(0, length);
      for (const [offset, value] of changes) bytes[offset] = value;
      for (const output of rewriteProgram(format, bytes)) {
        expect(rewriteProgram(format === 'type1' ? 'cff' : format, output.bytes)).toHaveLength(1);
      }
    });
    fc.assert(property, SEEDED);
  });
});

it('keeps only the /ToUnicode entries that cover a shown code', () => {
  const cmap =
    '2 beginbfchar <01> <0041> <02> <0042> endbfchar 2 beginbfrange <10> <11> [<61> <62>] <20> <2F> <70> endbfrange end';
  expect(decodeLatin1(subsetToUnicode(encodeLatin1(cmap), [2, 0x11]))).toBe(
    '1 beginbfchar\n<02><0042>\nendbfchar\n1 beginbfrange\n<10><11>[<61><62>]\nendbfrange\nend',
  );
});
