import type { ParentNode } from 'domhandler';
import type { FontFamily } from '@/domain/fonts';
import type { ConversionContext } from '@/engine/convert/converter';
import type { AnchorBookmark, Block } from '@/engine/convert/layout/model';
import { findDescendants } from '@/engine/convert/xml';
import { Cascade } from './Cascade';
import { createRootStyle } from './computedStyle';
import { HtmlReader } from './HtmlReader';
import type { HtmlResources } from './HtmlResources';

interface HtmlSource {
  root: ParentNode;
  /** Within the archive of `resources`. */
  path: string;
  resources: HtmlResources;
  defaultFamily: FontFamily;
}

export async function readHtml(
  { root, path, resources, defaultFamily }: HtmlSource,
  { omissions }: ConversionContext,
): Promise<{ blocks: Block[]; headings: AnchorBookmark[] }> {
  if (findDescendants(root, 'script').length > 0) omissions.add('scripts');
  const cascade = new Cascade(resources.readStyleSheets(root, path));
  const reader = new HtmlReader({ path, cascade, images: await resources.embedImages(root, path), omissions });
  return { blocks: reader.readRoot(root, createRootStyle(defaultFamily)), headings: reader.headings };
}
