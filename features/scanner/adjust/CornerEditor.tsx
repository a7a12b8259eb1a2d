import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PreviewImage } from '@/components/page/PageImage';
import { SPACING, applyOpacity } from '@/constants/theme';
import { fitSize, type Point, type Rect, type Size } from '@/domain/geometry';
import type { Quad } from '@/domain/scan/quad';
import { CornerDot, PageOutline } from '@/features/scanner/PageOutline';
import { useTheme } from '@/hooks/useTheme';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
/** What one accessibility action moves a corner by, in fractions of the photo. */
const NUDGES = [
  { name: 'left', x: -0.01, y: 0 },
  { name: 'right', x: 0.01, y: 0 },
  { name: 'up', x: 0, y: -0.01 },
  { name: 'down', x: 0, y: 0.01 },
] as const;

interface CornerEditorProps {
  imageUri: string;
  imageSize: Size;
  stageSize: Size;
  corners: Quad;
  isValid: boolean;
  /** Called for every movement of a drag. */
  onCornersMove: (corners: Quad) => void;
  /** Called when a drag ends. */
  onCornersChange: (corners: Quad) => void;
}

function moveCorner(corners: Quad, index: number, offset: Point): Quad {
  'worklet';
  const moved: [...Quad] = [...corners];
  moved[index] = { x: clamp(corners[index].x + offset.x, 0, 1), y: clamp(corners[index].y + offset.y, 0, 1) };
  return moved;
}

/** Leaves room for a handle on the photo's own corner. */
function getImageRect(imageSize: Size, stage: Size): Rect {
  const { width, height } = fitSize(imageSize, {
    width: stage.width - SPACING.xxl,
    height: stage.height - SPACING.xxl,
  });
  return { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height };
}

/** The photo with a handle on each corner of the page. It fills a stage of `stageSize`. */
export function CornerEditor(props: CornerEditorProps): ReactElement {
  const { imageUri, imageSize, stageSize, corners, isValid, onCornersMove, onCornersChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const imageRect = getImageRect(imageSize, stageSize);
  const { x: left, y: top, width, height } = imageRect;
  const color = isValid ? 'categoryScan' : 'dangerSolid';

  const liveCorners = useSharedValue(corners);
  useLayoutEffect(() => liveCorners.set(corners), [liveCorners, corners]);
  const points = useDerivedValue(() => liveCorners.get().map(({ x, y }) => ({ x: x * width, y: y * height })));

  const createDrag = (index: number): PanGesture =>
    Gesture.Pan()
      .withTestId(`corner.${CORNER_NAMES[index]}`)
      .minDistance(0)
      .onBegin(() => scheduleOnRN(setActiveIndex, index))
      .onChange(({ changeX, changeY }) => {
        liveCorners.set(moveCorner(liveCorners.get(), index, { x: changeX / width, y: changeY / height }));
        scheduleOnRN(onCornersMove, liveCorners.get());
      })
      .onEnd(() => scheduleOnRN(onCornersChange, liveCorners.get()))
      .onFinalize(() => scheduleOnRN(setActiveIndex, null));

  function nudgeCorner(index: number, actionName: string): void {
    const nudge = NUDGES.find(({ name }) => name === actionName);
    if (nudge) onCornersChange(moveCorner(corners, index, nudge));
  }

  return (
    <>
      <View style={{ position: 'absolute', left, top, width, height }}>
        <PreviewImage uri={imageUri} />
        <PageOutline corners={points} size={imageRect} color={color} shading="outside" />
      </View>
      {/* The handles are children of the stage, because Android delivers no touch outside a view's parent. */}
      {CORNER_NAMES.map((cornerName, index) => (
        <GestureDetector key={cornerName} gesture={createDrag(index)}>
          <CornerDot
            corners={points}
            index={index}
            diameter={24}
            color={color}
            accessible
            role="button"
            aria-label={t(`scan.adjust.cornerNames.${cornerName}`)}
            accessibilityActions={NUDGES.map(({ name }) => ({ name, label: t(`scan.adjust.moveCorner.${name}`) }))}
            onAccessibilityAction={({ nativeEvent }) => nudgeCorner(index, nativeEvent.actionName)}
            style={{ left, top, backgroundColor: applyOpacity(colors[color], index === activeIndex ? 0.3 : 0) }}
          />
        </GestureDetector>
      ))}
      <Magnifier
        imageUri={imageUri}
        imageRect={imageRect}
        stageSize={stageSize}
        corners={points}
        cornerIndex={activeIndex}
      />
    </>
  );
}
