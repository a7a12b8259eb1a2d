import type { ParentNode } from 'domhandler';
import { parse } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import { assertNestingDepth } from '@/domain/limits';
import type { ConversionContext } from '@/engine/convert/converter';
import { DEFAULT_PAGE_SETUP } from '@/engine/convert/layout/model';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { getChild, getChildren, getLabel } from '@/engine/convert/xml';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import { HtmlResources } from './HtmlResources';
import { readHtml } from './readHtml';

function parseHtml(html: string): ParentNode {
  let depth = 0;
  const treeAdapter = { ...adapter, onItemPush: () => assertNestingDepth(++depth), onItemPop: () => depth-- };
  return parse(html, { treeAdapter, scriptingEnabled: false });
}

/** Lays out a web page without running its scripts or loading anything that it refers to. Headings become bookmarks. */
export async function renderHtml(
  html: string,
  context: ConversionContext,
  pageSetup = DEFAULT_PAGE_SETUP,
): Promise<PdfFile> {
  const file = await createPdf();
  const root = parseHtml(html);
  const resources = new HtmlResources(file.document.context, context);
  const { blocks, headings } = await readHtml(
    { root, path: '', resources, defaultFamily: DEFAULT_FONT_FAMILY },
    context,
  );
  const title = getLabel(getChild(getChildren(root)[0], 'head', 'title'));
  return renderDocument(file, { sections: [{ ...pageSetup, blocks }], bookmarks: headings, title }, context);
}
