import type { OfficePackage } from './OfficePackage';
import { isSymbolFont } from './symbolFonts';

const WORD_FONT_TABLE_PATH = 'word/fontTable.xml';
const WORD_FONT_START = '<w:font ';
const WORD_FONT_NAME = /w:name="([^"]+)"/;
const SLIDE_EMBEDDED_FONT_NAME = /<p:embeddedFont>\s*<p:font [^>]*?typeface="([^"]+)"/g;
/** The bundled fonts, and those with the same character widths. */
const EQUIVALENT_FONT_NAME =
  /^(arial|arimo|times new roman|tinos|courier new|cousine|calibri|carlito|cambria|caladea|noto sans (symbols ?2?|sc|jp|kr))$/i;
const THREE_DIMENSIONAL_CHART = /<c:\w+3DChart>/;
const CHART_PART_PATH = /\/charts\//;

function listEmbeddedFontNames(officePackage: OfficePackage): string[] {
  const wordFonts = officePackage.getPart(WORD_FONT_TABLE_PATH)?.split(WORD_FONT_START);
  if (!wordFonts) return officePackage.findMatches(SLIDE_EMBEDDED_FONT_NAME);
  return wordFonts.filter((xml) => xml.includes('<w:embed')).flatMap((xml) => WORD_FONT_NAME.exec(xml)?.[1] ?? []);
}

/** True if every route visibly changes the document: it replaces an embedded font, or draws a 3D chart flat. */
export function hasLayoutLoss(officePackage: OfficePackage): boolean {
  return (
    listEmbeddedFontNames(officePackage).some((name) => !EQUIVALENT_FONT_NAME.test(name) && !isSymbolFont(name)) ||
    officePackage.hasMatch(THREE_DIMENSIONAL_CHART, CHART_PART_PATH)
  );
}
