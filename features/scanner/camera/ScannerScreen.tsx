import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { DEFAULT_APPEARANCE, SCAN_MODES } from '@/domain/scan/page';
import { useScannerScreenOptions } from '@/features/scanner/useScannerScreenOptions';
import { useScanPages } from '@/features/scanner/useScanSession';
import type { ScreenProps } from '@/hooks/navigation';
import type { CameraStream } from '@/services/scanning/CameraSource';
import { CameraStatusView } from './CameraStatusView';
import { CaptureBar } from './CaptureBar';
import { CaptureHint } from './CaptureHint';
import { ChipGroup } from './ChipGroup';
import { PageStrip } from './PageStrip';
import { ScannerHeader, type CameraSettings } from './ScannerHeader';
import { ShutterButton } from './ShutterButton';
import { useCameraAccess } from './useCameraAccess';
import { useIsForeground } from './useIsForeground';
import { useLiveCapture } from './useLiveCapture';
import { usePageTracker } from './usePageTracker';
import { usePhotoIntake } from './usePhotoIntake';
import { useSessionLifecycle } from './useSessionLifecycle';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const pages = useScanPages();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { status, recoverCamera, reportFailure } = useCameraAccess();
  const [settings, setSettings] = useState<CameraSettings>({ isAutomatic: true, isTorchOn: false, deviceId: null });
  const [mode, setMode] = useState(DEFAULT_APPEARANCE.mode);
  const [stream, setStream] = useState<CameraStream | null>(null);
  const retakePageId = route.params?.retakePageId;
  const retakenPage = pages.find(({ id }) => id === retakePageId);
  const tracker = usePageTracker(retakePageId);
  useScannerScreenOptions();
  useSessionLifecycle();

  const setRetakePageId = (pageId?: string): void => navigation.setParams({ retakePageId: pageId });

  function openAdjustScreen(pageId?: string): void {
    setRetakePageId(undefined);
    navigation.navigate('ScanAdjust', { pageId });
  }

  function changeSettings(newSettings: CameraSettings): void {
    setSettings(newSettings);
    if (status === 'failed') recoverCamera();
  }

  const { addCapture, photoPicking } = usePhotoIntake({ mode, retakenPage, onRetaken: openAdjustScreen });
  const { isAutomatic, isTorchOn, deviceId } = settings;
  const capture = useLiveCapture(stream, { tracker, isAutomatic, isPaused: photoPicking.isBusy, onPhoto: addCapture });
  const hasCamera = status === 'granted' || status === 'checking';
  const isCameraOn = status === 'granted' && isFocused && isForeground;

  return (
    <Screen>
      <ScannerHeader
        status={status}
        settings={settings}
        onSettingsChange={changeSettings}
        onClose={navigation.goBack}
      />
      <Column isFlexible>
        {isCameraOn && (
          <Viewfinder
            key={deviceId}
            tracker={tracker}
            imageSize={stream?.imageSize}
            deviceId={deviceId}
            isTorchOn={isTorchOn}
            hint={
              stream && (
                <CaptureHint status={capture.status} isAutomatic={isAutomatic} stableSinceMs={capture.stableSinceMs} />
              )
            }
            blinkOpacity={capture.blinkOpacity}
            onStreamChange={setStream}
            onError={reportFailure}
          />
        )}
        {!hasCamera && <CameraStatusView status={status} onRecover={recoverCamera} photoPicking={photoPicking} />}
      </Column>
      {(hasCamera || pages.length > 0) && <PageStrip onAdjust={openAdjustScreen} onRetake={setRetakePageId} />}
      {retakenPage && (
        <Row gap="sm" style={{ justifyContent: 'center' }}>
          <AppText variant="rowTitle">{t('scan.retaking', { number: pages.indexOf(retakenPage) + 1 })}</AppText>
          <AppButton label={t('actions.cancel')} variant="plain" onPress={setRetakePageId} />
        </Row>
      )}
      {hasCamera && !retakenPage && (
        <ChipGroup
          label={t('scan.mode')}
          variant="subtle"
          chips={SCAN_MODES.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
          value={mode}
          onValueChange={setMode}
        />
      )}
      <CaptureBar
        shutter={
          hasCamera ? (
            <ShutterButton stableSinceMs={capture.stableSinceMs} disabled={!stream} onPress={capture.capturePage} />
          ) : undefined
        }
        pageCount={pages.length}
        photoPicking={photoPicking}
        onDone={openAdjustScreen}
      />
    </Screen>
  );
}
