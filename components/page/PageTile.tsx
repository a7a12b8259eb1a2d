import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { LIGHT_THEME, RADII } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/geometry';
import { ThemeContext, createThemedStyles } from '@/hooks/useTheme';
import { PageFrame } from './PageFrame';
import { CELL_PADDING, type PageGrid } from './usePageGrid';

interface PageTileProps {
  grid: PageGrid;
  pageNumber: number;
  /** In points, as displayed. */
  pageSize: Size;
  isSelected?: boolean;
  /** Shown in the page's lower right corner. */
  badge?: ReactNode;
  /** Renders the page's image at `size`. */
  children: (size: Size) => ReactNode;
}

/** One cell of a page grid: the page above its number. */
export function PageTile({ grid, pageNumber, pageSize, isSelected, badge, children }: PageTileProps): ReactElement {
  const styles = useStyles();
  const size = fitSize(pageSize, grid.pageBounds);
  return (
    <View style={[styles.cell, grid.cellSize]}>
      <View style={[styles.pageBox, grid.pageBounds]}>
        <View>
          {isSelected && <View style={styles.ring} />}
          <PageFrame size={size}>{children(size)}</PageFrame>
          <View style={styles.badge}>
            <ThemeContext value={LIGHT_THEME}>{badge}</ThemeContext>
          </View>
        </View>
      </View>
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <AppText
          variant="label"
          color={isSelected ? 'contentOnSolid' : 'contentSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {pageNumber}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignItems: 'center' },
  pageBox: { margin: CELL_PADDING, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: -5,
    borderRadius: RADII.page + 4,
    borderWidth: 2.5,
    borderColor: colors.brandSolid,
  },
  badge: { position: 'absolute', right: 6, bottom: 6 },
  number: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.badge },
  selectedNumber: { backgroundColor: colors.brandSolid },
}));
