import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getRotatedRectStyle } from '@/components/page/rectStyle';
import { TransformBox } from '@/components/transformBox/TransformBox';
import type { Point, Size } from '@/domain/geometry';
import type { TextBox } from '@/domain/stamp/annotations';
import { growTextBox } from '@/domain/stamp/textBox';
import { MeasuredText } from './MeasuredText';

interface SelectedTextBoxProps {
  box: TextBox;
  pageSize: Size;
  /** Layout units per point. */
  scale: number;
  onBoxChange: (box: TextBox) => void;
  onPress: () => void;
  onOutsidePress: (point: Point) => void;
}

/** A text box that is moved and resized. A tap on it starts typing. */
export function SelectedTextBox(props: SelectedTextBoxProps): ReactElement {
  const { box, pageSize, scale, onBoxChange, onPress, onOutsidePress } = props;
  const { t } = useTranslation();
  const [contentHeight, setContentHeight] = useState(0);
  const { rect, rotation } = growTextBox(box, contentHeight, pageSize);
  const tap = Gesture.Tap().runOnJS(true).onStart(onPress);
  // Upright text fills the box, so that it wraps anew during a resize.
  const contentStyle =
    rotation === 0 ? StyleSheet.absoluteFill : getRotatedRectStyle({ ...rect, x: 0, y: 0 }, rotation, scale);
  return (
    <TransformBox
      label={t('annotate.textBoxLabel', { text: box.text })}
      rect={rect}
      pageSize={pageSize}
      scale={scale}
      onRectChange={(nextRect) => onBoxChange(growTextBox({ ...box, rect: nextRect }, contentHeight, pageSize))}
      onOutsidePress={onOutsidePress}
    >
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={contentStyle}>
          <MeasuredText content={box} scale={scale} onHeightChange={setContentHeight} />
        </View>
      </GestureDetector>
    </TransformBox>
  );
}
