import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import type { TextBoxContent } from '@/domain/stamp/annotations';
import { TEXT_BOX_LINE_HEIGHT, TEXT_BOX_PADDING } from '@/domain/stamp/textBox';

interface TextBoxTextProps extends TextProps {
  content: TextBoxContent;
  /** Layout units per point. */
  scale: number;
}

/** The font and metrics with which the engine draws a text box. */
export function useTextBoxStyle({ fontSize: sizePoints, color }: TextBoxContent, scale: number): TextStyle {
  const [isFontLoaded] = useFonts({ [DEFAULT_FONT_FAMILY]: Arimo_400Regular });
  const fontSize = sizePoints * scale;
  return {
    color,
    fontSize,
    fontFamily: isFontLoaded ? DEFAULT_FONT_FAMILY : undefined,
    lineHeight: TEXT_BOX_LINE_HEIGHT * fontSize,
    padding: TEXT_BOX_PADDING * fontSize,
  };
}

/** A text box drawn by the device, which can follow typing and resizing without waiting for the engine. */
export function TextBoxText({ content, scale, style, ...props }: TextBoxTextProps): ReactElement {
  const textStyle = useTextBoxStyle(content, scale);
  return (
    <Text aria-hidden allowFontScaling={false} textBreakStrategy="simple" style={[textStyle, style]} {...props}>
      {content.text}
    </Text>
  );
}
