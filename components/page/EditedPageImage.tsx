import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitSize, rotateSize, type Size } from '@/domain/geometry';
import { getVisibleRect, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { PageImage } from './PageImage';

export interface EditedPageImageProps {
  /** The saved file. */
  source: PdfSource;
  page: EditedPage;
  /** The page's index among `pageCount` displayed pages, which its pending page number shows. */
  pageIndex: number;
  pageCount: number;
  /** The layout size of the parent, which clips the image. */
  size: Size;
  /** The layout length that sets the resolution. While it stays the same, a rotation needs no new image. */
  longEdge?: number;
}

/** A page with its pending edits. */
export function EditedPageImage({ source, page, size, ...props }: EditedPageImageProps): ReactElement {
  const { sourceIndex, sourceSize, cropRect, rotation } = page;
  const { longEdge = Math.max(size.width, size.height) } = props;
  const unrotatedSize = rotateSize(size, rotation);
  const visibleRect = getVisibleRect(page);
  const scale = unrotatedSize.width / visibleRect.width;
  const renderSize = fitSize(sourceSize, { width: longEdge, height: longEdge });
  return (
    <View
      style={{
        ...unrotatedSize,
        position: 'absolute',
        left: (size.width - unrotatedSize.width) / 2,
        top: (size.height - unrotatedSize.height) / 2,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    >
      <View
        style={{
          position: 'absolute',
          left: -visibleRect.x * scale,
          top: -visibleRect.y * scale,
          width: sourceSize.width * scale,
          height: sourceSize.height * scale,
        }}
      >
        <PageImage source={source} pageIndex={sourceIndex} width={renderSize.width} />
      </View>
      {cropRect && (
        <PageImage source={source} pageIndex={sourceIndex} region={cropRect} width={unrotatedSize.width} isOverlay />
      )}
    </View>
  );
}
