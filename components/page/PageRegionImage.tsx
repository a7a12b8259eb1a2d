import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Rect } from '@/domain/geometry';
import { getRenderWidthPixels, usePageImage } from '@/hooks/usePagePreview';
import type { PageImageRequest } from '@/services/PagePreviews';
import { PreviewImage } from './PageImage';
import { getRectStyle } from './rectStyle';

interface PageRegionImageProps extends Omit<PageImageRequest, 'widthPixels'> {
  region: Rect;
  /** Layout units per point. */
  scale: number;
  /** The layout width that sets the resolution. */
  width: number;
}

/** Covers part of a page with an image of its own. The previous image stays until the new one is rendered. */
export function PageRegionImage({ scale, width, ...request }: PageRegionImageProps): ReactElement | null {
  const { region } = request;
  const uri = usePageImage({ ...request, widthPixels: getRenderWidthPixels(width) }).value;
  const [shown, setShown] = useState<{ uri: string; region: Rect } | null>(null);
  if (uri && uri !== shown?.uri) setShown({ uri, region });
  return (
    shown && (
      <View key={JSON.stringify(shown.region)} testID="pageRegion" style={getRectStyle(shown.region, scale)}>
        <PreviewImage uri={shown.uri} />
      </View>
    )
  );
}
