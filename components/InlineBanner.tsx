import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface InlineBannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function InlineBanner({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: InlineBannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface } = TONE_COLORS[tone];
  return (
    <Row gap="sm" aria-live="polite" style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <AppIcon icon={icon} color={content} size={title ? 20 : 18} />
      <Column isFlexible gap="xs">
        {title !== undefined && (
          <AppText variant="rowTitle" color={content}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="footnote" color={content}>
            {message}
          </AppText>
        )}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADII.field },
});
