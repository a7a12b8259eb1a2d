import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { CameraAccess } from '@/services/scanning/CameraSource';
import { ScanArt } from './ScanArt';
import { useIsForeground } from './useIsForeground';

/** `failed` means that access is granted but the camera did not start. */
export type CameraStatus = CameraAccess | 'checking' | 'failed';

interface CameraAccessControl {
  status: CameraStatus;
  /** Takes the step that the status calls for: asks for access, opens Settings, or tries the camera again. */
  recoverCamera: () => void;
  reportFailure: () => void;
}

function PermissionSheet({ onChoose }: { onChoose: (shouldAsk: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      title={t('scan.access.undetermined.title')}
      message={t('scan.access.undetermined.message')}
      footer={
        <>
          <AppButton label={t('actions.continue')} onPress={() => onChoose(true)} />
          <AppButton label={t('scan.access.notNow')} variant="neutral" onPress={() => onChoose(false)} />
        </>
      }
    >
      <ScanArt />
    </ModalSheet>
  );
}

/** Explains the permission before the system first asks for it, and checks again on return from Settings. */
export function useCameraAccess(): CameraAccessControl {
  const { cameraSource } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const hasExplainedRef = useRef(false);

  useEffect(() => {
    async function checkAccess(): Promise<CameraAccess> {
      const access = await cameraSource.getAccess();
      if (access !== 'undetermined' || hasExplainedRef.current) return access;
      hasExplainedRef.current = true;
      const shouldAsk = await showSheet<boolean>((closeSheet) => <PermissionSheet onChoose={closeSheet} />);
      return shouldAsk ? cameraSource.requestAccess() : access;
    }
    // Android's prompt sends the app to the background, and after one refusal it reports that it may ask again.
    const showAccess = (access: CameraAccess): void =>
      setStatus((current) => (current === 'denied' && access === 'undetermined' ? current : access));
    if (isForeground) checkAccess().then(showAccess, () => setStatus('failed'));
  }, [cameraSource, isForeground]);

  const [recoverCamera] = useAction(async () => {
    if (status === 'denied') await cameraSource.openSettings?.();
    setStatus(await (status === 'undetermined' ? cameraSource.requestAccess() : cameraSource.getAccess()));
  });
  const reportFailure = useCallback(() => setStatus('failed'), []);
  return { status, recoverCamera, reportFailure };
}
