import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { ControlPanel } from '@/components/ControlPanel';
import { ScreenScrollView } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { TOOL_PANEL_WIDTH } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { AdjustHeader, type PagePosition } from './AdjustHeader';
import { AdjustStage, type StageView } from './AdjustStage';
import { AppearanceControls } from './AppearanceControls';
import { PageActions } from './PageActions';
import { StageToolbar } from './StageToolbar';
import { usePageDraft } from './usePageDraft';
import { useScanSaving } from './useScanSaving';

/** In a lower window, the photo would be too small to place corners on with every control showing. */
const MIN_FULL_PANEL_HEIGHT = 720;

interface PageAdjusterProps {
  storedPage: SessionPage;
  position: PagePosition;
  preferredView: StageView;
  onViewChange: (view: StageView) => void;
}

/** The header, stage and controls for one page. */
export function PageAdjuster({ storedPage, position, preferredView, onViewChange }: PageAdjusterProps): ReactElement {
  const styles = useStyles();
  const hasSidePanel = useLayout().contentWidth >= 2 * TOOL_PANEL_WIDTH;
  const isShort = useWindowDimensions().height < MIN_FULL_PANEL_HEIGHT && !hasSidePanel;
  const draft = usePageDraft(storedPage, () => onViewChange('preview'));
  const view = draft.hasValidCorners ? preferredView : 'corners';
  const saveScan = useScanSaving();
  const [finishScan] = useAction(() => draft.flushChanges().then(saveScan));

  const controls = (
    <>
      {!(isShort && view === 'corners') && <AppearanceControls draft={draft} isShort={isShort} />}
      <PageActions draft={draft} />
    </>
  );

  return (
    <>
      <AdjustHeader {...position} onDone={draft.hasValidCorners ? finishScan : undefined} />
      <Column isFlexible style={hasSidePanel && styles.sideBySide}>
        <Column isFlexible>
          <AdjustStage draft={draft} view={view} />
          <StageToolbar draft={draft} view={view} onViewChange={onViewChange} />
        </Column>
        {hasSidePanel ? (
          <View style={styles.sidePanel}>
            <ScreenScrollView contentContainerStyle={styles.sidePanelContent}>{controls}</ScreenScrollView>
          </View>
        ) : (
          <ControlPanel>{controls}</ControlPanel>
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexDirection: 'row' },
  sidePanel: {
    width: TOOL_PANEL_WIDTH,
    marginRight: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  sidePanelContent: { paddingHorizontal: SPACING.lg },
}));
