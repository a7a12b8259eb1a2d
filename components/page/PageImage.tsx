import { Image, type ImageContentFit } from 'expo-image';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { Skeleton } from '@/components/Skeleton';
import { getRenderWidthPixels, usePageImage } from '@/hooks/usePagePreview';
import type { PageImageRequest } from '@/services/PagePreviews';

interface PreviewImageProps {
  uri: string;
  contentFit?: ImageContentFit;
}

/** Fills its parent. The image library's disk cache is off, because the image may be of a protected document. */
export function PreviewImage({ uri, contentFit = 'fill' }: PreviewImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      alt=""
      cachePolicy="memory"
      allowDownscaling={false}
      contentFit={contentFit}
      style={styles.image}
    />
  );
}

export interface PageImageProps extends Omit<PageImageRequest, 'widthPixels'> {
  /** The width at which the image is laid out, which sets its resolution. */
  width: number;
  contentFit?: ImageContentFit;
  /** Shows nothing until the image is ready, for a sharper layer over another PageImage. */
  isOverlay?: boolean;
}

/** A rendered page, or a region of one, that fills its parent. */
export function PageImage({ width, contentFit, isOverlay, ...request }: PageImageProps): ReactElement | null {
  const { t } = useTranslation();
  const { pageIndex, region, hiddenAnnotationIndexes } = request;
  const source = { uri: request.source.uri, password: request.source.password };
  const widthPixels = getRenderWidthPixels(width);
  const image = usePageImage({ source, pageIndex, widthPixels, region, hiddenAnnotationIndexes });
  if (image.value) return <PreviewImage key={`${source.uri}#${pageIndex}`} uri={image.value} contentFit={contentFit} />;
  if (isOverlay) return null;
  if (!image.hasFailed) return <Skeleton style={styles.placeholder} />;
  return (
    <View role="img" aria-label={t('common.pageUnavailable')} style={styles.placeholder}>
      <AppIcon icon={FileX} color="outlineStrong" />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
});
