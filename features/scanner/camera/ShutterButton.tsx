import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchArea } from '@/components/TouchArea';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { CountdownRing } from './CountdownRing';

interface ShutterButtonProps {
  stableSinceMs: number | null;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ stableSinceMs, disabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TouchArea aria-label={t('scan.shutter')} disabled={disabled} onPress={onPress} style={styles.shutter}>
      <CountdownRing stableSinceMs={stableSinceMs} size={78} strokeWidth={4} />
      <View style={styles.disc} />
    </TouchArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shutter: { borderRadius: RADII.round },
  disc: { position: 'absolute', inset: 9, borderRadius: RADII.round, backgroundColor: colors.paper },
}));
