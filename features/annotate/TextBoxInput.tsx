import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getRotatedRectStyle } from '@/components/page/rectStyle';
import { useTextBoxStyle } from '@/components/page/stamps/TextBoxText';
import { LIGHT_THEME, applyOpacity } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import type { TextBox } from '@/domain/stamp/annotations';
import { getContrastColor } from '@/domain/stamp/colors';
import { MAX_TEXT_BOX_LENGTH, growTextBox } from '@/domain/stamp/textBox';
import { useTheme } from '@/hooks/useTheme';
import { MeasuredText } from './MeasuredText';

interface TextBoxInputProps {
  box: TextBox;
  pageSize: Size;
  /** Layout units per point. */
  scale: number;
  /** Takes a function, because a keystroke and a layout event can arrive before the next render. */
  onBoxUpdate: (updateBox: (box: TextBox) => TextBox) => void;
  onBlur: () => void;
}

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';
const BACKDROP_OPACITY = 0.85;

/** A text box that is typed in, in place. It grows with its text. */
export function TextBoxInput({ box, pageSize, scale, onBoxUpdate, onBlur }: TextBoxInputProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const textStyle = useTextBoxStyle(box, scale);
  const [initialSelection, setInitialSelection] = useState<TextInputProps['selection']>({ start: box.text.length });
  const inputRef = useRef<TextInput>(null);
  // With a mouse, choosing a colour or size takes the focus.
  useEffect(() => inputRef.current?.focus(), [box.color, box.fontSize]);
  const backgroundColor = applyOpacity(getContrastColor(box.color), BACKDROP_OPACITY);
  return (
    <View style={[styles.frame, { backgroundColor }, getRotatedRectStyle(box.rect, box.rotation, scale)]}>
      <MeasuredText
        content={{ ...box, text: box.text + ZERO_WIDTH_SPACE, color: 'transparent' }}
        scale={scale}
        onHeightChange={(height) => onBoxUpdate((current) => growTextBox(current, height, pageSize))}
      />
      <TextInput
        ref={inputRef}
        aria-label={t('tools.names.textBox')}
        value={box.text}
        placeholder={t('annotate.placeholder')}
        placeholderTextColor={LIGHT_THEME.colors.outlineStrong}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_TEXT_BOX_LENGTH}
        selection={initialSelection}
        autoFocus
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        textBreakStrategy="simple"
        disableFullscreenUI
        onFocus={() => setInitialSelection(undefined)}
        onChangeText={(text) => onBoxUpdate((current) => ({ ...current, text }))}
        onBlur={onBlur}
        style={[styles.input, textStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { boxShadow: `0 0 0 1.5px ${LIGHT_THEME.colors.brandSolid}` },
  input: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    verticalAlign: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
