import { joinBlocks } from './formatPlainText';
import { getPlainText, type Run } from './runs';
import type { TextBlock } from './structure';

const INLINE_SYNTAX = /[\\`*_[\]<>|~]|&(?=#?\w+;)/g;
/** What would start a heading, a list or a rule at the beginning of a line. */
const BLOCK_SYNTAX = /^[#+=-]|(?<=^\d+)[.)](?= |$)/;

function escapeText(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&');
}

function formatRun({ text, isBold, isItalic }: Run): string {
  const delimiter = (isBold ? '**' : '') + (isItalic ? '*' : '');
  const content = text.trimEnd();
  return content ? delimiter + escapeText(content) + delimiter + text.slice(content.length) : text;
}

function formatRuns(runs: Run[]): string {
  return runs.map(formatRun).join('');
}

function formatLine(runs: Run[]): string {
  return formatRuns(runs).replace(BLOCK_SYNTAX, '\\$&');
}

function formatTable(rows: Run[][][]): string {
  const [header, ...body] = rows.map((row) => row.map(formatRuns));
  return [header, header.map(() => '---'), ...body].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function formatBlock(block: TextBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return formatLine(block.runs);
    case 'heading':
      return `${'#'.repeat(block.level)} ${escapeText(getPlainText(block.runs))}`;
    case 'listItem':
      return `${'    '.repeat(block.depth)}${block.number === undefined ? '-' : `${block.number}.`} ${formatLine(block.runs)}`;
    case 'table':
      return formatTable(block.rows);
  }
}

/** Escapes the document's text, so that none of it is read as markup or HTML. */
export function formatMarkdown(blocks: TextBlock[]): string {
  return joinBlocks(blocks, formatBlock);
}
