import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';

interface SizeEstimateProps {
  /** Undefined while it is being computed. */
  estimatedBytes: number | undefined;
  originalBytes: number;
  isSelected: boolean;
}

export function SizeEstimate({ estimatedBytes, originalBytes, isSelected }: SizeEstimateProps): ReactElement {
  const { formatSize } = useFormatters();
  if (estimatedBytes === undefined) return <Skeleton style={styles.skeleton} />;
  return (
    <Column gap="xs" style={styles.estimate}>
      <AppText variant="rowTitle" color={isSelected ? 'brandSolid' : 'contentPrimary'} style={styles.size}>
        ≈ {formatSize(estimatedBytes)}
      </AppText>
      <ProgressBar
        fraction={estimatedBytes / originalBytes}
        color={isSelected ? 'brandSolid' : 'outlineStrong'}
        height={4}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 84, height: 22 },
  estimate: { minWidth: 84 },
  size: { textAlign: 'right' },
});
