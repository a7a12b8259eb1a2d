import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT } from '@/constants/theme';

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export const BrandGradient = memo(function BrandGradient(): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      locations={[0, 0.55, 1]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
});
