import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PageImage } from '@/components/page/PageImage';
import { usePageGrid } from '@/components/page/usePageGrid';
import type { PinchZoom } from '@/components/page/usePinchZoom';
import { LIGHT_THEME } from '@/constants/theme';
import { fitSize, intersectRects, invertMatrix, transformRect, type Matrix, type Size } from '@/domain/geometry';
import type { PdfSource } from '@/domain/pdf';

interface ZoomedPageProps {
  source: PdfSource;
  pageIndex: number;
  /** In points. */
  pageSize: Size;
  viewport: Size;
  zoom: PinchZoom;
}

/** From points on the page to the viewport, at the settled zoom. */
function getPageToViewportMatrix({ pageSize, viewport, zoom }: ZoomedPageProps): Matrix {
  const { scale, x, y } = zoom.settledTransform;
  const unitsPerPoint = (fitSize(pageSize, viewport).width * scale) / pageSize.width;
  const left = x + (viewport.width - pageSize.width * unitsPerPoint) / 2;
  const top = y + (viewport.height - pageSize.height * unitsPerPoint) / 2;
  return [unitsPerPoint, 0, 0, unitsPerPoint, left, top];
}

/** Three layers, each sharper than the one under it: the thumbnail, the whole page, and the part in view. */
export function ZoomedPage(props: ZoomedPageProps): ReactElement {
  const { source, pageIndex, pageSize, viewport, zoom } = props;
  const { transform } = zoom;
  const thumbnailSize = fitSize(pageSize, usePageGrid().pageBounds);
  const fittedSize = fitSize(pageSize, viewport);
  const matrix = getPageToViewportMatrix(props);
  const visibleRect = intersectRects(transformRect({ x: 0, y: 0, ...pageSize }, matrix), { x: 0, y: 0, ...viewport });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View style={[styles.viewport, viewport]}>
      <Animated.View style={[styles.page, fittedSize, zoomStyle]}>
        <PageImage source={source} pageIndex={pageIndex} width={thumbnailSize.width} />
        <PageImage source={source} pageIndex={pageIndex} width={fittedSize.width} isOverlay />
      </Animated.View>
      {visibleRect && !zoom.isMoving && (
        <View
          style={{
            position: 'absolute',
            left: visibleRect.x,
            top: visibleRect.y,
            width: visibleRect.width,
            height: visibleRect.height,
          }}
        >
          <PageImage
            source={source}
            pageIndex={pageIndex}
            region={transformRect(visibleRect, invertMatrix(matrix))}
            width={visibleRect.width}
            isOverlay
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center' },
  page: { backgroundColor: LIGHT_THEME.colors.paper },
});
