import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { ActionRow } from './ActionRow';
import type { EditorAction } from './editorAction';

/** The width in which seven tools fit with their labels beside their icons. */
const MIN_ONE_LINE_WIDTH = 760;

/** The Editor's controls on a wide screen, under the header. */
export function DockedToolbar({ actions, trailing }: { actions: EditorAction[]; trailing: ReactNode }): ReactElement {
  const { contentWidth, gutter } = useLayout();
  return (
    <Card role="toolbar" style={[styles.bar, { marginHorizontal: gutter }]}>
      <ActionRow
        actions={actions}
        labelPosition={contentWidth >= MIN_ONE_LINE_WIDTH ? 'beside' : 'below'}
        background="surfaceRaised"
      />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, marginTop: SPACING.sm, padding: SPACING.xs },
});
