import type { ReactElement } from 'react';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { EditorAction } from './editorAction';
import { ScrollingRow } from './ScrollingRow';

type LabelPosition = 'below' | 'beside';

function ActionButton({ action, labelPosition }: { action: EditorAction; labelPosition: LabelPosition }): ReactElement {
  const { label, fullLabel, icon, iconColor, isDestructive, isActive, disabled, onPress } = action;
  const styles = useStyles();
  const stateColor = isDestructive ? 'dangerSolid' : isActive ? 'brandSolid' : undefined;
  const isLabelBelow = labelPosition === 'below';
  return (
    <TouchArea
      aria-label={fullLabel}
      aria-selected={isActive || undefined}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[labelPosition], isActive && styles.active]}
    >
      <AppIcon icon={icon} color={stateColor ?? iconColor} size={isLabelBelow ? undefined : 18} />
      <AppText
        variant={isLabelBelow ? 'toolbar' : 'control'}
        color={stateColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </TouchArea>
  );
}

interface ActionRowProps {
  actions: EditorAction[];
  labelPosition: LabelPosition;
  /** The colour of the bar that holds the row. */
  background: ColorName;
}

export function ActionRow({ actions, labelPosition, background }: ActionRowProps): ReactElement {
  return (
    <ScrollingRow background={background} showsScrollIndicator={labelPosition === 'beside'}>
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} labelPosition={labelPosition} />
      ))}
    </ScrollingRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  below: { gap: SPACING.xs, paddingHorizontal: 3, paddingVertical: SPACING.sm },
  beside: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.sm },
  active: { backgroundColor: colors.brandSubtle },
}));
