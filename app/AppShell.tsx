import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { useTheme } from '@/hooks/useTheme';
import { RootNavigator } from './RootNavigator';

export function AppShell(): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.surfaceBase } };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ formatter: () => t('app.name') }}>
      <OverlayHost>
        <SafeAreaView edges={['left', 'right']} style={{ flex: 1, backgroundColor: colors.surfaceBase }}>
          <RootNavigator />
        </SafeAreaView>
      </OverlayHost>
    </NavigationContainer>
  );
}
