import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileImage from 'lucide-react-native/icons/file-image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { Card } from '@/components/Card';
import { FileName } from '@/components/FileName';
import { IconButton } from '@/components/IconButton';
import { PreviewImage } from '@/components/page/PageImage';
import { Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PickedFile } from '@/services/device/FilePicker';
import type { ImageList } from './useImageList';

interface ImageCardProps {
  image: PickedFile;
  index: number;
  imageList: ImageList;
  isLifted?: boolean;
}

/** Neither Android nor a browser can show a TIFF file. */
const TIFF_NAME = /\.tiff?$/i;

export function ImageCard({ image, index, imageList, isLifted }: ImageCardProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const styles = useStyles();
  const { name, uri } = image;
  return (
    <Card style={[styles.card, isLifted && styles.lifted]}>
      <View style={styles.preview}>
        {TIFF_NAME.test(name) ? (
          <AppIcon icon={FileImage} color="contentSecondary" size={40} strokeWidth={1.5} />
        ) : (
          <PreviewImage uri={fileStore.getImageUri(uri)} contentFit="contain" />
        )}
        <View style={styles.number}>
          <StatusTag label={`${index + 1}`} tone="brand" isSolid />
        </View>
      </View>
      <View style={styles.name}>
        <FileName name={name} variant="control" />
      </View>
      <Row style={styles.actions}>
        <IconButton
          icon={ArrowLeft}
          label={t('convert.moveEarlier', { name })}
          disabled={index === 0}
          onPress={() => imageList.moveImage({ fromIndex: index, targetIndex: index - 1 })}
        />
        <IconButton
          icon={Trash}
          label={t('convert.removeImage', { name })}
          color="dangerSolid"
          onPress={() => imageList.removeImage(image)}
        />
        <IconButton
          icon={ArrowRight}
          label={t('convert.moveLater', { name })}
          disabled={index === imageList.images.length - 1}
          onPress={() => imageList.moveImage({ fromIndex: index, targetIndex: index + 1 })}
        />
      </Row>
    </Card>
  );
}

export function ImageDropSlot(): ReactElement {
  return <View style={useStyles().dropSlot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, gap: 0, margin: SPACING.xs, padding: SPACING.xs, paddingBottom: 0 },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card - SPACING.xs,
    backgroundColor: colors.surfaceMuted,
  },
  lifted: { borderColor: colors.brandSolid, boxShadow: SHADOWS.floating },
  dropSlot: {
    flex: 1,
    margin: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brandSolid,
    backgroundColor: colors.brandSubtle,
  },
  number: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  name: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  actions: { justifyContent: 'space-between' },
}));
