import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { FormField } from '@/components/FormField';
import { DragController } from '@/components/reorder/DragController';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { Row } from '@/components/Stack';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { MAX_DOCUMENT_NAME_LENGTH } from '@/domain/document';
import { splitFileName } from '@/domain/fileNames';
import { useLayout } from '@/hooks/useLayout';
import type { PickerProps } from './ConvertStart';
import { ImageCard, ImageDropSlot } from './ImageCard';
import type { ImageList } from './useImageList';

interface ImageArrangerProps extends PickerProps {
  imageList: ImageList;
  onCreatePdf: (name: string) => void;
}

const CARD_WIDTH = 200;
/** The name and the buttons under a square preview. */
const CARD_CONTROLS_HEIGHT = 66;
const MIN_COLUMN_COUNT = 2;

export function ImageArranger({ imageList, onCreatePdf, filePicking, photoPicking }: ImageArrangerProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, gutter } = useLayout();
  const [controller] = useState(() => new DragController());
  const [name, setName] = useState('');
  const defaultName = splitFileName(imageList.images[0].name).stem;
  const sidePadding = gutter - SPACING.xs;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / CARD_WIDTH));
  const width = (contentWidth - 2 * sidePadding) / columnCount;
  const cellSize = { width, height: width + CARD_CONTROLS_HEIGHT };
  const addButtons = [
    { label: t('convert.addPhotos'), icon: Images, ...photoPicking },
    { label: t('convert.addFiles'), icon: FolderOpen, ...filePicking },
  ];

  return (
    <>
      <View style={[styles.form, { marginHorizontal: gutter }]}>
        <FormField
          label={t('convert.nameLabel')}
          placeholder={defaultName}
          value={name}
          maxLength={MAX_DOCUMENT_NAME_LENGTH}
          onChangeText={setName}
          returnKeyType="done"
        />
      </View>
      <ReorderableList
        items={imageList.images}
        getKey={({ uri }) => uri}
        grid={{ columnCount, cellSize, sidePadding }}
        controller={controller}
        bottomClearance={SPACING.md}
        onMove={imageList.moveImage}
        renderItem={(image, _, slotIndex) => (
          <View style={cellSize}>
            <ImageCard image={image} index={slotIndex} imageList={imageList} />
          </View>
        )}
        renderLiftedItem={(image, { targetIndex }) => (
          <View style={cellSize}>
            <ImageCard image={image} index={targetIndex} imageList={imageList} isLifted />
          </View>
        )}
        renderDropSlot={() => <ImageDropSlot />}
        footer={
          <Row gap="sm" style={styles.buttons}>
            {addButtons.map((button) => (
              <AppButton key={button.label} {...button} variant="tonal" style={styles.button} />
            ))}
          </Row>
        }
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
  form: { maxWidth: MAX_FORM_WIDTH, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  buttons: { maxWidth: MAX_FORM_WIDTH, flexWrap: 'wrap', margin: SPACING.xs, marginTop: SPACING.sm },
  button: { flexGrow: 1 },
});
