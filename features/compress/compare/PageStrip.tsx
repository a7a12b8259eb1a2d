import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PageFrame } from '@/components/page/PageFrame';
import { PageImage } from '@/components/page/PageImage';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import type { PageSaving } from '@/domain/compress/result';
import type { CompressionOutcome } from '@/features/compress/outcomeStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

interface PageStripProps {
  outcome: CompressionOutcome;
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
}

const THUMBNAIL_SIZE = { width: 48, height: 66 };
/** How many pages show before the selected one when the strip opens. */
const LEADING_PAGE_COUNT = 2;

export function PageStrip({ outcome, selectedIndex, onSelect }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSizeChange } = useFormatters();
  const { bottomInset } = useLayout();
  const [initialIndex] = useState(Math.max(0, selectedIndex - LEADING_PAGE_COUNT));

  function renderPage({ item: saving, index }: ListRenderItemInfo<PageSaving>): ReactElement {
    const change = formatSizeChange(saving.before, saving.after);
    const isSelected = index === selectedIndex;
    return (
      <TouchArea
        role="radio"
        aria-checked={isSelected}
        aria-label={t('preview.pageChange', { number: saving.page, change })}
        onPress={() => onSelect(index)}
        style={styles.item}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <PageFrame size={THUMBNAIL_SIZE}>
            <PageImage source={outcome.output} pageIndex={index} width={THUMBNAIL_SIZE.width} contentFit="cover" />
          </PageFrame>
        </View>
        <AppText
          variant="toolbar"
          color={isSelected ? 'contentPrimary' : 'contentSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {change}
        </AppText>
      </TouchArea>
    );
  }

  return (
    <View style={[styles.strip, { marginBottom: bottomInset }]}>
      <FlashList
        horizontal
        data={outcome.result.pageSavings}
        initialScrollIndex={initialIndex}
        renderItem={renderPage}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { height: 98, marginTop: SPACING.md },
  content: { paddingHorizontal: SPACING.sm },
  item: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  ring: { padding: 2, borderRadius: RADII.page + 4, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.brandSolid },
}));
