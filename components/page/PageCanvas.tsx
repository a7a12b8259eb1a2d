import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/geometry';
import { useElementSize } from '@/hooks/useElementSize';

interface PageCanvasProps {
  /** In points, as displayed. */
  pageSize: Size;
  /** Renders the page and what lies on it, at `size`. `scale` is layout units per point. */
  children: (size: Size, scale: number) => ReactNode;
}

/** Takes the free space of a screen, and centres one page in it as large as fits. */
export function PageCanvas({ pageSize, children }: PageCanvasProps): ReactElement {
  const [bounds, handleLayout] = useElementSize();
  const size = bounds && fitSize(pageSize, bounds);
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {size && <View style={[styles.page, size]}>{children(size, size.width / pageSize.width)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.md },
  page: { position: 'absolute' },
});
