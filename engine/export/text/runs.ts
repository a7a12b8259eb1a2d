import type { Segment } from './segments';

export interface Run {
  text: string;
  isBold: boolean;
  isItalic: boolean;
}

const LIGATURE = /[\ufb00-\ufb06]/g;
/** Invisible, or not allowed in XML. */
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}\u200b\ufffe\uffff]/gu;
const UNSPACED_END = /[\u3000-\u9fff\uff01-\uff60]$/;
const HYPHENATED_END = /\p{L}[-\u00ad\u2010]$/u;
const COMPOUND = /\p{L}+-\p{L}+/gu;

/** Returns, in lower case, the words that the document hyphenates in the middle of a line. */
export function listCompounds(segments: Segment[]): Set<string> {
  return new Set(segments.flatMap(({ text }) => (text.includes('-') && text.toLowerCase().match(COMPOUND)) || []));
}

/** A hyphen at the end of a line is dropped, unless the document spells the word with it elsewhere. */
function isWordBroken(previous: Segment, line: Segment, compounds: Set<string>): boolean {
  const ending = /^\p{Ll}+/u.exec(line.text)?.[0];
  const beginning = /(\p{L}+).$/u.exec(previous.words[previous.words.length - 1].text)?.[1];
  return ending !== undefined && !compounds.has(`${beginning}-${ending}`.toLowerCase());
}

/** Joins lines into runs of one style. A space between two runs ends the first. */
export function joinLines(lines: Segment[], compounds: Set<string>): Run[] {
  const runs: Run[] = [];
  lines.forEach((line, lineIndex) => {
    line.words.forEach(({ text, hasSpaceBefore, style: { isBold, isItalic } }, wordIndex) => {
      const [run, previousLine] = [runs.at(-1), lines[lineIndex - 1]];
      if (run && wordIndex === 0 && HYPHENATED_END.test(previousLine.text)) {
        if (isWordBroken(previousLine, line, compounds)) run.text = run.text.slice(0, -1);
      } else if (run && (wordIndex === 0 ? !UNSPACED_END.test(previousLine.text) : hasSpaceBefore)) {
        run.text += ' ';
      }
      if (run?.isBold === isBold && run.isItalic === isItalic) run.text += text;
      else runs.push({ text, isBold, isItalic });
    });
  });
  return runs.map((run) => ({
    ...run,
    text: run.text.replace(LIGATURE, (ligature) => ligature.normalize('NFKC')).replace(INVALID_CHARACTER, ''),
  }));
}

export function getPlainText(runs: Run[]): string {
  return runs.map(({ text }) => text).join('');
}
