import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface SizeBar {
  label: string;
  bytes: number;
  isHighlighted?: boolean;
}

/** A small bar chart of sizes. It is laid out in columns, so that the bars share one scale whatever the labels' lengths. */
export function SizeBars({ bars, totalBytes }: { bars: SizeBar[]; totalBytes: number }): ReactElement {
  const { formatSize } = useFormatters();
  const description = bars.map(({ label, bytes }) => `${label} ${formatSize(bytes)}`).join(', ');
  return (
    <View accessible aria-label={description} style={styles.chart}>
      <View style={styles.column}>
        {bars.map(({ label }) => (
          <AppText key={label} variant="footnote" color="contentSecondary" style={styles.text}>
            {label}
          </AppText>
        ))}
      </View>
      <View style={[styles.column, styles.bars]}>
        {bars.map(({ label, bytes, isHighlighted }) => (
          <ProgressBar
            key={label}
            fraction={bytes / totalBytes}
            color={isHighlighted ? 'categoryCompress' : 'outlineStrong'}
            height={10}
          />
        ))}
      </View>
      <View style={[styles.column, styles.sizes]}>
        {bars.map(({ label, bytes, isHighlighted }) => (
          <AppText
            key={label}
            variant="control"
            color={isHighlighted ? 'successSolid' : 'contentPrimary'}
            style={styles.text}
          >
            {formatSize(bytes)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  column: { justifyContent: 'space-around' },
  bars: { flex: 1 },
  sizes: { alignItems: 'flex-end' },
  text: { paddingVertical: 3 },
});
