import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EditedPageImage, type EditedPageImageProps } from '@/components/page/EditedPageImage';
import { PageFrame } from '@/components/page/PageFrame';
import { PageTile } from '@/components/page/PageTile';
import { CELL_PADDING, usePageGrid } from '@/components/page/usePageGrid';
import type { Move } from '@/components/reorder/slots';
import { useMoveActions } from '@/components/reorder/useMoveActions';
import { SelectionMark } from '@/components/SelectionMark';
import { Skeleton } from '@/components/Skeleton';
import { StatusTag } from '@/components/StatusTag';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { fitSize } from '@/domain/geometry';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import { createThemedStyles } from '@/hooks/useTheme';

type GridPageProps = Omit<EditedPageImageProps, 'size'>;

interface EditorPageTileProps extends GridPageProps {
  /** During a drag, the number that a drop would give the page. */
  pageNumber: number;
  isLoading: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  onPress: (pageIndex: number) => void;
  onMenuRequest: (pageIndex: number) => void;
  onMove: (move: Move) => void;
}

/** Given stable callbacks, it renders only when an edit or a selection concerns its page. */
export const EditorPageTile = memo(function EditorPageTile(props: EditorPageTileProps): ReactElement {
  const { pageNumber, isLoading, isSelecting, isSelected, onPress, onMenuRequest, onMove, ...imageProps } = props;
  const { page, pageIndex, pageCount } = imageProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const grid = usePageGrid();
  const getMoveActions = useMoveActions(pageCount, onMove);
  return (
    <TouchArea
      role="checkbox"
      aria-label={t('common.pageNumber', { number: pageIndex + 1 })}
      aria-checked={isSelected}
      disabled={isLoading}
      {...getMoveActions(pageIndex)}
      onPress={() => onPress(pageIndex)}
      onMenuRequest={() => onMenuRequest(pageIndex)}
      // A long press lifts the page, so only a right click opens the menu.
      onLongPress={undefined}
      style={styles.target}
    >
      <PageTile
        grid={grid}
        pageNumber={pageNumber}
        pageSize={getDisplaySize(page)}
        isSelected={isSelected}
        badge={isSelecting && <SelectionMark isSelected={isSelected} />}
      >
        {(size) =>
          isLoading ? (
            <Skeleton style={StyleSheet.absoluteFill} />
          ) : (
            <EditedPageImage {...imageProps} size={size} longEdge={grid.pageBounds.height} />
          )
        }
      </PageTile>
    </TouchArea>
  );
});

/** The page under the pointer. `movedCount` includes the other selected pages that move with it. */
export function LiftedPage({ movedCount, ...imageProps }: GridPageProps & { movedCount: number }): ReactElement {
  const styles = useStyles();
  const grid = usePageGrid();
  const size = fitSize(getDisplaySize(imageProps.page), grid.pageBounds);
  return (
    <View style={[styles.pageBox, grid.pageBounds]}>
      <View style={styles.lifted}>
        <PageFrame size={size}>
          <EditedPageImage {...imageProps} size={size} longEdge={grid.pageBounds.height} />
        </PageFrame>
        <View style={styles.count}>{movedCount > 1 && <StatusTag label={`${movedCount}`} tone="brand" isSolid />}</View>
      </View>
    </View>
  );
}

export function PageDropSlot({ page, pageNumber }: { page: EditedPage; pageNumber: number }): ReactElement {
  const styles = useStyles();
  const grid = usePageGrid();
  return (
    <View style={styles.cell}>
      <View style={[styles.pageBox, grid.pageBounds]}>
        <View style={[styles.slot, fitSize(getDisplaySize(page), grid.pageBounds)]} />
      </View>
      <AppText variant="label" color="brandSolid" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.number}>
        {pageNumber}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', pointerEvents: 'box-only' },
  cell: { alignItems: 'center' },
  pageBox: { margin: CELL_PADDING, alignItems: 'center', justifyContent: 'center' },
  lifted: {
    padding: 3,
    borderRadius: RADII.page + 3,
    backgroundColor: colors.brandSolid,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '4deg' }, { scale: 1.08 }],
  },
  count: { position: 'absolute', top: -SPACING.sm, right: -SPACING.sm },
  slot: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.page,
    borderColor: colors.brandSolid,
    backgroundColor: colors.brandSubtle,
  },
  number: { marginTop: 2 },
}));
