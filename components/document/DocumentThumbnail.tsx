import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { PageFrame } from '@/components/page/PageFrame';
import { PageImage } from '@/components/page/PageImage';
import { RADII } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import type { Size } from '@/domain/geometry';
import type { PdfSource } from '@/domain/pdf';
import { useDocumentSource } from '@/hooks/useDocument';
import { createThemedStyles } from '@/hooks/useTheme';

const THUMBNAIL_SIZE: Size = { width: 38, height: 52 };

/** Stands where a file has no page to show. */
export function IconThumbnail({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().placeholder}>
      <AppIcon icon={icon} color="contentSecondary" size={18} />
    </View>
  );
}

export function PdfThumbnail({ source }: { source: PdfSource }): ReactElement {
  return (
    <PageFrame aria-hidden size={THUMBNAIL_SIZE}>
      <PageImage source={source} pageIndex={0} width={THUMBNAIL_SIZE.width} contentFit="cover" />
    </PageFrame>
  );
}

/** The first page, or a lock for a document that needs a password. */
export function DocumentThumbnail({ document }: { document: LibraryDocument }): ReactElement {
  const source = useDocumentSource(document);
  return document.requiresPassword ? <IconThumbnail icon={Lock} /> : <PdfThumbnail source={source} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceMuted,
  },
}));
