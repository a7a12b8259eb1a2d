// The Latin character set and its encodings (ISO 32000-2, annex D).

const ASCII_NAMES =
  'space exclam quotedbl numbersign dollar percent ampersand quotesingle parenleft parenright asterisk plus comma ' +
  'hyphen period slash zero one two three four five six seven eight nine colon semicolon less equal greater question ' +
  'at A B C D E F G H I J K L M N O P Q R S T U V W X Y Z bracketleft backslash bracketright asciicircum underscore ' +
  'grave a b c d e f g h i j k l m n o p q r s t u v w x y z braceleft bar braceright asciitilde';
const LATIN1_NAMES =
  'space exclamdown cent sterling currency yen brokenbar section dieresis copyright ordfeminine guillemotleft ' +
  'logicalnot hyphen registered macron degree plusminus twosuperior threesuperior acute mu paragraph periodcentered ' +
  'cedilla onesuperior ordmasculine guillemotright onequarter onehalf threequarters questiondown Agrave Aacute ' +
  'Acircumflex Atilde Adieresis Aring AE Ccedilla Egrave Eacute Ecircumflex Edieresis Igrave Iacute Icircumflex ' +
  'Idieresis Eth Ntilde Ograve Oacute Ocircumflex Otilde Odieresis multiply Oslash Ugrave Uacute Ucircumflex ' +
  'Udieresis Yacute Thorn germandbls agrave aacute acircumflex atilde adieresis aring ae ccedilla egrave eacute ' +
  'ecircumflex edieresis igrave iacute icircumflex idieresis eth ntilde ograve oacute ocircumflex otilde odieresis ' +
  'divide oslash ugrave uacute ucircumflex udieresis yacute thorn ydieresis';
const OTHER_CHARACTERS = '€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ⁄ﬁﬂı˘˙˚˝˛ˇŁł−≠∞≤≥∂∑∏π∫\u2126√≈∆◊\uf8ff';
const OTHER_NAMES =
  'Euro quotesinglbase florin quotedblbase ellipsis dagger daggerdbl circumflex perthousand Scaron guilsinglleft OE ' +
  'Zcaron quoteleft quoteright quotedblleft quotedblright bullet endash emdash tilde trademark scaron guilsinglright ' +
  'oe zcaron Ydieresis fraction fi fl dotlessi breve dotaccent ring hungarumlaut ogonek caron Lslash lslash minus ' +
  'notequal infinity lessequal greaterequal partialdiff summation product pi integral Omega radical approxequal ' +
  'Delta lozenge apple';

function createCharacterRange(first: number, last: number): string {
  return String.fromCharCode(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
}

const FIRST_CODE = 0x20;
const ASCII_CHARACTERS = createCharacterRange(FIRST_CODE, 0x7e);
const LATIN1_CHARACTERS = createCharacterRange(0xa0, 0xff);
const CHARACTERS = ASCII_CHARACTERS + LATIN1_CHARACTERS + OTHER_CHARACTERS;
const NAMES = `${ASCII_NAMES} ${LATIN1_NAMES} ${OTHER_NAMES}`.split(' ');

/** Glyph names by code. */
export type Encoding = readonly (string | undefined)[];

/** `characters` starts at FIRST_CODE and has a NUL at each unassigned code. */
function createEncoding(characters: string): Encoding {
  return [...('\0'.repeat(FIRST_CODE) + characters)].map((character) => NAMES[CHARACTERS.indexOf(character)]);
}

export const STANDARD_ENCODING = createEncoding(
  ASCII_CHARACTERS.replace("'", '’').replace('`', '‘') +
    '\0'.repeat(34) +
    "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ\0–†‡·\0¶•‚„”»…‰\0¿\0`´ˆ˜¯˘˙¨\0˚¸\0˝˛ˇ—" +
    '\0'.repeat(16) +
    'Æ\0ª\0\0\0\0ŁØŒº\0\0\0\0\0æ\0\0\0ı\0\0łøœß',
);

export const WIN_ANSI_ENCODING = createEncoding(
  `${ASCII_CHARACTERS}•€•‚ƒ„…†‡ˆ‰Š‹Œ•Ž••‘’“”•–—˜™š›œ•žŸ${LATIN1_CHARACTERS}`,
);

export const MAC_ROMAN_ENCODING = createEncoding(
  `${ASCII_CHARACTERS}\0ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªº\u2126æø` +
    '¿¡¬√ƒ≈∆«»… ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄¤‹›ﬁﬂ‡·‚„‰ÂÊÁËÈÍÎÏÌÓÔ\uf8ffÒÚÛÙıˆ˜¯˘˙˚¸˝˛ˇ',
);

/** Returns undefined for a name that is neither in the Latin set nor of the form `uniXXXX`. */
export function getCodePoint(glyphName: string): number | undefined {
  if (/^uni[0-9A-F]{4}$/.test(glyphName)) return parseInt(glyphName.slice(3), 16);
  return CHARACTERS[NAMES.indexOf(glyphName)]?.charCodeAt(0);
}

/** Viewers disagree about the base encoding of a font with inconsistent flags, so a code may stand for any of these. */
export function listCandidateNames(code: number, declaredName: string | undefined): string[] {
  const names = [declaredName, STANDARD_ENCODING[code], WIN_ANSI_ENCODING[code], MAC_ROMAN_ENCODING[code]];
  return [...new Set(names)].filter((name) => name !== undefined);
}
