import { ANNOTATE_SCREENS } from '@/features/annotate/screens';
import { BATCH_SCREENS } from '@/features/batch/screens';
import { COMPRESS_SCREENS } from '@/features/compress/screens';
import { CONVERT_SCREENS } from '@/features/convert/screens';
import { EDITOR_SCREENS } from '@/features/editor/screens';
import { EXPORT_SCREENS } from '@/features/export/screens';
import { MERGE_SCREENS } from '@/features/merge/screens';
import { PAGE_NUMBERS_SCREENS } from '@/features/pageNumbers/screens';
import { PROTECT_SCREENS } from '@/features/protect/screens';
import { PURCHASE_SCREENS } from '@/features/purchase/screens';
import { READER_SCREENS } from '@/features/reader/screens';
import { SCANNER_SCREENS } from '@/features/scanner/screens';
import { SETTINGS_SCREENS } from '@/features/settings/screens';
import { SIGN_SCREENS } from '@/features/sign/screens';
import { WATERMARK_SCREENS } from '@/features/watermark/screens';
import type { ScreenTable } from '@/hooks/navigation';

export const SCREENS: Omit<ScreenTable, 'Tabs'> = {
  ...ANNOTATE_SCREENS,
  ...BATCH_SCREENS,
  ...COMPRESS_SCREENS,
  ...CONVERT_SCREENS,
  ...EDITOR_SCREENS,
  ...EXPORT_SCREENS,
  ...MERGE_SCREENS,
  ...PAGE_NUMBERS_SCREENS,
  ...PROTECT_SCREENS,
  ...PURCHASE_SCREENS,
  ...READER_SCREENS,
  ...SCANNER_SCREENS,
  ...SETTINGS_SCREENS,
  ...SIGN_SCREENS,
  ...WATERMARK_SCREENS,
};
