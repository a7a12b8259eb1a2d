import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusIcon, StatusView } from '@/components/StatusView';
import { DARK_THEME, RADII, SPACING, applyOpacity } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

/** Covers the window while files are dragged over it, and marks the window as a drop target. */
export function DropOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    const listeners = new AbortController();
    const options = { signal: listeners.signal };
    const handleDragOver = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    };
    // A drag that moves between elements also fires this; only one that leaves the window has no related target.
    const handleDragLeave = (event: DragEvent): void => {
      if (event.relatedTarget === null) setIsDragging(false);
    };
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('dragleave', handleDragLeave, options);
    window.addEventListener('drop', () => setIsDragging(false), options);
    return () => listeners.abort();
  }, []);

  if (!isDragging) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.scrim}>
        <View style={styles.frame}>
          <StatusView
            art={<StatusIcon icon={FileDown} />}
            title={t('desktop.dropTitle')}
            message={t('desktop.dropMessage')}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.xl,
    backgroundColor: applyOpacity(DARK_THEME.colors.surfaceBase, 0.86),
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    borderRadius: RADII.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: DARK_THEME.colors.brandSolid,
  },
});
