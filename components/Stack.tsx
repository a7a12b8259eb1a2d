import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: gap && SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Children side by side, centred vertically. */
export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...props} />;
}
