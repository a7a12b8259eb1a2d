import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { BottomFade, FloatingBar } from '@/components/FloatingBar';
import { UndoRedoButtons } from '@/components/UndoRedoButtons';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { ActionRow } from './ActionRow';
import type { EditorAction } from './editorAction';

interface FloatingToolbarsProps {
  documentId: string;
  primaryAction: EditorAction;
  /** Shown in place of `primaryAction`. */
  selectionControls: ReactNode;
  actions: EditorAction[];
}

/** On a narrower screen the labels need the gutters' space. */
const MIN_GUTTER_WIDTH = 360;
const PILL_HEIGHT = 46;
const ACTION_BAR_HEIGHT = 64;
export const FLOATING_TOOLBARS_HEIGHT = PILL_HEIGHT + SPACING.sm + ACTION_BAR_HEIGHT;

/** The Editor's controls on a phone: within reach of the thumb, above the pages. */
export function FloatingToolbars({
  documentId,
  primaryAction,
  selectionControls,
  actions,
}: FloatingToolbarsProps): ReactElement {
  const styles = useStyles();
  const { bottomInset, contentWidth } = useLayout();
  const { label, icon, onPress } = primaryAction;
  return (
    <>
      <BottomFade height={bottomInset + FLOATING_TOOLBARS_HEIGHT + SPACING.xl} />
      <View
        style={[
          styles.area,
          { bottom: bottomInset, paddingHorizontal: contentWidth < MIN_GUTTER_WIDTH ? SPACING.xs : SPACING.md },
        ]}
      >
        <View style={styles.pills}>
          <FloatingBar style={styles.history}>
            <UndoRedoButtons documentId={documentId} separator={<View style={styles.separator} />} />
          </FloatingBar>
          {selectionControls ? (
            <FloatingBar style={styles.shrinkable}>{selectionControls}</FloatingBar>
          ) : (
            <AppButton label={label} icon={icon} variant="gradient" onPress={onPress} style={styles.shrinkable} />
          )}
        </View>
        <FloatingBar role="toolbar" style={styles.actionBar}>
          <ActionRow key={actions[0].label} actions={actions} labelPosition="below" background="surfaceFloating" />
        </FloatingBar>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pills: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm, pointerEvents: 'box-none' },
  history: { height: PILL_HEIGHT, paddingHorizontal: SPACING.xs },
  separator: { width: 1, height: 20, backgroundColor: colors.outlineSubtle },
  shrinkable: { flexShrink: 1 },
  actionBar: { height: ACTION_BAR_HEIGHT, paddingHorizontal: 6, borderRadius: RADII.sheet - SPACING.xs },
}));
