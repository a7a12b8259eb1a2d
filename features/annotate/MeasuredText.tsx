import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextBoxText } from '@/components/page/stamps/TextBoxText';
import type { TextBoxContent } from '@/domain/stamp/annotations';

interface MeasuredTextProps {
  content: TextBoxContent;
  /** Layout units per point. */
  scale: number;
  /** Called with the height, in points, that the text needs at its parent's width. */
  onHeightChange: (height: number) => void;
}

export function MeasuredText({ content, scale, onHeightChange }: MeasuredTextProps): ReactElement {
  return (
    <TextBoxText
      content={content}
      scale={scale}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height / scale)}
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  // In the normal flow, a phone would cut the text to its parent's height before measuring it.
  text: { position: 'absolute', width: '100%' },
});
