import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { useGlobalShortcut } from '@/hooks/useShortcut';
import { getTopSheet, overlayStore } from './overlayStore';
import { SheetFrame } from './SheetFrame';
import { Snackbar } from './Snackbar';

/**
 * Shows sheets and the snackbar above `children`. They are views, not native modals, because iOS cannot present a
 * picker or the share sheet while a modal is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const state = useStore(overlayStore);
  const { sheets, snackbar } = state;
  const topSheet = getTopSheet(state);

  useGlobalShortcut('escape', () => topSheet?.dismiss());
  useEffect(() => {
    if (!topSheet || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topSheet.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [topSheet]);

  return (
    <>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetFrame key={sheet.id} sheet={sheet} isTop={sheet === topSheet} />
      ))}
      {snackbar && <Snackbar key={snackbar.id} {...snackbar} />}
    </>
  );
}
