import type { ReactElement } from 'react';
import { ScreenScrollView } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusView';
import type { AsyncValue } from '@/hooks/useAsyncValue';
import { PageCanvas } from './PageCanvas';

type LoadStatus = Pick<AsyncValue<unknown>, 'error' | 'hasFailed' | 'retryLoad'>;

export const SKELETON_PAGE_SIZE = { width: 1, height: Math.SQRT2 };

export function PageSkeleton(): ReactElement {
  return <PageCanvas pageSize={SKELETON_PAGE_SIZE}>{(size) => <Skeleton style={size} />}</PageCanvas>;
}

/** Fills a screen whose pages are loading, or failed to load. */
export function PagePlaceholder({ load }: { load: LoadStatus }): ReactElement {
  return load.hasFailed ? (
    <ScreenScrollView>
      <ErrorView error={load.error} onRetry={load.retryLoad} />
    </ScreenScrollView>
  ) : (
    <PageSkeleton />
  );
}
