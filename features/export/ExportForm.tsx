import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { InlineBanner } from '@/components/InlineBanner';
import { ScreenScrollView } from '@/components/Screen';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import type { PdfSource } from '@/domain/pdf';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { FormatList } from './FormatList';
import { PageRangeCard } from './PageRangeCard';
import { useExport } from './useExport';
import { useExportForm, type ExportGroup } from './useExportForm';

interface ExportFormProps {
  source: PdfSource;
  pageCount: number;
  stem: string;
  initialGroup: ExportGroup;
}

const GROUP_SEGMENTS = [
  { value: 'text', icon: FileText },
  { value: 'pages', icon: FileImage },
  { value: 'images', icon: Images },
] as const;

export function ExportForm({ source, pageCount, stem, initialGroup }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const form = useExportForm(initialGroup, pageCount);
  const { group, format, dpi, pageList, pageIndexes } = form;
  const startExport = useExport({ source, format, dpi, pageList, stem });
  // The buttons do not wait for this, and if it fails, the export itself reports the cause.
  const { value: content } = useAsyncValue(
    useCallback((signal: AbortSignal) => engine.run('export.inspectContent', { source }, { signal }), [engine, source]),
  );
  const lacksText = group === 'text' && content?.hasText === false;
  const lacksImages = group === 'images' && content?.imageCount === 0;
  const isEmpty = lacksText || lacksImages;
  const disabled = isEmpty || pageIndexes.length === 0;
  const fileCounts = { text: 1, pages: pageIndexes.length, images: content?.imageCount ?? 0 };

  return (
    <>
      <ScreenScrollView>
        <SegmentedPicker
          label={t('export.groupLabel')}
          segments={GROUP_SEGMENTS.map((segment) => ({ ...segment, label: t(`export.groups.${segment.value}`) }))}
          value={group}
          onValueChange={form.setGroup}
        />
        {lacksText && (
          <InlineBanner tone="warning" title={t('errors.noTextFound')} message={t('export.noTextMessage')} />
        )}
        {lacksImages && (
          <InlineBanner tone="warning" title={t('errors.noImagesFound')} message={t('export.noImagesMessage')} />
        )}
        {source.password !== undefined && (
          <InlineBanner tone="neutral" icon={LockOpen} message={t('export.unprotectedNote')} />
        )}
        <FormatList form={form} source={source} imageCount={content?.imageCount} disabled={isEmpty} />
        <PageRangeCard form={form} source={source} />
        {fileCounts[group] > 1 && (
          <AppText variant="footnote" color="contentSecondary" isCentered>
            {t('export.archiveNote')}
          </AppText>
        )}
      </ScreenScrollView>
      <ActionFooter>
        <AppButton
          label={t('actions.share')}
          icon={Share}
          disabled={disabled}
          onPress={() => startExport('shareSheet')}
        />
        <AppButton
          label={t('actions.saveToFiles')}
          icon={FolderDown}
          variant="plain"
          disabled={disabled}
          onPress={() => startExport('files')}
        />
      </ActionFooter>
    </>
  );
}
