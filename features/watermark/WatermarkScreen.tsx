import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { StampToolScreen } from '@/components/StampToolScreen';
import type { ScreenProps } from '@/hooks/navigation';
import { useStampTool } from '@/hooks/useStampTool';
import { useWatermarkForm } from './useWatermarkForm';
import { WatermarkControls } from './WatermarkControls';

export function WatermarkScreen({ route }: ScreenProps<'Watermark'>): ReactElement {
  const { t } = useTranslation();
  const form = useWatermarkForm();
  const confirmDiscard = (): Promise<boolean> =>
    confirmAction({
      title: t('watermark.discardTitle'),
      message: t('watermark.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
  const tool = useStampTool(
    route.params.documentId,
    form.watermark && { type: 'watermark', payload: form.watermark },
    form.hasOwnContent ? confirmDiscard : undefined,
  );

  return (
    <StampToolScreen title={t('tools.names.watermark')} tool={tool}>
      <WatermarkControls form={form} />
    </StampToolScreen>
  );
}
