import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, applyOpacity } from '@/constants/theme';
import { getContrastColor, type PaletteColorName } from '@/domain/stamp/colors';
import { createThemedStyles } from '@/hooks/useTheme';
import { Row } from './Stack';
import { TouchArea } from './TouchArea';

interface ColorPickerProps {
  palette: Partial<Record<PaletteColorName, string>>;
  value: string;
  onValueChange: (color: string) => void;
}

export function ColorPicker({ palette, value, onValueChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('markup.color')} style={styles.group}>
      {Object.entries(palette).map(([name, color]) => (
        <TouchArea
          key={name}
          role="radio"
          aria-label={t(`markup.colors.${name as PaletteColorName}`)}
          aria-checked={color === value}
          onPress={() => onValueChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Check size={16} strokeWidth={3} color={getContrastColor(color)} />}
            </View>
          </View>
        </TouchArea>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexShrink: 1, flexWrap: 'wrap' },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3, borderRadius: RADII.round },
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: RADII.round, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.brandSolid },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: applyOpacity(colors.outlineStrong, 0.6),
  },
}));
