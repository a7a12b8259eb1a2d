import { Option, type Command } from 'commander';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { addRewriteOptions, parseRect, type RewriteOptions } from '@/cli/options';
import { runRewrite } from '@/cli/rewrite';
import { normalizeRotation, type Rect } from '@/domain/geometry';
import { ALL_PAGES, type RequestedEdit } from '@/domain/pages/pageSelection';
import { registerMergeCommand } from './merge';
import { registerSplitCommand } from './split';

interface PageOptions extends RewriteOptions {
  pages: string;
}

const PAGES_DESCRIPTION = 'page numbers, such as 2,5-7 or 8-';

export function addPageCommand(program: Command, name: string, description: string): Command {
  return addRewriteOptions(program.command(name)).description(description).argument('<input>', 'PDF file');
}

export function createOptionalPagesOption(): Option {
  return new Option('--pages <list>', PAGES_DESCRIPTION).default(ALL_PAGES, 'all');
}

export function createEditAction<Options extends RewriteOptions>(
  { engine, signal }: CliContext,
  suffix: string,
  createEdit: (options: Options) => RequestedEdit,
): (inputPath: string, options: Options) => Promise<void> {
  return (inputPath, options) =>
    runRewrite({ inputPath, suffix }, options, (request) =>
      engine.run('pages.applyEdits', { ...request, edits: [createEdit(options)] }, { signal }),
    );
}

function createDeleteEdit({ pages }: PageOptions): RequestedEdit {
  return { type: 'delete', pageList: pages, payload: null };
}

function createReorderEdit({ order }: RewriteOptions & { order: string }): RequestedEdit {
  return { type: 'reorder', pageList: order, payload: { targetIndex: 0 } };
}

function createRotateEdit({ pages, degrees }: PageOptions & { degrees: string }): RequestedEdit {
  return { type: 'rotate', pageList: pages, payload: { degrees: normalizeRotation(Number(degrees)) } };
}

function createCropEdit({ pages, rect }: PageOptions & { rect: Rect }): RequestedEdit {
  return { type: 'crop', pageList: pages, payload: { rect, unit: 'point' } };
}

export const registerPageCommands: RegisterCommands = (program, context) => {
  const { engine, signal } = context;
  registerMergeCommand(program, context);
  registerSplitCommand(program, context);

  addPageCommand(program, 'extract-pages', 'copy pages into a new PDF')
    .requiredOption('--pages <list>', PAGES_DESCRIPTION)
    .action((inputPath: string, options: PageOptions) =>
      runRewrite({ inputPath, suffix: '-extracted' }, options, (request) =>
        engine.run('pages.extractPages', { ...request, edits: [], pageList: options.pages }, { signal }),
      ),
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
