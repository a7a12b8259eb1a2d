import { LineBreaker } from 'linebreak';
import type { Inline } from './model';
import type { TextShaper } from './TextShaper';

/** The part of one inline that belongs to one word or line. */
export interface Fragment {
  inline: Inline;
  text: string;
  width: number;
}

/** The content between two line-break opportunities. */
export interface Word {
  fragments: Fragment[];
  width: number;
  /** The spaces after the word, which are dropped at the end of a line. */
  spaces: Fragment[];
  terminator: '' | '\t' | '\n';
  terminatorInline?: Inline;
}

const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';
const CHARACTER_WITH_MARKS = /.\p{M}*/gu;

function getInlineText(inline: Inline): string {
  if (inline.kind === 'text') return inline.text;
  return inline.kind === 'image' ? OBJECT_REPLACEMENT_CHARACTER : '';
}

export function joinInlineTexts(inlines: Inline[]): string {
  return inlines.map(getInlineText).join('');
}

export function sumWidths(parts: { width: number }[]): number {
  return parts.reduce((total, { width }) => total + width, 0);
}

/** Returns a function that measures the inlines from the end of its previous call up to a text offset. */
function createFragmentReader(inlines: Inline[], shaper: TextShaper): (end: number) => Fragment[] {
  let inlineIndex = 0;
  let inlineStart = 0;
  let offset = 0;
  return (end) => {
    const fragments: Fragment[] = [];
    while (offset < end) {
      const inline = inlines[inlineIndex];
      const inlineText = getInlineText(inline);
      const text = inlineText.slice(offset - inlineStart, end - inlineStart);
      if (inline.kind === 'text') fragments.push({ inline, text, width: shaper.measureText(text, inline.style) });
      else fragments.push({ inline, text, width: inline.kind === 'image' ? inline.width : 0 });
      offset += text.length;
      if (offset < inlineStart + inlineText.length) break;
      inlineStart = offset;
      inlineIndex++;
    }
    return fragments;
  };
}

/** Returns the offsets at which words end: Unicode's line-break opportunities, and the offset after each tab. */
function listWordEnds(text: string): number[] {
  const ends: number[] = [];
  let start = 0;
  for (const part of text.includes('\t') ? text.split(/(?<=\t)/) : [text]) {
    const breaker = new LineBreaker(part);
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) ends.push(start + next.position);
    start += part.length;
  }
  return ends;
}

export function splitIntoWords(inlines: Inline[], shaper: TextShaper): Word[] {
  const text = joinInlineTexts(inlines);
  const readFragments = createFragmentReader(inlines, shaper);
  return listWordEnds(text).map((end) => {
    const lastCharacter = text[end - 1];
    const terminator = lastCharacter === '\t' || lastCharacter === '\n' ? lastCharacter : '';
    let contentEnd = end - terminator.length;
    while (text[contentEnd - 1] === ' ') contentEnd--;
    const fragments = readFragments(contentEnd);
    const spaces = readFragments(end - terminator.length);
    const terminators = readFragments(end);
    // An anchor takes up no space, and must survive where the spaces around it are dropped.
    for (const fragment of terminator ? spaces.concat(terminators) : spaces) {
      if (fragment.inline.kind === 'anchor') fragments.push(fragment);
    }
    return { fragments, width: sumWidths(fragments), spaces, terminator, terminatorInline: terminators.at(-1)?.inline };
  });
}

/** Allows a break after each character of a word that is wider than the line. */
export function splitIntoCharacters(word: Word, shaper: TextShaper): Word[] {
  const fragments = word.fragments.flatMap((fragment) => {
    const { inline } = fragment;
    if (inline.kind !== 'text') return fragment;
    const characters = fragment.text.match(CHARACTER_WITH_MARKS) ?? [];
    return characters.map((text): Fragment => ({ inline, text, width: shaper.measureText(text, inline.style) }));
  });
  return fragments.map((fragment, index) => ({
    ...(index === fragments.length - 1 ? word : { spaces: [], terminator: '' }),
    fragments: [fragment],
    width: fragment.width,
  }));
}
