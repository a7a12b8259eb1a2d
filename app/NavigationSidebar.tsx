import {
  CommonActions,
  StackActions,
  getFocusedRouteNameFromRoute,
  type StackNavigationState,
} from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { LogoTile } from '@/components/art/Logo';
import { BrandGradient } from '@/components/BrandGradient';
import { Row } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { SIDEBAR_WIDTH } from '@/constants/layout';
import type { LibraryDocument } from '@/domain/document';
import { getRouteDocumentId, useAppNavigation, type RouteParams } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { useImport } from '@/hooks/useImport';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { RecentDocuments } from './RecentDocuments';
import { TABS, type Tab } from './tabs';

type StackState = StackNavigationState<RouteParams>;

function SidebarTab({ tab, isActive }: { tab: Tab; isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const color = isActive ? 'contentOnGradient' : 'contentPrimary';
  const showTab = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab.name }));
  return (
    <TouchArea role="tab" aria-selected={isActive} onPress={showTab} style={useStyles().tab}>
      {isActive && <BrandGradient />}
      <AppIcon icon={tab.icon} color={color} />
      <AppText variant="rowTitle" color={color}>
        {t(`tabs.${tab.name}`)}
      </AppText>
    </TouchArea>
  );
}

function NavigationSidebar({ state }: { state: StackState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { bottomInset } = useLayout();
  const navigation = useAppNavigation();
  const { incomingFiles } = useServices();
  const { unlockDocument } = useDocumentAccess();
  const [startOpening] = useAction(useImport().pickAndOpenFiles);
  const [tabsRoute] = state.routes;
  const activeTabName = getFocusedRouteNameFromRoute(tabsRoute) ?? TABS[0].name;

  const [openDocument] = useAction(async (document: LibraryDocument) => {
    if (!(await unlockDocument(document))) return;
    const routes = [tabsRoute, { name: 'Editor', params: { documentId: document.id } }];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  });

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top + SPACING.xl, paddingBottom: bottomInset }]}
    >
      <Row gap="md" style={styles.brand}>
        <LogoTile size={38} />
        <AppText variant="title">{t('app.name')}</AppText>
      </Row>
      <View role="tablist">
        {TABS.map((tab) => (
          <SidebarTab key={tab.name} tab={tab} isActive={tab.name === activeTabName} />
        ))}
      </View>
      <RecentDocuments openDocumentId={state.routes.map(getRouteDocumentId).findLast(Boolean)} onOpen={openDocument} />
      {incomingFiles.acceptsDrops && (
        <View style={styles.dropHint}>
          <AppIcon icon={FileDown} color="contentSecondary" />
          <AppText variant="footnote" color="contentSecondary" isCentered>
            {t('sidebar.dropHint')}
          </AppText>
        </View>
      )}
      <Row gap="sm" style={styles.buttons}>
        <AppButton
          label={t('actions.open')}
          icon={FolderOpen}
          variant="tonal"
          onPress={startOpening}
          style={styles.button}
        />
        <AppButton
          label={t('actions.scan')}
          icon={ScanLine}
          variant="tonal"
          onPress={() => navigation.navigate('Scanner')}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

/** Puts the sidebar beside the stack on windows that are wide enough. */
export function SidebarLayout({ state, children }: { state: StackState; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      {useLayout().hasSidebar && <NavigationSidebar state={state} />}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1, overflow: 'hidden' },
  sidebar: {
    width: SIDEBAR_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  brand: { padding: 6 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  dropHint: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
  },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
}));
