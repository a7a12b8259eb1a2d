import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, applyOpacity, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column } from './Stack';

interface StatusViewProps {
  /** An illustration, or a StatusIcon. */
  art: ReactNode;
  title: string;
  message: string;
  /** Up to two buttons. */
  children?: ReactNode;
}

/** An empty, finished or failed state. It centres itself in a ScreenScrollView. */
export function StatusView({ art, title, message, children }: StatusViewProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <View style={styles.art}>{art}</View>
      <Column gap="sm">
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="contentSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {Boolean(children) && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function StatusIcon({ icon, tone = 'brand' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  const { content, surface } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[surface];
  return (
    <View style={[styles.halo, { backgroundColor: applyOpacity(backgroundColor, 0.5) }]}>
      <View style={[styles.disc, { backgroundColor }]}>
        <AppIcon icon={icon} color={content} size={36} />
      </View>
    </View>
  );
}

/** The state of a screen that failed to load. */
export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <StatusView
      art={<StatusIcon icon={TriangleAlert} tone="danger" />}
      title={t('common.errorTitle')}
      message={formatError(error)}
    >
      <AppButton label={t('actions.retry')} icon={RotateCw} onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, flexGrow: 1, alignSelf: 'center', justifyContent: 'center', padding: 6 },
  art: { alignItems: 'center' },
  actions: { marginTop: SPACING.xs },
  halo: { padding: 14, borderRadius: RADII.round },
  disc: { padding: SPACING.xl, borderRadius: RADII.round },
});
