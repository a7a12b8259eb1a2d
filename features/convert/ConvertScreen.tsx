import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getInputFormat, isImageFile } from '@/domain/convert/formats';
import type { LibraryDocument } from '@/domain/document';
import { splitFileName } from '@/domain/fileNames';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useFilePicking } from '@/hooks/useFilePicking';
import { useImport } from '@/hooks/useImport';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { ConvertStart } from './ConvertStart';
import { ImageArranger } from './ImageArranger';
import { useConversion } from './useConversion';
import { useImageList } from './useImageList';

const PICK_OPTIONS = { allowsMultiple: true };

/** Documents and a single image convert at once. Several images are first put in order. */
export function ConvertScreen({ navigation, route }: ScreenProps<'Convert'>): ReactElement {
  const { t } = useTranslation();
  const { temporaryFiles } = useServices();
  const { importPdfs } = useImport();
  const runConversions = useConversion();
  const imageList = useImageList();
  const { images } = imageList;
  const hasImages = images.length > 0;
  const routeFiles = route.params?.files;

  function showDocuments(documents: LibraryDocument[]): void {
    if (documents.length === 1) navigation.replace('Editor', { documentId: documents[0].id });
    else if (documents.length > 1) navigation.popTo('Tabs', { screen: 'Files' });
  }

  async function receiveFiles(files: PickedFile[]): Promise<void> {
    const newImages = files.filter(({ name }) => isImageFile(name));
    const isArranging = hasImages || newImages.length > 1;
    if (isArranging) imageList.addImages(newImages);
    const sources = files.filter((file) => getInputFormat(file.name) && !(isArranging && newImages.includes(file)));
    try {
      const imported = await importPdfs(files.filter(({ name }) => !getInputFormat(name)));
      const converted = await runConversions(
        sources.map((file) => ({ files: [file], name: splitFileName(file.name).stem })),
      );
      if (isArranging) return;
      if (converted.length === 0 && files === routeFiles) navigation.goBack();
      else showDocuments([...imported, ...converted]);
    } finally {
      await temporaryFiles.discardFiles(sources);
    }
  }

  const [openFiles] = useAction(receiveFiles);
  const [createPdf] = useAction(async (name: string) => showDocuments(await runConversions([{ files: images, name }])));
  const pickers = {
    filePicking: useFilePicking((picker) => picker.pickFiles('convertible', PICK_OPTIONS), receiveFiles),
    photoPicking: useFilePicking((picker) => picker.pickPhotos(PICK_OPTIONS), receiveFiles),
  };

  const openRouteFiles = useEffectEvent(openFiles);
  useEffect(() => {
    if (routeFiles) openRouteFiles(routeFiles);
  }, [routeFiles]);

  const [confirmLeaving] = useAction(async (action: NavigationAction) => {
    const text = { title: t('convert.discardTitle'), message: t('convert.discardMessage') };
    // Only the finished PDF's Editor replaces this screen.
    const mayLeave =
      action.type === 'REPLACE' ||
      (await confirmAction({ ...text, confirmLabel: t('actions.discard'), isDestructive: true }));
    if (mayLeave) navigation.dispatch(action);
  });
  usePreventRemove(hasImages, ({ data }) => confirmLeaving(data.action));

  return (
    <Screen>
      <ScreenHeader
        title={t(hasImages ? 'convert.imagesTitle' : 'convert.title')}
        subtitle={hasImages ? t('convert.imageCount', { count: images.length }) : t('app.tagline')}
        onBack={navigation.goBack}
      />
      {hasImages ? (
        <ImageArranger imageList={imageList} onCreatePdf={createPdf} {...pickers} />
      ) : (
        <ConvertStart {...pickers} />
      )}
    </Screen>
  );
}
