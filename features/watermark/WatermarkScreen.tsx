import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { StampToolScreen } from '@/components/StampToolScreen';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useStampTool } from '@/hooks/useStampTool';
import { useWatermarkForm } from './useWatermarkForm';
import { WatermarkControls } from './WatermarkControls';

export function WatermarkScreen({ navigation, route }: ScreenProps<'Watermark'>): ReactElement {
  const { t } = useTranslation();
  const form = useWatermarkForm();
  const tool = useStampTool(route.params.documentId, form.watermark && { type: 'watermark', payload: form.watermark });

  const [confirmLeaving] = useAction(async (action: NavigationAction) => {
    const isConfirmed = await confirmAction({
      title: t('watermark.discardTitle'),
      message: t('watermark.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  });
  usePreventRemove(form.hasOwnContent && !tool.isApplied, ({ data }) => confirmLeaving(data.action));

  return (
    <StampToolScreen title={t('tools.names.watermark')} tool={tool}>
      <WatermarkControls form={form} />
    </StampToolScreen>
  );
}
