import { Operator, encodeInteger, encodeOperator } from '@/engine/compress/fonts/cff/charstringSyntax';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

/** `source` holds integers and the names of `Operator`, separated by spaces. */
export function assembleCharstring(source: string) {
  const encodeWord = (word: string) =>
    /^-?\d/.test(word) ? encodeInteger(Number(word)) : encodeOperator(Operator[word as keyof typeof Operator]);
  return Uint8Array.from(source.split(' ').flatMap(encodeWord));
}

function encryptText(plaintext: string, initialKey: number) {
  let key = initialKey;
  const ciphertext = encodeLatin1(`\0\0\0\0${plaintext}`).map((byte) => {
    const cipherByte = byte ^ (key >> 8);
    key = ((cipherByte + key) * 52845 + 22719) % 0x10000;
    return cipherByte;
  });
  return decodeLatin1(ciphertext);
}

function formatCharstring(source: string) {
  const data = encryptText(decodeLatin1(assembleCharstring(source)), 4330);
  return `${data.length} RD ${data}`;
}

/** Subroutines 0 to 3 are fixed by the format. Number 4 holds replacement hints. */
const TYPE1_SUBROUTINES = [
  '3 0 CallOtherSubr Pop Pop SetCurrentPoint Return',
  '0 1 CallOtherSubr Return',
  '0 2 CallOtherSubr Return',
  'Return',
  '100 300 HStem 20 200 VStem Return',
];

const FLEX_POINTS = ['200 0', '-150 0', '50 90', '100 0', '100 0', '50 -90', '50 0'];

export const TYPE1_GLYPHS = {
  '.notdef': '0 500 Hsbw EndChar',
  A: '30 600 Hsbw 0 50 HStem 10 VMoveTo 500 HLineTo 200 VLineTo -250 400 RLineTo ClosePath EndChar',
  B: '40 600 Hsbw 250 HMoveTo 130 110 110 130 HVCurveTo 130 -110 110 -130 VHCurveTo -90 -20 -99 -70 -9 -200 RRCurveTo ClosePath EndChar',
  C: `50 600 Hsbw 0 VMoveTo 20 HLineTo 1 CallSubr ${FLEX_POINTS.map((point) => `${point} RMoveTo 2 CallSubr`).join(' ')} 50 470 0 0 CallSubr 500 VLineTo ClosePath EndChar`,
  D: '20 600 Hsbw 0 200 HStem 0 VMoveTo 400 HLineTo 4 1 3 CallOtherSubr Pop CallSubr 400 VLineTo -300 HLineTo ClosePath EndChar',
  E: '20 1001 2 Div Hsbw 0 VMoveTo 801 2 Div HLineTo 600 VLineTo ClosePath EndChar',
  acute: '90 300 Hsbw 650 VMoveTo 100 HLineTo 80 150 RLineTo ClosePath EndChar',
  Aacute: '30 600 Hsbw 90 200 20 65 194 Seac',
};

/** A Type 1 program whose built-in encoding has the glyphs A to E at their ASCII codes. */
export function createType1Program(glyphs: Record<string, string> = TYPE1_GLYPHS, subroutines = TYPE1_SUBROUTINES) {
  const clearText = `%!PS-AdobeFont-1.0: Sample 001.000
10 dict begin
/FontName /Sample def /FontType 1 def /PaintType 0 def
/FontMatrix [0.001 0 0 0.001 0 0] readonly def /FontBBox {0 0 600 900} readonly def
/Encoding 256 array 0 1 255 {1 index exch /.notdef put} for
${[...'ABCDE'].map((name) => `dup ${name.charCodeAt(0)} /${name} put`).join('\n')}
readonly def currentdict end
currentfile eexec
`;
  const privateText = `dup /Private 8 dict dup begin
/RD {string currentfile exch readstring pop} executeonly def
/ND {noaccess def} executeonly def /NP {noaccess put} executeonly def
/BlueValues [-10 0 600 610] def /StdVW [80] def /password 5839 def
/Subrs ${subroutines.length} array
${subroutines.map((source, index) => `dup ${index} ${formatCharstring(source)} NP`).join('\n')}
ND 2 index /CharStrings ${Object.keys(glyphs).length} dict dup begin
${Object.entries(glyphs)
  .map(([name, source]) => `/${name} ${formatCharstring(source)} ND`)
  .join('\n')}
end end readonly put noaccess put dup /FontName get exch definefont pop mark currentfile closefile
`;
  return encodeLatin1(`${clearText}${encryptText(privateText, 55665)}\n${'0'.repeat(512)}\ncleartomark\n`);
}
