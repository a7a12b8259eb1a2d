import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { GroupLabel } from '@/components/SectionHeader';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { devSettings, type DevSetting } from './devSettings';

function ModePicker({ name, setting }: { name: string; setting: DevSetting }): ReactElement {
  const [mode, setMode] = useState(setting.getMode());
  return (
    <>
      <GroupLabel title={name} />
      <SegmentedPicker
        label={name}
        segments={setting.modes.map((value) => ({ value, label: value }))}
        value={mode}
        onValueChange={(value) => {
          setting.setMode(value);
          setMode(value);
        }}
      />
    </>
  );
}

/** A tab at the right edge of the screen that opens the dev menu. */
export function DevMenuHandle({ onLoadSamples }: { onLoadSamples: () => void }): ReactElement {
  async function showDevMenu(): Promise<void> {
    const shouldLoadSamples = await showSheet<boolean>((closeSheet) => (
      <ModalSheet
        title="Dev menu"
        onClose={closeSheet}
        footer={<AppButton label="Load sample documents" onPress={() => closeSheet(true)} />}
      >
        {[...devSettings].map(([name, setting]) => (
          <ModePicker key={name} name={name} setting={setting} />
        ))}
      </ModalSheet>
    ));
    if (shouldLoadSamples) onLoadSamples();
  }
  return <Pressable role="button" aria-label="Dev menu" hitSlop={4} onPress={showDevMenu} style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 9,
    height: 56,
    borderTopLeftRadius: 9,
    borderBottomLeftRadius: 9,
    backgroundColor: '#7A889E80',
  },
});
