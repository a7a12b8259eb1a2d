import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowCard } from '@/components/Card';
import { LabeledSlider } from '@/components/LabeledSlider';
import { OPTION_DIVIDER_INSET, OptionRow } from '@/components/OptionRow';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusTag } from '@/components/StatusTag';
import { EXPORT_DPI_RANGE, getPageImageSize } from '@/domain/export/formats';
import type { PdfSource } from '@/domain/pdf';
import { usePdfInfo } from '@/hooks/usePagePreview';
import { GROUP_FORMATS, type ExportFormState } from './useExportForm';

interface FormatListProps {
  form: ExportFormState;
  source: PdfSource;
  /** Undefined until the images are counted. */
  imageCount: number | undefined;
  disabled: boolean;
}

/** Reaches 72, 96, 150, 300 and 600. */
const DPI_STEP = 6;

/** The formats of the chosen group, and the resolution of page images. */
export function FormatList({ form, source, imageCount, disabled }: FormatListProps): ReactElement {
  const { t } = useTranslation();
  const { group, dpi, pageIndexes } = form;
  const pageSize = usePdfInfo(source).value?.pageSizes[pageIndexes[0] ?? 0];
  const title = t(`export.groupTitles.${group}`);
  const notes = {
    text: undefined,
    pages: pageSize && t('export.pixelSize', { ...getPageImageSize(pageSize, dpi) }),
    images: imageCount && !form.pagesText ? t('convert.imageCount', { count: imageCount }) : undefined,
  };
  return (
    <>
      <SectionHeader title={title} note={notes[group]} />
      <RowCard dividerInset={OPTION_DIVIDER_INSET} role="radiogroup" aria-label={title}>
        {GROUP_FORMATS[group].map((format) => (
          <OptionRow
            key={format}
            title={t(`export.formats.${format}`)}
            description={t(`export.descriptions.${format}`)}
            isSelected={format === form.format && !disabled}
            disabled={disabled}
            onSelect={() => form.setFormat(format)}
          >
            {group === 'text' && <StatusTag label={`.${format}`} />}
          </OptionRow>
        ))}
      </RowCard>
      {group === 'pages' && (
        <Card>
          <LabeledSlider
            label={t('export.resolution')}
            value={dpi}
            valueText={t('export.dpi', { dpi })}
            range={EXPORT_DPI_RANGE}
            step={DPI_STEP}
            onValueChange={form.setDpi}
          />
        </Card>
      )}
    </>
  );
}
