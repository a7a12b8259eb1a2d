import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CategoryIcon } from '@/components/CategoryIcon';
import type { CategoryColor } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { PageArt } from './PageArt';

const VIEW_WIDTH = 250;
const VIEW_HEIGHT = 216;
/** Keeps an empty state's buttons in view on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

/** The illustration of an empty state, with the icon of the tool that it belongs to. */
export function FannedPages({ icon, color }: { icon: LucideIcon; color: CategoryColor }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = Math.min(1, (useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION) / VIEW_HEIGHT) ** 2;
  return (
    <View aria-hidden>
      <Svg width={VIEW_WIDTH * scale} height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Circle cx={125} cy={108} r={108} fill={colors.brandSubtle} />
        <PageArt kind="table" transform="translate(66 120) rotate(-14) scale(0.92)" />
        <PageArt kind="chart" transform="translate(184 120) rotate(14) scale(0.92)" />
        <PageArt kind="dusk" transform="translate(125 104) scale(1.14)" />
      </Svg>
      <View style={styles.badge}>
        <CategoryIcon icon={icon} color={color} size={Math.max(26, 46 * scale)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: '18%',
    bottom: 2,
    padding: 4,
    borderRadius: '32%',
    backgroundColor: colors.surfaceRaised,
  },
}));
