import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { LIGHT_THEME, RADII, SPACING, applyOpacity } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const CORNERS = [
  [34, 10],
  [112, 15],
  [126, 124],
  [14, 117],
];
const TEXT_LINES = 'M44 48l60 3.5M41 63l65 4M39 78l68 4M36 94l42 2.5';

/** A page with its detected outline. */
export function ScanArt(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const outline = { fill: colors.paper, stroke: colors.categoryScan, strokeWidth: 2.5 };
  return (
    <View aria-hidden style={styles.panel}>
      <Svg width={140} height={134}>
        <Polygon points={CORNERS.join(' ')} {...outline} />
        <Path d="M47 31l28 2" stroke={LIGHT_THEME.colors.brandSolid} strokeWidth={6} strokeLinecap="round" />
        <Path d={TEXT_LINES} stroke={LIGHT_THEME.colors.outlineSubtle} strokeWidth={5} strokeLinecap="round" />
        {CORNERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={6} {...outline} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: applyOpacity(colors.categoryScan, 0.12),
  },
}));
