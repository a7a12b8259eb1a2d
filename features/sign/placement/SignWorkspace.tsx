import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ControlPanel } from '@/components/ControlPanel';
import { InlineBanner } from '@/components/InlineBanner';
import { PageCanvas } from '@/components/page/PageCanvas';
import { Skeleton } from '@/components/Skeleton';
import { TOOL_PANEL_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import type { SavedSignature } from '@/services/signing/SignatureLibrary';
import { PlacementCanvas } from './PlacementCanvas';
import { SignaturePicker } from './SignaturePicker';
import type { Placement } from './usePlacement';
import type { SigningTarget } from './useSigningTarget';

interface SignWorkspaceProps {
  /** Undefined while loading. */
  target: SigningTarget | undefined;
  signatures: SavedSignature[];
  placement: Placement;
  /** Controls under the signatures. */
  children: ReactNode;
}

const SKELETON_PAGE_SIZE = { width: 1, height: Math.SQRT2 };
const MIN_SIDE_BY_SIDE_WIDTH = 840;

/** The page and its controls: one above the other, or side by side where there is room. */
export function SignWorkspace({ target, signatures, placement, children }: SignWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, gutter } = useLayout();
  const isSideBySide = contentWidth >= MIN_SIDE_BY_SIDE_WIDTH;
  const controls = (
    <>
      <SignaturePicker
        signatures={signatures}
        selectedId={placement.placed?.signature.id}
        isGrid={isSideBySide}
        onSelect={placement.selectSignature}
      />
      {children}
      <InlineBanner icon={Clock} message={t('sign.timeNote')} />
    </>
  );
  return (
    <View
      style={[styles.workspace, isSideBySide && { flexDirection: 'row', gap: SPACING.md, marginHorizontal: gutter }]}
    >
      {target ? (
        <PlacementCanvas target={target} placement={placement} />
      ) : (
        <PageCanvas pageSize={SKELETON_PAGE_SIZE}>{(size) => <Skeleton style={size} />}</PageCanvas>
      )}
      {isSideBySide ? (
        <ScrollView style={styles.sidePanel}>
          <Card style={styles.sideCard}>{controls}</Card>
        </ScrollView>
      ) : (
        <ControlPanel>{controls}</ControlPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  sidePanel: { flexGrow: 0, width: TOOL_PANEL_WIDTH },
  sideCard: { marginVertical: SPACING.md, gap: SPACING.lg },
});
