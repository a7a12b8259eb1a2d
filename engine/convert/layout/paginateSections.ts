import { SlimleafError } from '@/domain/errors';
import { assertPageCount } from '@/domain/limits';
import type { ConversionContext } from '@/engine/convert/converter';
import { BLOCKS_PER_REPORT, reportAndYield } from '@/engine/convert/progress';
import { BlockFlow } from './blockLayout';
import { Canvas, type Item } from './Canvas';
import { getContentSize, type Section } from './model';
import type { TextShaper } from './TextShaper';

export interface PageLayout {
  section: Section;
  items: Item[];
}

function hasContent({ items }: PageLayout): boolean {
  return items.some((item) => item.kind === 'image' || (item.kind === 'text' && item.text.trim() !== ''));
}

/** Lays out the body of each page. A page without text or images is dropped unless a block keeps it. */
export async function paginateSections(
  sections: Section[],
  shaper: TextShaper,
  context: ConversionContext,
): Promise<PageLayout[]> {
  const pages: PageLayout[] = [];
  const totalCount = sections.reduce((total, { blocks }) => total + blocks.length, 0);
  let completedCount = 0;
  for (const section of sections) {
    const { width, height } = getContentSize(section);
    const column = { x: 0, width };
    const canvas = new Canvas(shaper, height);
    const flow = new BlockFlow(canvas, 0, column);
    for (const block of section.blocks) {
      flow.addBlock(block, column);
      if (++completedCount % BLOCKS_PER_REPORT === 0) await reportAndYield(context, { completedCount, totalCount });
    }
    flow.finishFlow();
    const sectionPages = canvas.splitIntoPages().map((items) => ({ section, items }));
    pages.push(...sectionPages.filter((page, pageIndex) => hasContent(page) || canvas.keptPageIndexes.has(pageIndex)));
    assertPageCount(pages.length);
  }
  if (!pages.some(hasContent))
    throw new SlimleafError('emptyDocument', 'the document has no text or images to convert');
  return pages;
}
