import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Stack';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { splitFileName } from '@/domain/fileNames';
import { useLayout } from '@/hooks/useLayout';
import type { PickerProps } from './ConvertStart';
import { ImageCard } from './ImageCard';
import type { ImageList } from './useImageList';

interface ImageArrangerProps extends PickerProps {
  imageList: ImageList;
  onCreatePdf: (name: string) => void;
}

const CARD_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;

export function ImageArranger({ imageList, onCreatePdf, onPickFiles, onPickPhotos }: ImageArrangerProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, gutter } = useLayout();
  const [name, setName] = useState('');
  const defaultName = splitFileName(imageList.images[0].name).stem;

  const form = (
    <Column gap="md" style={styles.form}>
      <FormField
        label={t('convert.nameLabel')}
        placeholder={defaultName}
        value={name}
        onChangeText={setName}
        returnKeyType="done"
      />
      <Row gap="sm" style={styles.buttons}>
        <AppButton
          label={t('convert.addPhotos')}
          icon={Images}
          variant="tonal"
          onPress={onPickPhotos}
          style={styles.button}
        />
        <AppButton
          label={t('convert.addFiles')}
          icon={FolderOpen}
          variant="tonal"
          onPress={onPickFiles}
          style={styles.button}
        />
      </Row>
    </Column>
  );

  return (
    <>
      <FlashList
        data={imageList.images}
        keyExtractor={({ uri }) => uri}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / CARD_WIDTH))}
        ListHeaderComponent={form}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter - SPACING.xs, paddingVertical: SPACING.sm }}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <ImageCard image={item} index={index} imageList={imageList} />
          </View>
        )}
      />
      <ActionFooter>
        <AppButton
          label={t('convert.createPdf')}
          icon={Check}
          onPress={() => onCreatePdf(name.trim() || defaultName)}
        />
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, padding: SPACING.xs, paddingBottom: SPACING.sm },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  cell: { padding: SPACING.xs },
});
