import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { TouchArea } from '@/components/TouchArea';
import { MOTION, RADII, SPACING } from '@/constants/theme';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { ScanThumbnail } from '@/features/scanner/ScanThumbnail';
import { createThemedStyles } from '@/hooks/useTheme';

export const TILE_SIZE = { width: 44, height: 58 };
export const TILE_PITCH = TILE_SIZE.width + SPACING.md;
const LONG_PRESS_MS = 300;
const LIFTED_SCALE = 1.14;

/** The tile being dragged, and its distance from the start of the strip. */
export type StripDrag = { pageId: string; startIndex: number; x: number } | null;

interface StripTileProps {
  page: SessionPage;
  pageIndex: number;
  pageCount: number;
  drag: SharedValue<StripDrag>;
  onPress: () => void;
  onDrop: (targetIndex: number) => void;
}

/** Returns the position of the tile at `pageIndex` once the dragged tile is at `targetIndex`. */
function getShiftedIndex(pageIndex: number, startIndex: number, targetIndex: number): number {
  'worklet';
  if (pageIndex > startIndex && pageIndex <= targetIndex) return pageIndex - 1;
  return pageIndex < startIndex && pageIndex >= targetIndex ? pageIndex + 1 : pageIndex;
}

export function StripTile({ page, pageIndex, pageCount, drag, onPress, onDrop }: StripTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageId = page.id;

  const reorder = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      drag.set({ pageId, startIndex: pageIndex, x: pageIndex * TILE_PITCH });
      scheduleOnRN(selectionAsync);
    })
    .onUpdate(({ translationX }) => {
      const x = clamp(pageIndex * TILE_PITCH + translationX, 0, (pageCount - 1) * TILE_PITCH);
      drag.set({ pageId, startIndex: pageIndex, x });
    })
    .onEnd(({ translationX }, isCompleted) => {
      const targetIndex = clamp(pageIndex + Math.round(translationX / TILE_PITCH), 0, pageCount - 1);
      scheduleOnRN(onDrop, isCompleted ? targetIndex : pageIndex);
    });

  const positionStyle = useAnimatedStyle(() => {
    const active = drag.get();
    if (active?.pageId === pageId) return { zIndex: 1, transform: [{ translateX: active.x }, { scale: LIFTED_SCALE }] };
    const index = active ? getShiftedIndex(pageIndex, active.startIndex, Math.round(active.x / TILE_PITCH)) : pageIndex;
    return {
      zIndex: 0,
      transform: [{ translateX: withTiming(index * TILE_PITCH, { duration: MOTION.fadeMs }) }, { scale: 1 }],
    };
  });

  return (
    <GestureDetector gesture={reorder} touchAction="pan-y">
      <Animated.View style={[styles.slot, positionStyle]}>
        <TouchArea
          aria-label={t('common.pageNumber', { number: pageIndex + 1 })}
          onPress={onPress}
          delayLongPress={LONG_PRESS_MS}
          // With a mouse, the end of a drag would otherwise count as a tap.
          onLongPress={() => undefined}
        >
          <View style={styles.thumbnail}>
            <ScanThumbnail page={page} />
          </View>
          <View style={styles.badge}>
            <AppText variant="toolbar" allowFontScaling={false}>
              {pageIndex + 1}
            </AppText>
          </View>
        </TouchArea>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted } as const;
  return {
    slot: { position: 'absolute', left: 0 },
    thumbnail: { ...centered, ...TILE_SIZE, borderRadius: RADII.page, overflow: 'hidden' },
    badge: {
      ...centered,
      position: 'absolute',
      right: -5,
      bottom: -5,
      minWidth: 20,
      height: 20,
      borderRadius: RADII.round,
    },
  };
});
