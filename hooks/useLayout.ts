import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BREAKPOINTS, LARGE_FONT_SCALE, SIDEBAR_WIDTH, TAB_BAR_HEIGHT, TOOL_PANEL_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

/** Where a screen is shown. On the widest windows, a tool is a `panel` and the Editor is `besidePanel`. */
export type Pane = 'full' | 'panel' | 'besidePanel';

export const PaneContext = createContext<Pane>('full');

export interface Layout {
  pane: Pane;
  /** The width that this screen has, gutters included. Use it in place of the window's. */
  contentWidth: number;
  gutter: number;
  isWide: boolean;
  hasSidebar: boolean;
  hasLargeText: boolean;
  /** A row has little room for text: the screen is narrow, or the text is large. */
  isCompact: boolean;
  /** The space under a bar at the bottom of the screen: clear of the home indicator. */
  bottomInset: number;
  /** The padding with which a tab's list ends clear of the tab bar. */
  tabBarClearance: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pane = useContext(PaneContext);
  const isWide = width >= BREAKPOINTS.wide;
  const hasSidebar = width >= BREAKPOINTS.sidebar;
  const stackWidth = width - insets.left - insets.right - (hasSidebar ? SIDEBAR_WIDTH : 0);
  const paneWidths = { full: stackWidth, panel: TOOL_PANEL_WIDTH, besidePanel: stackWidth - TOOL_PANEL_WIDTH };
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const bottomInset = Math.max(insets.bottom, SPACING.md);
  return {
    pane,
    contentWidth: paneWidths[pane],
    gutter: isWide && pane !== 'panel' ? SPACING.xl : SPACING.md,
    isWide,
    hasSidebar,
    hasLargeText,
    isCompact: paneWidths[pane] < BREAKPOINTS.regular || hasLargeText,
    bottomInset,
    tabBarClearance: bottomInset + SPACING.lg + (hasSidebar ? 0 : TAB_BAR_HEIGHT),
  };
}
