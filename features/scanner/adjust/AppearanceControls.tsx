import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LabeledSlider } from '@/components/LabeledSlider';
import { TouchArea } from '@/components/TouchArea';
import { RADII, SPACING } from '@/constants/theme';
import { SCAN_MODES, TONE_RANGE } from '@/domain/scan/page';
import { ScanThumbnail } from '@/features/scanner/ScanThumbnail';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PageDraft } from './usePageDraft';

const TONE_NAMES = ['contrast', 'brightness'] as const;

/** The four modes, each with its preview, and the two sliders. */
export function AppearanceControls({ draft, isShort }: { draft: PageDraft; isShort: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { page, previewChanges, saveChanges } = draft;
  return (
    <View>
      <View role="radiogroup" aria-label={t('scan.mode')} style={styles.modes}>
        {SCAN_MODES.map((mode) => (
          <TouchArea
            key={mode}
            role="radio"
            aria-checked={mode === page.mode}
            onPress={() => saveChanges({ mode })}
            style={styles.mode}
          >
            <View style={[styles.ring, mode === page.mode && styles.selectedRing]}>
              <View style={[styles.thumbnail, isShort && styles.shortThumbnail]}>
                {/* Without the sliders' values, so that the large preview alone follows a drag. */}
                <ScanThumbnail page={{ ...page, mode, contrast: 0, brightness: 0 }} />
              </View>
            </View>
            <AppText variant="control" color={mode === page.mode ? 'brandSolid' : 'contentSecondary'} isCentered>
              {t(`scan.modes.${mode}`)}
            </AppText>
          </TouchArea>
        ))}
      </View>
      {TONE_NAMES.map((name) => (
        <LabeledSlider
          key={name}
          label={t(`scan.adjust.${name}`)}
          range={TONE_RANGE}
          value={page[name]}
          valueText={(page[name] > 0 ? '+' : '') + formatNumber(page[name])}
          onValueChange={(value) => previewChanges({ [name]: value })}
          onSlidingComplete={(value) => saveChanges({ [name]: value })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modes: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.xs },
  mode: { flex: 1, alignItems: 'center', gap: 2, borderRadius: RADII.field },
  ring: {
    width: '100%',
    maxWidth: 76,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.field,
  },
  selectedRing: { borderColor: colors.brandSolid },
  thumbnail: {
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  shortThumbnail: { height: 44 },
}));
