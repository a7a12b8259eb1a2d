import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { RADII, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Stack';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isSolid?: boolean;
  isLarge?: boolean;
}

export function StatusTag({ label, tone = 'neutral', icon, isSolid, isLarge }: StatusTagProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface } = TONE_COLORS[tone];
  const color = isSolid ? 'contentOnSolid' : content;
  return (
    <Row
      gap="xs"
      style={[isLarge ? styles.large : styles.tag, { backgroundColor: colors[isSolid ? content : surface] }]}
    >
      {icon && <AppIcon icon={icon} color={color} size={isLarge ? 16 : 13} strokeWidth={2.5} />}
      <AppText
        variant={isLarge ? 'body' : 'label'}
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.badge },
  large: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.field },
  label: { fontWeight: '700' },
});
