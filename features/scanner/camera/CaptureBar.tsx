import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BrandGradient } from '@/components/BrandGradient';
import { Row } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH } from '@/constants/layout';
import { LIGHT_THEME, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { PendingIndicator } from '@/features/scanner/ScanThumbnail';
import type { FilePicking } from '@/hooks/useFilePicking';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface CaptureBarProps {
  /** Absent when there is no camera, whose status view offers the import instead. */
  shutter?: ReactElement;
  pageCount: number;
  photoPicking: FilePicking;
  onDone: () => void;
}

export function CaptureBar({ shutter, pageCount, photoPicking, onDone }: CaptureBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.bar, { marginBottom: useLayout().bottomInset }]}>
      <Row isFlexible>
        {shutter && (
          <TouchArea aria-busy={photoPicking.isBusy} onPress={photoPicking.onPress} style={styles.button}>
            <View style={styles.photosIcon}>
              {photoPicking.isBusy ? <PendingIndicator /> : <AppIcon icon={Images} size={20} />}
            </View>
            <AppText variant="control" {...LABEL_PROPS}>
              {t('scan.photos')}
            </AppText>
          </TouchArea>
        )}
      </Row>
      {shutter}
      <Row isFlexible style={styles.trailing}>
        {pageCount > 0 && (
          <TouchArea
            aria-label={t('scan.finish', { count: pageCount })}
            onPress={onDone}
            style={[styles.button, styles.done]}
          >
            <BrandGradient />
            <AppText variant="button" color="contentOnGradient" {...LABEL_PROPS}>
              {t('actions.done')}
            </AppText>
            <View style={styles.badge}>
              <AppText variant="control" style={styles.count} {...LABEL_PROPS}>
                {formatNumber(pageCount)}
              </AppText>
            </View>
          </TouchArea>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round } as const;
  return {
    bar: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.xs,
    },
    trailing: { justifyContent: 'flex-end' },
    button: { ...circle, flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
    photosIcon: { ...circle, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, backgroundColor: colors.surfaceMuted },
    done: { height: 46, gap: 6, paddingLeft: 14, paddingRight: 9, overflow: 'hidden' },
    badge: { ...circle, minWidth: 26, height: 26, paddingHorizontal: SPACING.xs, backgroundColor: colors.paper },
    count: { color: LIGHT_THEME.colors.brandSolid, fontWeight: '800' },
  };
});
