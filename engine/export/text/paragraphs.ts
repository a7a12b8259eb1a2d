import { isListMarker } from './listMarkers';
import { getBounds, getRight, type Segment } from './segments';

const MAX_FONT_SIZE_RATIO = 1.12;
/** Line pitches are in font sizes. The usual pitch of a column is taken to be at most double spacing. */
const MAX_USUAL_PITCH = 2.4;
/** The pitch assumed for a column with too few lines to measure it. */
const DEFAULT_PITCH = 1.4;
const MIN_MEASURED_LINE_COUNT = 4;
const PARAGRAPH_PITCH_RATIO = 1.22;
/** In font sizes. */
const MIN_INDENT = 0.6;
const SECTION_NUMBER = /^\d+(\.\d+)+\.? /;
const SENTENCE_END = /[.!?:。！？]["'”’)\]]?$/;

export function isBoldLine({ words }: Segment): boolean {
  return words.every(({ style }) => style.isBold);
}

export function isSentenceEnd({ text }: Segment): boolean {
  return SENTENCE_END.test(text);
}

export function isListItemStart({ words }: Segment): boolean {
  return words.length > 1 && isListMarker(words[0].text);
}

export function haveSameFontSize(first: Segment, second: Segment): boolean {
  return Math.max(first.fontSize, second.fontSize) <= MAX_FONT_SIZE_RATIO * Math.min(first.fontSize, second.fontSize);
}

function getPitch(previous: Segment, line: Segment): number {
  return (line.rect.y + line.rect.height / 2 - previous.rect.y - previous.rect.height / 2) / line.fontSize;
}

function findUsualPitch(lines: Segment[]): number {
  if (lines.length < MIN_MEASURED_LINE_COUNT) return DEFAULT_PITCH;
  const pitches = lines.slice(1).map((line, index) => getPitch(lines[index], line));
  return Math.min(MAX_USUAL_PITCH, pitches.sort((first, second) => first - second)[Math.floor(pitches.length * 0.4)]);
}

/** True if the first word of `line` would have fitted after `previous`, so that the line break was deliberate. */
function endsEarly(previous: Segment, line: Segment, columnRight: number): boolean {
  const firstWordWidth = (line.rect.width * (line.words[0].text.length + 1)) / line.text.length;
  return getRight(previous.rect) + firstWordWidth + 2 * line.fontSize < columnRight;
}

/** Groups the lines of one column. */
export function groupIntoParagraphs(lines: Segment[]): Segment[][] {
  const maxPitch = findUsualPitch(lines) * PARAGRAPH_PITCH_RATIO;
  const paragraphs: Segment[][] = [];

  const isParagraphStart = (line: Segment, index: number, paragraph: Segment[]): boolean => {
    const previous = lines[index - 1];

    const isMidSentence = !isSentenceEnd(previous) && /^\p{Ll}/u.test(line.text);
    if (getPitch(previous, line) > maxPitch * (isMidSentence ? PARAGRAPH_PITCH_RATIO : 1)) return true;
    if (SECTION_NUMBER.test(line.text) && SECTION_NUMBER.test(paragraph[0].text)) return true;
    if (isListItemStart(line) && (isListItemStart(paragraph[0]) || !/[\p{Ll},]$/u.test(previous.text))) return true;
    // The neighbouring lines stand in for the column, whose width changes beside a picture or in a quotation.
    const nearbyRight = getRight(getBounds(lines.slice(Math.max(0, index - 3), index + 2)));
    if (isMidSentence && !isListItemStart(line) && !line.words[0].style.isMonospace) return false;
    if (!haveSameFontSize(previous, line) || isBoldLine(previous) !== isBoldLine(line)) return true;
    const isIndented = line.rect.x - previous.rect.x > MIN_INDENT * line.fontSize;
    return (
      endsEarly(previous, line, nearbyRight) || (isIndented && isSentenceEnd(previous) && !isListItemStart(previous))
    );
  };

  lines.forEach((line, index) => {
    const paragraph = paragraphs.at(-1);
    if (paragraph && !isParagraphStart(line, index, paragraph)) paragraph.push(line);
    else paragraphs.push([line]);
  });
  return paragraphs;
}
