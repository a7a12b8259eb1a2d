import type { TextFontFamily } from '@/domain/fonts';

/** The first match wins: "Century Gothic" is sans serif although "Century" is not. */
const FAMILY_PATTERNS: [TextFontFamily, RegExp][] = [
  ['Cousine', /courier|cousine|consol|menlo|monaco|typewriter|\bmono(space)?\b|\bcode\b/i],
  ['Carlito', /calibri|carlito|candara|corbel|gill sans|myriad|tw cen|narrow|condensed|aptos display/i],
  ['Caladea', /cambria|caladea|georgia|constantia/i],
  ['Arimo', /sans|gothic|arial|arimo|helvetica|aptos|verdana|tahoma|segoe|trebuchet|roboto|system-ui/i],
  ['Tinos', /serif|times|tinos|roman|garamond|palatino|antiqua|bookman|century|baskerville|bodoni|minion|perpetua/i],
  ['Tinos', /mincho|ming|song|simsun|kai|batang|明朝|宋|楷|明體|바탕/i],
];

/** Returns the bundled family closest to a font name or a generic CSS family, or undefined for an unknown name. */
export function findSubstituteFamily(fontName: string): TextFontFamily | undefined {
  return FAMILY_PATTERNS.find(([, pattern]) => pattern.test(fontName))?.[0];
}
