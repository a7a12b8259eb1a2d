import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { useScannerScreenOptions } from '@/features/scanner/useScannerScreenOptions';
import { useScanPages } from '@/features/scanner/useScanSession';
import type { ScreenProps } from '@/hooks/navigation';
import { AdjustHeader } from './AdjustHeader';
import type { StageView } from './AdjustStage';
import { PageAdjuster } from './PageAdjuster';
import { PendingPage } from './PendingPage';

export function ScanAdjustScreen({ navigation, route }: ScreenProps<'ScanAdjust'>): ReactElement {
  const pages = useScanPages();
  const [chosenIndex, setChosenIndex] = useState(() => pages.findIndex(({ id }) => id === route.params?.pageId));
  const [view, setView] = useState<StageView>('corners');
  const pageIndex = Math.max(0, Math.min(chosenIndex, pages.length - 1));
  const position = { pageIndex, pageCount: pages.length, onPageIndexChange: setChosenIndex };
  const page = pages.at(pageIndex);
  useScannerScreenOptions();

  useEffect(() => {
    if (!page && navigation.isFocused()) navigation.goBack();
  }, [page, navigation]);

  return (
    <Screen>
      {page?.imageSize && (
        <PageAdjuster key={page.id} storedPage={page} position={position} preferredView={view} onViewChange={setView} />
      )}
      {page && !page.imageSize && (
        <>
          <AdjustHeader {...position} />
          <PendingPage pageId={page.id} />
        </>
      )}
    </Screen>
  );
}
