import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOOL_PANEL_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Card } from './Card';
import { ControlPanel } from './ControlPanel';

interface ToolWorkspaceProps {
  controls: ReactNode;
  /** The page, which takes the free space. */
  children: ReactNode;
}

const MIN_SIDE_BY_SIDE_WIDTH = 840;

export function useIsSideBySide(): boolean {
  return useLayout().contentWidth >= MIN_SIDE_BY_SIDE_WIDTH;
}

/** A page and its controls: one above the other, or side by side where there is room. */
export function ToolWorkspace({ controls, children }: ToolWorkspaceProps): ReactElement {
  const { gutter } = useLayout();
  const isSideBySide = useIsSideBySide();
  return (
    <View style={[styles.workspace, isSideBySide && { flexDirection: 'row', marginHorizontal: gutter }]}>
      {children}
      {isSideBySide ? (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.sidePanel}>
          <Card style={styles.sideCard}>{controls}</Card>
        </ScrollView>
      ) : (
        <ControlPanel>{controls}</ControlPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, columnGap: SPACING.lg },
  sidePanel: { flexGrow: 0, width: TOOL_PANEL_WIDTH },
  sideCard: { marginVertical: SPACING.md, gap: SPACING.lg },
});
