import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { PreviewImage } from '@/components/page/PageImage';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { SerialQueue } from '@/domain/SerialQueue';
import { useTheme } from '@/hooks/useTheme';
import { useScanPreview } from './useScanPreview';
import { useHasAnalysisFailed } from './useScanSession';

const THUMBNAIL_LONG_EDGE = 110;
const thumbnailQueue = new SerialQueue();

export function PendingIndicator(): ReactElement {
  return <ActivityIndicator aria-hidden color={useTheme().colors.contentSecondary} />;
}

function CleanedThumbnail({ page }: { page: SessionPage }): ReactElement {
  const preview = useScanPreview(page, THUMBNAIL_LONG_EDGE, { isPaused: !useIsFocused(), queue: thumbnailQueue });
  if (preview.hasFailed) return <AppIcon icon={FileX} color="contentSecondary" />;
  return preview.lastValue ? (
    <PreviewImage uri={preview.lastValue.imageUri} contentFit="cover" />
  ) : (
    <PendingIndicator />
  );
}

/** A cleaned page that covers its parent. The parent centres its children. */
export function ScanThumbnail({ page }: { page: SessionPage }): ReactElement {
  if (useHasAnalysisFailed(page.id)) return <AppIcon icon={FileX} color="dangerSolid" />;
  return page.imageSize ? <CleanedThumbnail page={page} /> : <PendingIndicator />;
}
