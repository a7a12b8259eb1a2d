import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EditedPageImage, type EditedPageImageProps } from '@/components/page/EditedPageImage';
import { PageFrame } from '@/components/page/PageFrame';
import {
  intersectRects,
  invertMatrix,
  multiplyMatrices,
  transformRect,
  type Matrix,
  type Rect,
} from '@/domain/geometry';
import { getDisplaySize, getSourceToDisplayMatrix, type EditedPage } from '@/domain/pages/editedPage';
import { getVisibleContentRect } from './contentTransform';
import type { ScrollZoom } from './useScrollZoom';

interface PlacedPage {
  zoom: ScrollZoom;
  page: EditedPage;
  /** Where the page lies in the content. */
  rect: Rect;
}

interface ZoomablePageProps extends PlacedPage, Omit<EditedPageImageProps, 'size' | 'longEdge' | 'sharpRegion'> {
  /** Controls on the page, in display space. They are not clipped. */
  children?: ReactNode;
}

/** Render widths are rounded up, so a narrower strip would become a very tall image. */
const MIN_SHARP_WIDTH = 24;

/** Returns the layout units per point of what lies on the page. */
export function getPageScale({ zoom, page, rect }: PlacedPage): number {
  return (rect.width * zoom.settled.scale) / getDisplaySize(page).width;
}

export function getSourceToContentMatrix(page: EditedPage, rect: Rect): Matrix {
  const unitsPerPoint = rect.width / getDisplaySize(page).width;
  return multiplyMatrices(getSourceToDisplayMatrix(page), [unitsPerPoint, 0, 0, unitsPerPoint, rect.x, rect.y]);
}

function getSharpRegion({ zoom: { settled, viewport }, page, rect }: PlacedPage): Rect | null {
  const visibleRect = intersectRects(getVisibleContentRect(settled, viewport), rect);
  if (settled.scale === 1 || !visibleRect || visibleRect.width * settled.scale < MIN_SHARP_WIDTH) return null;
  return transformRect(visibleRect, invertMatrix(getSourceToContentMatrix(page, rect)));
}

/**
 * A page in a ZoomViewport. It is laid out at the settled scale and shrunk by that scale in the same commit, inside
 * a view that the UI thread enlarges. So at rest it is drawn at 1:1, and it does not jump when a pinch settles.
 */
export function ZoomablePage(props: ZoomablePageProps): ReactElement {
  const { zoom, rect, children, ...imageProps } = props;
  const { t } = useTranslation();
  const { scale, x, y } = zoom.live;
  const settledScale = zoom.settled.scale;
  const liveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + rect.x * scale.get() },
      { translateY: y.get() + rect.y * scale.get() },
      { scale: scale.get() },
    ],
  }));
  const size = { width: rect.width * settledScale, height: rect.height * settledScale };
  const label = t('common.pageNumber', { number: props.pageIndex + 1 });
  return (
    <Animated.View style={[styles.layer, { width: rect.width, height: rect.height }, liveStyle]}>
      <View style={[styles.layer, size, { transform: [{ scale: 1 / settledScale }] }]}>
        <PageFrame size={size} accessible role="img" aria-label={label}>
          <EditedPageImage
            {...imageProps}
            size={size}
            longEdge={Math.max(rect.width, rect.height)}
            sharpRegion={getSharpRegion(props)}
          />
        </PageFrame>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
