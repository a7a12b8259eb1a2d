import { Option, type Command } from 'commander';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { addRewriteOptions, parseRect, type RewriteOptions } from '@/cli/options';
import { runRewrite } from '@/cli/rewrite';
import { normalizeRotation, type Rect } from '@/domain/geometry';
import type { Edit } from '@/domain/pages/edits';
import { parsePageIndexes, parsePageOrder } from '@/domain/pages/pageRanges';
import { registerMergeCommand } from './merge';
import { registerSplitCommand } from './split';

interface PageOptions extends RewriteOptions {
  pages: string;
}

const ALL_PAGES = '1-';
const PAGES_DESCRIPTION = 'page numbers, such as 2,5-7 or 8-';

function addPageCommand(program: Command, name: string, description: string): Command {
  return addRewriteOptions(program.command(name)).description(description).argument('<input>', 'PDF file');
}

function createOptionalPagesOption(): Option {
  return new Option('--pages <list>', PAGES_DESCRIPTION).default(ALL_PAGES, 'all');
}

function createEditAction<Options extends RewriteOptions>(
  { engine, signal }: CliContext,
  suffix: string,
  createEdit: (options: Options, pageCount: number) => Edit,
): (inputPath: string, options: Options) => Promise<void> {
  return (inputPath, options) =>
    runRewrite({ inputPath, suffix }, options, async (request) => {
      const { pageCount } = await engine.run('view.inspectPdf', { source: request.source }, { signal });
      return engine.run('pages.applyEdits', { ...request, edits: [createEdit(options, pageCount)] }, { signal });
    });
}

function createDeleteEdit({ pages }: PageOptions, pageCount: number): Edit {
  return { type: 'delete', pageIndexes: parsePageIndexes(pages, pageCount), payload: null };
}

function createReorderEdit({ order }: RewriteOptions & { order: string }, pageCount: number): Edit {
  return { type: 'reorder', pageIndexes: parsePageOrder(order, pageCount), payload: { targetIndex: 0 } };
}

function createRotateEdit({ pages, degrees }: PageOptions & { degrees: string }, pageCount: number): Edit {
  const payload = { degrees: normalizeRotation(Number(degrees)) };
  return { type: 'rotate', pageIndexes: parsePageIndexes(pages, pageCount), payload };
}

function createCropEdit({ pages, rect }: PageOptions & { rect: Rect }, pageCount: number): Edit {
  return { type: 'crop', pageIndexes: parsePageIndexes(pages, pageCount), payload: { rect, unit: 'point' } };
}

export const registerPageCommands: RegisterCommands = (program, context) => {
  const { engine, signal } = context;
  registerMergeCommand(program, context);
  registerSplitCommand(program, context);

  addPageCommand(program, 'extract-pages', 'copy pages into a new PDF')
    .requiredOption('--pages <list>', PAGES_DESCRIPTION)
    .action((inputPath: string, options: PageOptions) =>
      runRewrite({ inputPath, suffix: '-extracted' }, options, async (request) => {
        const { pageCount } = await engine.run('view.inspectPdf', { source: request.source }, { signal });
        const pageIndexes = parsePageIndexes(options.pages, pageCount);
        return engine.run('pages.extractPages', { ...request, edits: [], pageIndexes }, { signal });
      }),
    );

  addPageCommand(program, 'delete-pages', 'remove pages and everything on them')
    .requiredOption('--pages <list>', PAGES_DESCRIPTION)
    .action(createEditAction(context, '-edited', createDeleteEdit));

  addPageCommand(program, 'reorder-pages', 'change the order of the pages')
    .requiredOption('--order <list>', 'every page number once, such as 3,1,2 or 10-1')
    .action(createEditAction(context, '-reordered', createReorderEdit));

  addPageCommand(program, 'rotate-pages', 'rotate pages clockwise')
    .addOption(createOptionalPagesOption())
    .addOption(new Option('--degrees <angle>', 'clockwise angle').choices(['90', '180', '270', '-90']).default('90'))
    .action(createEditAction(context, '-rotated', createRotateEdit));

  addPageCommand(program, 'crop-pages', 'hide everything outside a rectangle; the hidden content stays in the file')
    .addOption(createOptionalPagesOption())
    .requiredOption('--rect <x,y,w,h>', 'the area to keep, in points from the top left', parseRect)
    .action(createEditAction(context, '-cropped', createCropEdit));
};
