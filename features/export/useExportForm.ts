import { useMemo, useState } from 'react';
import { DEFAULT_EXPORT_DPI, PAGE_IMAGE_FORMATS, TEXT_FORMATS, type ExportFormat } from '@/domain/export/formats';
import { parsePageIndexes } from '@/domain/pages/pageRanges';
import { ALL_PAGES } from '@/domain/pages/pageSelection';

export const GROUP_FORMATS = { text: TEXT_FORMATS, pages: PAGE_IMAGE_FORMATS, images: ['images'] } as const;

export type ExportGroup = keyof typeof GROUP_FORMATS;

export interface ExportFormState {
  group: ExportGroup;
  format: ExportFormat;
  dpi: number;
  /** As typed. Blank stands for every page. */
  pagesText: string;
  pageList: string;
  /** Empty while `pagesText` is invalid. */
  pageIndexes: number[];
  pagesError?: unknown;
  setGroup(group: ExportGroup): void;
  setFormat(format: ExportFormat): void;
  setDpi(dpi: number): void;
  setPagesText(text: string): void;
}

function selectPages(pageList: string, pageCount: number): Pick<ExportFormState, 'pageIndexes' | 'pagesError'> {
  try {
    return { pageIndexes: parsePageIndexes(pageList, pageCount) };
  } catch (pagesError) {
    return { pageIndexes: [], pagesError };
  }
}

export function useExportForm(initialGroup: ExportGroup, pageCount: number): ExportFormState {
  const [group, setGroup] = useState(initialGroup);
  const [formats, setFormats] = useState<Partial<Record<ExportGroup, ExportFormat>>>({});
  const [dpi, setDpi] = useState(DEFAULT_EXPORT_DPI);
  const [pagesText, setPagesText] = useState('');
  const pageList = pagesText.trim() || ALL_PAGES;
  const selection = useMemo(() => selectPages(pageList, pageCount), [pageList, pageCount]);
  return {
    ...selection,
    group,
    format: formats[group] ?? GROUP_FORMATS[group][0],
    dpi,
    pagesText,
    pageList,
    setGroup,
    setFormat: (format) => setFormats({ ...formats, [group]: format }),
    setDpi,
    setPagesText,
  };
}
