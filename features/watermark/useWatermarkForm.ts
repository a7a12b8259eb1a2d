import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_WATERMARK_STYLE, type Watermark, type WatermarkStyle } from '@/domain/stamp/watermark';
import { useServices } from '@/hooks/useServices';
import { useHasMissingGlyphs } from '@/hooks/useStampPreview';
import type { PickedFile } from '@/services/device/FilePicker';
import { releaseWatermarkImage } from '@/services/stamp/watermarkImages';

/** Holds both the text and the image, so that switching the kind loses neither. */
interface WatermarkValues extends WatermarkStyle {
  kind: Watermark['kind'];
  text: string;
  image: PickedFile | null;
}

export interface WatermarkForm {
  values: WatermarkValues;
  updateValues(changes: Partial<WatermarkValues>): void;
  /** Null while the text or the image is missing. */
  watermark: Watermark | null;
  hasMissingGlyphs: boolean;
  /** True once the user has typed a text or chosen an image. */
  hasOwnContent: boolean;
}

function createWatermark({ kind, text, image, ...style }: WatermarkValues): Watermark | null {
  if (kind === 'image') return image && { kind, imageUri: image.uri, ...style };
  return text.trim() === '' ? null : { kind, text: text.trim(), ...style };
}

export function useWatermarkForm(): WatermarkForm {
  const { t } = useTranslation();
  const services = useServices();
  const defaultText = t('watermark.defaultText');
  const [values, setValues] = useState<WatermarkValues>({
    ...DEFAULT_WATERMARK_STYLE,
    kind: 'text',
    text: defaultText,
    image: null,
  });
  const { kind, text, image } = values;
  const hasMissingGlyphs = useHasMissingGlyphs(text) && kind === 'text';
  useEffect(() => (image ? () => releaseWatermarkImage(services, image.uri) : undefined), [services, image]);
  return {
    values,
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    watermark: hasMissingGlyphs ? null : createWatermark(values),
    hasMissingGlyphs,
    hasOwnContent: image !== null || !['', defaultText].includes(text.trim()),
  };
}
