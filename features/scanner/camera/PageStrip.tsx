import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { showMenu } from '@/components/overlay/MenuSheet';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { usePageDeletion, useScanPages, useScanSession } from '@/features/scanner/useScanSession';
import { useAction } from '@/hooks/useAction';
import { createThemedStyles } from '@/hooks/useTheme';
import { StripTile, TILE_PITCH, TILE_SIZE, type StripDrag } from './StripTile';

interface PageStripProps {
  onAdjust: (pageId: string) => void;
  onRetake: (pageId: string) => void;
}

/** The captured pages and a slot for the next. A tap opens a page's menu, and a long press drags it. */
export function PageStrip({ onAdjust, onRetake }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useScanSession();
  const pages = useScanPages();
  const deletePage = usePageDeletion();
  const scrollViewRef = useRef<ScrollView>(null);
  const drag = useSharedValue<StripDrag>(null);

  const [dropPage] = useAction((pageId: string, targetIndex: number) =>
    session.movePage(pageId, targetIndex).finally(() => drag.set(null)),
  );

  const [openMenu] = useAction(async (pageId: string, pageIndex: number) => {
    const movePage = (offset: number) => () => session.movePage(pageId, pageIndex + offset);
    const runChoice = await showMenu<() => unknown>(t('common.pageNumber', { number: pageIndex + 1 }), [
      { value: () => onAdjust(pageId), label: t('scan.page.adjust'), icon: SlidersHorizontal },
      { value: () => onRetake(pageId), label: t('scan.page.retake'), icon: Camera },
      { value: movePage(-1), label: t('scan.page.moveEarlier'), icon: ArrowLeft, disabled: pageIndex === 0 },
      {
        value: movePage(1),
        label: t('scan.page.moveLater'),
        icon: ArrowRight,
        disabled: pageIndex === pages.length - 1,
      },
      { value: () => deletePage(pageId), label: t('actions.delete'), icon: Trash, isDestructive: true },
    ]);
    await runChoice?.();
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View style={{ width: pages.length * TILE_PITCH }}>
        {pages.map((page, pageIndex) => (
          <StripTile
            key={page.id}
            page={page}
            pageIndex={pageIndex}
            pageCount={pages.length}
            drag={drag}
            onPress={() => openMenu(page.id, pageIndex)}
            onDrop={(targetIndex) => dropPage(page.id, targetIndex)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.nextSlot}>
        <AppText variant="control" color="categoryScan" allowFontScaling={false}>
          {pages.length + 1}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { width: '100%', maxWidth: MAX_FORM_WIDTH, flexGrow: 0, flexShrink: 0, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  nextSlot: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.categoryScan,
    borderRadius: RADII.page,
  },
}));
