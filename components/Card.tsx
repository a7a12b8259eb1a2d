import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** An outlined surface with padding and a gap between its children. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.segment, styles.first, styles.last, styles.padded, style]} {...props} />;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

/** Lines up with the text of a row that starts with an icon. */
const DEFAULT_DIVIDER_INSET = 56;

interface RowCardProps extends ViewProps {
  dividerInset?: number;
}

/** A card of rows, with dividers between them. */
export function RowCard({
  children,
  dividerInset = DEFAULT_DIVIDER_INSET,
  style,
  ...props
}: RowCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={dividerInset} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends RowCardProps {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list whose rows together look like a RowCard. */
export function CardSegment({
  children,
  index,
  rowCount,
  dividerInset = DEFAULT_DIVIDER_INSET,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { gap: SPACING.md, padding: 14 },
  divider: { height: 1, backgroundColor: colors.outlineSubtle },
}));
