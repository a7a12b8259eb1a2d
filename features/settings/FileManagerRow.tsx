import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PreferenceRow } from '@/components/PreferenceRow';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useAction } from '@/hooks/useAction';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { DesktopShell } from '@/services/device/DesktopShell';

export function FileManagerRow({ shell }: { shell: DesktopShell }): ReactElement {
  const { t } = useTranslation();
  const initialValue = useAsyncValue(useCallback(() => shell.hasFileManagerActions(), [shell])).value;
  const [changedValue, setChangedValue] = useState<boolean>();
  const [startChange] = useAction(async (isEnabled: boolean) => {
    await shell.setFileManagerActions(isEnabled);
    setChangedValue(isEnabled);
  });
  const title = t('desktop.fileManagerActions');
  return (
    <PreferenceRow
      icon={MousePointerClick}
      color="brandSolid"
      title={title}
      description={t('desktop.fileManagerDescription')}
    >
      <ToggleSwitch label={title} value={changedValue ?? initialValue ?? false} onValueChange={startChange} />
    </PreferenceRow>
  );
}
