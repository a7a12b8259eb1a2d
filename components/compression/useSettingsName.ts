import { useTranslation } from 'react-i18next';
import type { CompressionSettings } from '@/domain/compress/settings';
import { useFormatters } from '@/hooks/useFormatters';

/** Such as "Standard" or "Under 5.0 MB". */
export function useSettingsName({ preset, targetBytes }: CompressionSettings): string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  return targetBytes === null
    ? t(`presets.${preset}`)
    : t('compressionForm.targetSummary', { size: formatSize(targetBytes) });
}
