import { useIsFocused, type RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { BREAKPOINTS, TOOL_PANEL_WIDTH } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { EditorPane } from '@/features/editor/EditorScreen';
import { getRouteDocumentId, useAppNavigation, type RouteName, type RouteParams } from '@/hooks/navigation';
import { PaneContext } from '@/hooks/useLayout';
import { ThemeContext, createThemedStyles, useTheme } from '@/hooks/useTheme';

const ALWAYS_DARK_ROUTES: RouteName[] = ['Scanner', 'ScanAdjust', 'Compare'];
/** The tools that show no page of their own. The others lay out their page and controls side by side themselves. */
const PANEL_ROUTES: RouteName[] = ['Compress', 'Protect', 'Export'];

interface ScreenLayoutProps {
  route: RouteProp<RouteParams>;
  children: ReactNode;
}

/** Gives each screen of the stack its theme and status bar and, on the widest windows, puts a tool beside the Editor. */
export function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const appTheme = useTheme();
  const navigation = useAppNavigation();
  const theme = ALWAYS_DARK_ROUTES.includes(route.name) ? DARK_THEME : appTheme;
  const documentId = getRouteDocumentId(route);
  const isAboveEditor = navigation
    .getState()
    .routes.some((other) => other.name === 'Editor' && getRouteDocumentId(other) === documentId);
  const isPanel =
    useWindowDimensions().width >= BREAKPOINTS.toolPanel && PANEL_ROUTES.includes(route.name) && isAboveEditor;
  return (
    <ThemeContext value={theme}>
      {useIsFocused() && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
      <View style={styles.row}>
        {isPanel && documentId !== undefined && (
          <PaneContext value="besidePanel">
            <EditorPane documentId={documentId} activeRoute={route.name} />
          </PaneContext>
        )}
        <View style={isPanel ? styles.panel : styles.screen}>
          <PaneContext value={isPanel ? 'panel' : 'full'}>{children}</PaneContext>
        </View>
      </View>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
  panel: { width: TOOL_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.outlineSubtle },
}));
