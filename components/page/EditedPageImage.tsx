import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize, type Rect, type Size } from '@/domain/geometry';
import { getDisplaySize, getVisibleRect, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { getAnnotationChanges } from '@/domain/stamp/annotations';
import { listPageStamps } from '@/domain/stamp/pageStamps';
import { PageImage } from './PageImage';
import { PageRegionImage } from './PageRegionImage';
import { getRectStyle, getRotatedRectStyle } from './rectStyle';
import { AnnotationImage, PageStampImage } from './stamps/StampImages';

export interface EditedPageImageProps {
  /** The saved file. */
  source: PdfSource;
  page: EditedPage;
  /** The page's index among `pageCount` displayed pages, which its pending page number shows. */
  pageIndex: number;
  pageCount: number;
  /** The layout size of the parent, which clips the image. */
  size: Size;
  /** The layout length that sets the resolution. While it stays the same, a rotation or zoom needs no new image. */
  longEdge?: number;
  /** The part, in source space, to render again at the resolution of `size`. */
  sharpRegion?: Rect | null;
  /** Drawn on the page's content, in source space. */
  sourceOverlay?: ReactNode;
}

interface SourceLayersProps extends Pick<EditedPageImageProps, 'source' | 'page' | 'sharpRegion' | 'sourceOverlay'> {
  longEdge: number;
  /** Layout units per point. */
  scale: number;
}

/** The saved page and what follows its rotation and crop. None of it depends on the page's index. */
const SourceLayers = memo(function SourceLayers(props: SourceLayersProps): ReactElement {
  const { source, page, scale, sharpRegion, longEdge } = props;
  const { sourceIndex, sourceSize, cropRect } = page;
  const { annotations, replacedIndexes } = getAnnotationChanges(page);
  const regionProps = { source, pageIndex: sourceIndex, hiddenAnnotationIndexes: replacedIndexes, scale };
  const renderBounds = { width: longEdge, height: longEdge };
  const visibleRect = getVisibleRect(page);
  return (
    <View style={getRotatedRectStyle({ x: 0, y: 0, ...getDisplaySize(page) }, page.rotation, scale)}>
      <View style={getRectStyle({ x: -visibleRect.x, y: -visibleRect.y, ...sourceSize }, scale)}>
        <PageImage source={source} pageIndex={sourceIndex} width={fitSize(sourceSize, renderBounds).width} />
        {(cropRect !== null || replacedIndexes.length > 0) && (
          <PageRegionImage {...regionProps} region={visibleRect} width={fitSize(visibleRect, renderBounds).width} />
        )}
        {sharpRegion && <PageRegionImage {...regionProps} region={sharpRegion} width={sharpRegion.width * scale} />}
        {annotations.map((annotation) => (
          <AnnotationImage key={annotation.id} annotation={annotation} scale={scale} />
        ))}
        {props.sourceOverlay}
      </View>
    </View>
  );
});

/** A page with its pending edits. */
export function EditedPageImage(props: EditedPageImageProps): ReactElement {
  const { page, pageIndex, pageCount, size, longEdge = Math.max(size.width, size.height), ...layerProps } = props;
  const displaySize = getDisplaySize(page);
  const scale = size.width / displaySize.width;
  return (
    // The key keeps a recycled list cell from showing another page's layers while its own load.
    <View key={`${props.source.uri}#${page.sourceIndex}`} style={styles.layers}>
      <SourceLayers {...layerProps} page={page} longEdge={longEdge} scale={scale} />
      {listPageStamps(page, pageIndex, pageCount).map((stamp, index) => (
        <PageStampImage key={`${stamp.type}${index}`} stamp={stamp} size={displaySize} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
