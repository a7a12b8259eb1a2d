import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { ScreenScrollView } from '@/components/Screen';
import { StatusIcon, StatusView } from '@/components/StatusView';
import type { FilePicking } from '@/hooks/useFilePicking';
import { useServices } from '@/hooks/useServices';
import type { CameraStatus } from './useCameraAccess';

interface CameraStatusViewProps {
  status: Exclude<CameraStatus, 'checking' | 'granted'>;
  onRecover: () => void;
  photoPicking: FilePicking;
}

/** Stands in for the camera when it cannot run. */
export function CameraStatusView({ status, onRecover, photoPicking }: CameraStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const { cameraSource } = useServices();
  const retry = { label: t('actions.retry'), icon: RotateCw };
  const recovery = {
    undetermined: { label: t('scan.access.allow'), icon: Camera },
    denied: cameraSource.openSettings ? { label: t('scan.access.openSettings'), icon: Settings } : retry,
    failed: retry,
    unavailable: null,
  }[status];
  return (
    <ScreenScrollView>
      <StatusView
        art={<StatusIcon icon={status === 'undetermined' ? Camera : CameraOff} />}
        title={t(`scan.access.${status}.title`)}
        message={t(`scan.access.${status}.message`)}
      >
        {recovery && <AppButton {...recovery} onPress={onRecover} />}
        <AppButton
          label={t('scan.importPhotos')}
          icon={Images}
          variant={recovery ? 'neutral' : 'primary'}
          {...photoPicking}
        />
      </StatusView>
    </ScreenScrollView>
  );
}
