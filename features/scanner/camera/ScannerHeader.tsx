import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { showMenu } from '@/components/overlay/MenuSheet';
import { Row } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { ChipGroup } from './ChipGroup';
import type { CameraStatus } from './useCameraAccess';

export interface CameraSettings {
  isAutomatic: boolean;
  isTorchOn: boolean;
  deviceId: string | null;
}

interface ScannerHeaderProps {
  status: CameraStatus;
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onClose: () => void;
}

export function ScannerHeader({ status, settings, onSettingsChange, onClose }: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { hasTorch, listDevices } = useServices().cameraSource;
  const { isAutomatic, isTorchOn } = settings;

  // Listed on each tap, because a phone appears as a camera only while it is near.
  const [chooseCamera] = useAction(async () => {
    const devices = (await listDevices?.()) ?? [];
    const selectedId = settings.deviceId ?? devices[0]?.id;
    const items = devices.map(({ id, label }) => ({ value: id, label, isSelected: id === selectedId }));
    const deviceId = await showMenu(t('scan.chooseCamera'), items);
    if (deviceId) onSettingsChange({ ...settings, deviceId });
  });

  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon={X} label={t('actions.close')} variant="muted" onPress={onClose} />
      {status === 'granted' ? (
        <ChipGroup
          label={t('scan.captureMode')}
          variant="solid"
          chips={[
            { value: true, label: t('scan.auto') },
            { value: false, label: t('scan.manual') },
          ]}
          value={isAutomatic}
          onValueChange={(value) => onSettingsChange({ ...settings, isAutomatic: value })}
        />
      ) : (
        <AppText variant="headline">{t('actions.scan')}</AppText>
      )}
      <View style={styles.trailing}>
        {hasTorch && status === 'granted' && (
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            label={t(isTorchOn ? 'scan.flashOff' : 'scan.flashOn')}
            variant="muted"
            color={isTorchOn ? 'warningSolid' : undefined}
            onPress={() => onSettingsChange({ ...settings, isTorchOn: !isTorchOn })}
          />
        )}
        {listDevices && (status === 'granted' || status === 'failed') && (
          <IconButton icon={SwitchCamera} label={t('scan.chooseCamera')} variant="muted" onPress={chooseCamera} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
