import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import { MarckScript_400Regular } from '@expo-google-fonts/marck-script/400Regular';
import { useFonts, type FontSource } from 'expo-font';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { FormField } from '@/components/FormField';
import { SelectionMark } from '@/components/SelectionMark';
import { Column } from '@/components/Stack';
import { LIGHT_THEME, RADII, SPACING } from '@/constants/theme';
import { HANDWRITING_FONT_FAMILIES, type HandwritingFontFamily } from '@/domain/fonts';
import { MAX_SIGNATURE_TEXT_LENGTH, SIGNATURE_INK_COLOR, type TypedGraphic } from '@/domain/security/signature';
import { useElementSize } from '@/hooks/useElementSize';
import { ThemeContext } from '@/hooks/useTheme';
import { PaperOption } from './PaperOption';

interface TypingFormProps {
  graphic: TypedGraphic;
  onGraphicChange: (graphic: TypedGraphic) => void;
}

const FONT_SOURCES: Record<HandwritingFontFamily, FontSource> = {
  'Great Vibes': GreatVibes_400Regular,
  Caveat: Caveat_400Regular,
  'Marck Script': MarckScript_400Regular,
};

const MAX_FONT_SIZE = 38;
const SAMPLE_HEIGHT = 64;
/** The card's width per character of a sample that fits, with room for the selection mark. */
const WIDTH_PER_CHARACTER_EMS = 0.58;

export function TypingForm({ graphic, onGraphicChange }: TypingFormProps): ReactElement {
  const { t } = useTranslation();
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  const [listSize, handleLayout] = useElementSize();
  const sampleText = graphic.text.trim() || t('newSignature.name');
  const fontSize = Math.min(MAX_FONT_SIZE, (listSize?.width ?? Infinity) / sampleText.length / WIDTH_PER_CHARACTER_EMS);
  return (
    <>
      <FormField
        label={t('newSignature.name')}
        value={graphic.text}
        maxLength={MAX_SIGNATURE_TEXT_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => onGraphicChange({ ...graphic, text })}
      />
      <Column role="radiogroup" aria-label={t('newSignature.style')} gap="sm" onLayout={handleLayout}>
        {HANDWRITING_FONT_FAMILIES.map((font) => (
          <PaperOption
            key={font}
            aria-label={font}
            isSelected={font === graphic.font}
            onPress={() => onGraphicChange({ ...graphic, font })}
            style={styles.option}
          >
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.sample, { fontSize }, areFontsLoaded && { fontFamily: font }]}
            >
              {sampleText}
            </Text>
            <ThemeContext value={LIGHT_THEME}>
              <Column style={styles.mark}>
                <SelectionMark isSelected={font === graphic.font} />
              </Column>
            </ThemeContext>
          </PaperOption>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  sample: { flex: 1, paddingHorizontal: SPACING.md, lineHeight: SAMPLE_HEIGHT, color: SIGNATURE_INK_COLOR },
  mark: { marginRight: SPACING.sm },
});
