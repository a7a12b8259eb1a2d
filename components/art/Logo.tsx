import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BrandGradient } from '@/components/BrandGradient';
import { LOGO_BOX_SIZE, LOGO_HALF_PATH, LOGO_TURN, LOGO_TURNED_OPACITY } from '@/constants/logo';

export function Logo({ size, color = 'white' }: { size: number; color?: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_BOX_SIZE} ${LOGO_BOX_SIZE}`}>
        <Path d={LOGO_HALF_PATH} fill={color} />
        <Path d={LOGO_HALF_PATH} fill={color} opacity={LOGO_TURNED_OPACITY} transform={LOGO_TURN} />
      </Svg>
    </View>
  );
}

/** The logo on the brand gradient, like the app's icon. */
export function LogoTile({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <BrandGradient />
      <Logo size={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
