import { getPlainText } from './runs';
import type { TextBlock } from './structure';

function formatBlock(block: TextBlock): string {
  if (block.kind === 'table') return block.rows.map((row) => row.map(getPlainText).join('\t')).join('\n');
  if (block.kind !== 'listItem') return getPlainText(block.runs);
  return `${'  '.repeat(block.depth)}${block.number === undefined ? '•' : `${block.number}.`} ${getPlainText(block.runs)}`;
}

/** Puts a blank line between blocks, except between the items of a list. */
export function joinBlocks(blocks: TextBlock[], formatOneBlock: (block: TextBlock) => string): string {
  const isInList = (index: number): boolean =>
    blocks[index].kind === 'listItem' && blocks[index - 1].kind === 'listItem';
  return blocks
    .map((block, index) => `${index === 0 || isInList(index) ? '' : '\n'}${formatOneBlock(block)}\n`)
    .join('');
}

export function formatPlainText(blocks: TextBlock[]): string {
  return joinBlocks(blocks, formatBlock);
}
