import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getTopSheet, overlayStore } from '@/components/overlay/overlayStore';
import type { Shortcut } from '@/services/device/HardwareKeyboard';
import { useServices } from './useServices';

/** Calls `onPress` for a hardware keyboard shortcut, whichever screen or sheet is showing. */
export function useGlobalShortcut(shortcut: Shortcut, onPress: () => void): void {
  const { hardwareKeyboard } = useServices();
  const handleShortcut = useEffectEvent((pressed: Shortcut) => {
    if (pressed === shortcut) onPress();
  });
  useEffect(() => hardwareKeyboard?.subscribe((pressed) => handleShortcut(pressed)), [hardwareKeyboard]);
}

/** Calls `onPress` for a hardware keyboard shortcut while this screen has the focus and no sheet covers it. */
export function useShortcut(shortcut: Shortcut, onPress: () => void): void {
  const isFocused = useIsFocused();
  useGlobalShortcut(shortcut, () => {
    if (isFocused && !getTopSheet(overlayStore.getState())) onPress();
  });
}
