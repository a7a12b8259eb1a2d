import CircleX from 'lucide-react-native/icons/circle-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { FileName } from '@/components/FileName';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PickedFile } from '@/services/device/FilePicker';
import { importWatermarkImage, releaseWatermarkImage } from '@/services/stamp/watermarkImages';

interface ImageFieldProps {
  image: PickedFile | null;
  onImageChange: (image: PickedFile | null) => void;
}

const SINGLE_FILE = { allowsMultiple: false };
/** That of the text field in whose place this is, so that switching does not resize the preview. */
const FIELD_HEIGHT = 46;

export function ImageField({ image, onImageChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const services = useServices();
  const { filePicker } = services;

  async function importImage([file]: PickedFile[]): Promise<void> {
    if (!file) return;
    const importedImage = await importWatermarkImage(services, file);
    if (navigation.isFocused()) onImageChange(importedImage);
    else releaseWatermarkImage(services, importedImage.uri);
  }
  const [pickPhoto, isPickingPhoto] = useAction(() => filePicker.pickPhotos(SINGLE_FILE).then(importImage));
  const [pickFile, isPickingFile] = useAction(() => filePicker.pickFiles('any', SINGLE_FILE).then(importImage));

  if (image) {
    return (
      <Row gap="sm" style={styles.chosenImage}>
        <AppIcon icon={ImageIcon} color="brandSolid" size={20} />
        <Column isFlexible>
          <FileName name={image.name} />
        </Column>
        <IconButton
          icon={CircleX}
          label={t('watermark.removeImage')}
          color="contentSecondary"
          onPress={() => onImageChange(null)}
        />
      </Row>
    );
  }
  const buttonProps = { variant: 'tonal', style: styles.button } as const;
  return (
    <Row gap="sm">
      <AppButton
        {...buttonProps}
        label={t('watermark.photos')}
        icon={Images}
        isBusy={isPickingPhoto}
        onPress={pickPhoto}
      />
      <AppButton
        {...buttonProps}
        label={t('source.browse')}
        icon={FolderOpen}
        isBusy={isPickingFile}
        onPress={pickFile}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexGrow: 1, flexShrink: 1, minHeight: FIELD_HEIGHT, borderRadius: RADII.field },
  chosenImage: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.outlineStrong,
  },
}));
