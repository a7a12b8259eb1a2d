import { useIsFocused, type RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { DARK_THEME } from '@/constants/theme';
import type { RouteName, RouteParams } from '@/hooks/navigation';
import { ThemeContext, useTheme } from '@/hooks/useTheme';

const ALWAYS_DARK_ROUTES: RouteName[] = ['Scanner', 'ScanAdjust', 'Compare'];

interface ScreenLayoutProps {
  route: RouteProp<RouteParams>;
  children: ReactNode;
}

/** Gives each screen of the stack its theme and status bar. */
export function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const appTheme = useTheme();
  const theme = ALWAYS_DARK_ROUTES.includes(route.name) ? DARK_THEME : appTheme;
  return (
    <ThemeContext value={theme}>
      {useIsFocused() && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
      {children}
    </ThemeContext>
  );
}
