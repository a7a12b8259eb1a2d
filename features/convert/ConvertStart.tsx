import FileInput from 'lucide-react-native/icons/file-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { FannedPages } from '@/components/art/FannedPages';
import { ScreenScrollView } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { StatusView } from '@/components/StatusView';
import { SPACING } from '@/constants/theme';
import type { FilePicking } from '@/hooks/useFilePicking';

export interface PickerProps {
  filePicking: FilePicking;
  photoPicking: FilePicking;
}

/** The same in every language. */
const FORMAT_NAMES = ['Word', 'Excel', 'PowerPoint', 'EPUB', 'Markdown', 'HTML', 'RTF', 'CSV'];

export function ConvertStart({ filePicking, photoPicking }: PickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <StatusView
        art={<FannedPages icon={FileInput} color="categoryConvert" />}
        title={t('convert.startTitle')}
        message={t('convert.startMessage')}
      >
        <Row gap="sm" style={styles.formats}>
          {[...FORMAT_NAMES, t('convert.formats.text'), t('convert.formats.images')].map((name) => (
            <StatusTag key={name} label={name} />
          ))}
        </Row>
        <AppButton label={t('convert.chooseFiles')} icon={FolderOpen} {...filePicking} />
        <AppButton label={t('convert.choosePhotos')} icon={Images} variant="tonal" {...photoPicking} />
      </StatusView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  formats: { flexWrap: 'wrap', justifyContent: 'center', marginBottom: SPACING.lg },
});
