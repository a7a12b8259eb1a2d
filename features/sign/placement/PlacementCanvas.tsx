import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';
import { PageFrame } from '@/components/page/PageFrame';
import { PageImage } from '@/components/page/PageImage';
import { PageStepper } from '@/components/page/PageStepper';
import { TransformBox } from '@/components/transformBox/TransformBox';
import { MOTION, RADII, SPACING } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { centerRect, getRectCenter } from '@/domain/security/placement';
import { SignatureImage } from '@/features/sign/signatures/SignatureImage';
import { useElementSize } from '@/hooks/useElementSize';
import { getPageLayout } from './pageLayout';
import type { Placement } from './usePlacement';
import type { SigningTarget } from './useSigningTarget';

interface PlacementCanvasProps {
  target: SigningTarget;
  placement: Placement;
}

interface PositionedPageProps extends PlacementCanvasProps {
  viewportSize: Size;
  isZoomed: boolean;
}

function PositionedPage({ target, placement, viewportSize, isZoomed }: PositionedPageProps): ReactElement {
  const { t } = useTranslation();
  const { pageIndex, placed, setRect, selectSignature } = placement;
  const pageSize = target.pageSizes[pageIndex];
  const focus = getRectCenter(placed?.rect ?? { x: 0, y: 0, ...pageSize });
  const { x, y, ...size } = getPageLayout(pageSize, viewportSize, isZoomed ? focus : null);
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: MOTION.sheetMs }),
    top: withTiming(y, { duration: MOTION.sheetMs }),
  }));
  const imageProps = { source: target.source, pageIndex };
  return (
    <Animated.View style={[styles.page, size, positionStyle]}>
      <PageFrame size={size}>
        <PageImage {...imageProps} width={getPageLayout(pageSize, viewportSize, null).width} />
        {isZoomed && <PageImage {...imageProps} width={size.width} isOverlay />}
      </PageFrame>
      {placed && (
        <TransformBox
          label={t('sign.placedSignature', { name: placed.signature.name })}
          rect={placed.rect}
          pageSize={pageSize}
          scale={size.width / pageSize.width}
          keepsAspectRatio
          onRectChange={setRect}
          onOutsidePress={(point) => setRect(centerRect(placed.rect, point))}
          onRemove={() => selectSignature(null)}
        >
          <SignatureImage signature={placed.signature} />
        </TransformBox>
      )}
    </Animated.View>
  );
}

/** The page with the signature on it. A pinch resizes the signature, so zooming has a button, and follows the signature. */
export function PlacementCanvas({ target, placement }: PlacementCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [viewportSize, handleLayout] = useElementSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const pageCount = target.pageSizes.length;
  return (
    <View onLayout={handleLayout} style={[styles.viewport, isZoomed && styles.zoomedViewport]}>
      {viewportSize && (
        <PositionedPage
          key={String(isZoomed)}
          target={target}
          placement={placement}
          viewportSize={viewportSize}
          isZoomed={isZoomed}
        />
      )}
      <FloatingBar style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'common.zoomOut' : 'common.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </FloatingBar>
      {pageCount > 1 && (
        <PageStepper
          pageIndex={placement.pageIndex}
          pageCount={pageCount}
          onPageIndexChange={placement.setPageIndex}
          style={styles.stepper}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  zoomedViewport: { marginTop: SPACING.sm, borderRadius: RADII.card },
  page: { position: 'absolute' },
  zoomButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  stepper: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
