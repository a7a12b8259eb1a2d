import { uniteRects, type Rect } from '@/domain/geometry';
import { foldText } from '@/domain/textSearch';
import type { TextMatch } from '@/domain/view/text';
import type { TextLine } from '@/engine/pdfium/textLines';

interface SearchableText {
  /** Folded, with a LINE_BREAK or a HYPHENATED_BREAK between lines. */
  text: string;
  /** For each code unit of `text`. Null for white space. */
  locations: ({ lineIndex: number; rect: Rect } | null)[];
}

const LINE_BREAK = '\n';
/** Replaces a hyphen at the end of a line, which may or may not be part of the word. */
const HYPHENATED_BREAK = '\u00ad';
/** From here on are the scripts whose lines break inside words. */
const FIRST_CJK_CHARACTER = '\u2e80';

function foldCharacter(character: string): string {
  if (character <= '~') return character.toLowerCase();
  return foldText(character)
    .replace(/[‘’]/, "'")
    .replace(/[“”„]/, '"')
    .replace(/[\u00ad\u2010-\u2014\u2212]/, '-')
    .replace('ı', 'i');
}

/** Keeps only the folded letters and digits. If a text matches a query, its key contains the query's key. */
export function createFilterKey(text: string): string {
  return text.replace(/[A-Z]|\P{ASCII}/gu, foldCharacter).replace(/[^\p{L}\p{N}]+/gu, '');
}

export function createSearchableText(lines: TextLine[]): SearchableText {
  const codeUnits: string[] = [];
  const locations: SearchableText['locations'] = [];
  const appendText = (text: string, location: SearchableText['locations'][number]): void => {
    for (let index = 0; index < text.length; index++) {
      codeUnits.push(text[index]);
      locations.push(location);
    }
  };
  lines.forEach(({ words }, lineIndex) => {
    words.forEach(({ text, characterRects, hasSpaceBefore }, wordIndex) => {
      if (wordIndex > 0 && hasSpaceBefore) appendText(' ', null);
      let offset = 0;
      for (const character of text) {
        appendText(foldCharacter(character), { lineIndex, rect: characterRects[offset] });
        offset += character.length;
      }
    });
    if (codeUnits.at(-1) === '-') codeUnits[codeUnits.length - 1] = HYPHENATED_BREAK;
    else appendText(LINE_BREAK, null);
  });
  return { text: codeUnits.join(''), locations };
}

function getCharacterPattern(character: string): string {
  if (character === ' ') return `[ ${LINE_BREAK}]`;
  if (character === '-') return `[-${HYPHENATED_BREAK}]`;
  const optionalBreak = character >= FIRST_CJK_CHARACTER ? LINE_BREAK : HYPHENATED_BREAK;
  return `\\u{${character.codePointAt(0)?.toString(16)}}${optionalBreak}?`;
}

/** Returns a pattern that finds `query`, as literal text, in a SearchableText. A blank query matches nothing. */
export function createQueryPattern(query: string): RegExp {
  const foldedQuery = [...query].map(foldCharacter).join('').trim().replace(/\s+/g, ' ');
  return new RegExp([...foldedQuery].map(getCharacterPattern).join('') || '[]', 'gu');
}

export function locateMatches({ text, locations }: SearchableText, pattern: RegExp): TextMatch[] {
  return [...text.matchAll(pattern)].map((match) => {
    const rectsByLine = new Map<number, Rect>();
    for (const location of locations.slice(match.index, match.index + match[0].length)) {
      if (!location) continue;
      const { lineIndex, rect } = location;
      rectsByLine.set(lineIndex, uniteRects(rectsByLine.get(lineIndex) ?? rect, rect));
    }
    return [...rectsByLine.values()];
  });
}
