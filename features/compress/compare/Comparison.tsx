import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { usePinchZoom } from '@/components/page/usePinchZoom';
import { ZoomControls } from '@/components/page/ZoomControls';
import { SPACING, type ColorName } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/geometry';
import type { CompressionOutcome } from '@/features/compress/outcomeStore';
import { useFormatters } from '@/hooks/useFormatters';
import { DividerHandle } from './DividerHandle';
import { ZoomedPage } from './ZoomedPage';

interface ComparisonProps {
  outcome: CompressionOutcome;
  pageIndex: number;
  pageSize: Size;
  viewport: Size;
}

const INITIAL_SCALE = 2;

function SizeLabel({ label, bytes, color }: { label: string; bytes: number; color: ColorName }): ReactElement {
  const { formatSize } = useFormatters();
  return (
    <FloatingBar style={styles.label}>
      <AppText variant="control">
        {label}{' '}
        <AppText variant="control" color={color}>
          {formatSize(bytes)}
        </AppText>
      </AppText>
    </FloatingBar>
  );
}

/** One page: the original left of a divider, and the compressed version right of it. */
export function Comparison({ outcome, ...pageProps }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { pageIndex, pageSize, viewport } = pageProps;
  const zoom = usePinchZoom(viewport, fitSize(pageSize, viewport), INITIAL_SCALE);
  const dividerPosition = useSharedValue(0.5);
  const originalStyle = useAnimatedStyle(() => ({ width: dividerPosition.get() * viewport.width }));
  const { before, after } = outcome.result.pageSavings[pageIndex];
  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View style={StyleSheet.absoluteFill}>
          <ZoomedPage source={outcome.output} zoom={zoom} {...pageProps} />
          <Animated.View style={[styles.original, originalStyle]}>
            <ZoomedPage source={outcome.original} zoom={zoom} {...pageProps} />
          </Animated.View>
        </View>
      </GestureDetector>
      <DividerHandle position={dividerPosition} viewportWidth={viewport.width} />
      <View style={styles.labels}>
        <SizeLabel label={t('compare.original')} bytes={before} color="contentSecondary" />
        <SizeLabel label={t('compare.compressed')} bytes={after} color="successSolid" />
      </View>
      <ZoomControls scale={zoom.settledTransform.scale} onZoomBy={zoom.zoomBy} style={styles.zoomControls} />
    </>
  );
}

const styles = StyleSheet.create({
  original: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 7 },
  zoomControls: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
