import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectStyle } from '@/components/page/rectStyle';
import { applyOpacity } from '@/constants/theme';
import type { Rect } from '@/domain/geometry';
import { HIGHLIGHT_OPACITY } from '@/domain/stamp/annotations';

interface TextMarksProps {
  rects: Rect[];
  color: string;
  /** Layout units per point. */
  scale: number;
}

/** Tints text as a saved highlight does. */
export function TextMarks({ rects, color, scale }: TextMarksProps): ReactElement[] {
  const backgroundColor = applyOpacity(color, HIGHLIGHT_OPACITY);
  return rects.map((rect, index) => (
    <View key={index} testID="textMark" style={[styles.mark, getRectStyle(rect, scale), { backgroundColor }]} />
  ));
}

const styles = StyleSheet.create({
  mark: { mixBlendMode: 'multiply' },
});
