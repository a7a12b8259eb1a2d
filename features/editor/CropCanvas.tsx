import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { EditedPageImage, type EditedPageImageProps } from '@/components/page/EditedPageImage';
import { PageCanvas } from '@/components/page/PageCanvas';
import { PageFrame } from '@/components/page/PageFrame';
import { useIsSideBySide } from '@/components/ToolWorkspace';
import { TransformBox } from '@/components/transformBox/TransformBox';
import { DARK_THEME, RADII, SPACING } from '@/constants/theme';
import type { Rect } from '@/domain/geometry';
import { fromFractions, getDisplaySize, toFractions } from '@/domain/pages/editedPage';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

interface CropCanvasProps extends Omit<EditedPageImageProps, 'size'> {
  /** The area to keep, as fractions of the page. */
  fractions: Rect;
  onFractionsChange: (fractions: Rect) => void;
}

/** Dims everything around its parent. As a child of the crop box, it follows a drag without a render. */
function OutsideScrim(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  return (
    <>
      <View style={[styles.scrim, { bottom: '100%', left: -width, right: -width, height }]} />
      <View style={[styles.scrim, { top: '100%', left: -width, right: -width, height }]} />
      <View style={[styles.scrim, { right: '100%', top: 0, bottom: 0, width }]} />
      <View style={[styles.scrim, { left: '100%', top: 0, bottom: 0, width }]} />
    </>
  );
}

/** The whole page, without its pending crop, under a box with handles. */
export function CropCanvas({ page, fractions, onFractionsChange, ...imageProps }: CropCanvasProps): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = useIsSideBySide();
  const { gutter } = useLayout();
  const styles = useStyles();
  const uncroppedPage = { ...page, cropRect: null };
  const pageSize = getDisplaySize(uncroppedPage);
  return (
    <View style={[styles.stage, isSideBySide ? { marginTop: SPACING.md } : { marginHorizontal: gutter }]}>
      <PageCanvas pageSize={pageSize}>
        {(size, scale) => (
          <>
            <PageFrame size={size} style={styles.page}>
              <EditedPageImage {...imageProps} page={uncroppedPage} size={size} />
            </PageFrame>
            <TransformBox
              label={t('crop.area')}
              rect={fromFractions(fractions, pageSize)}
              pageSize={pageSize}
              scale={scale}
              onRectChange={(rect) => onFractionsChange(toFractions(rect, pageSize))}
            >
              <OutsideScrim />
            </TransformBox>
          </>
        )}
      </PageCanvas>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    overflow: 'hidden',
    marginVertical: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: DARK_THEME.colors.outlineStrong,
  },
  page: { borderRadius: 0 },
  scrim: { position: 'absolute', backgroundColor: colors.scrim, pointerEvents: 'none' },
}));
