import { StackActions } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { NoMatchView } from '@/components/NoMatchView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SPACING } from '@/constants/theme';
import { matchesQuery } from '@/domain/textSearch';
import { useAppNavigation, type RouteName } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocumentPicker } from '@/hooks/useDocumentPicker';
import { useLayout } from '@/hooks/useLayout';
import { ToolGroupCard } from './ToolGroupCard';
import { TOOL_GROUPS, type Tool } from './toolGroups';

/** These add pending edits, so they open above the Editor, which saves them. */
const EDITING_ROUTES: RouteName[] = ['Annotate', 'Watermark', 'PageNumbers'];
const MIN_TWO_COLUMN_WIDTH = 760;

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contentWidth, tabBarClearance } = useLayout();
  const pickDocument = useDocumentPicker();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);

  const [openTool] = useAction(async (tool: Tool) => {
    if ('route' in tool) return navigation.navigate(tool.route);
    const documentId = (await pickDocument())?.id;
    if (!documentId) return;
    if (EDITING_ROUTES.includes(tool.documentRoute)) navigation.navigate('Editor', { documentId });
    navigation.dispatch(StackActions.push(tool.documentRoute, { ...tool.params, documentId }));
  });

  const matchingGroups = TOOL_GROUPS.map((group) => ({
    ...group,
    tools: group.tools.filter(({ name }) =>
      matchesQuery(`${t(`tools.groups.${group.name}`)} ${t(`tools.names.${name}`)}`, query ?? ''),
    ),
  })).filter((group) => group.tools.length > 0);

  const searchButton =
    query === null ? (
      <IconButton icon={Search} label={t('tools.search')} variant="onGradient" onPress={() => setQuery('')} />
    ) : (
      <IconButton icon={X} label={t('actions.close')} variant="onGradient" onPress={() => setQuery(null)} />
    );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Tools')} subtitle={t('tools.subtitle')} trailing={searchButton}>
        {query !== null && <SearchField label={t('tools.search')} value={query} onChangeText={setQuery} autoFocus />}
      </ScreenHeader>
      {matchingGroups.length === 0 ? (
        <NoMatchView
          title={t('tools.noMatchTitle')}
          message={t('tools.noMatchMessage', { query })}
          onClear={() => setQuery('')}
        />
      ) : (
        <ScreenScrollView isFullWidth contentContainerStyle={{ paddingBottom: tabBarClearance }}>
          <View style={styles.grid}>
            {matchingGroups.map((group) => (
              <View
                key={group.name}
                style={[styles.cell, { width: contentWidth >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%' }]}
              >
                <ToolGroupCard group={group} onToolPress={openTool} />
              </View>
            ))}
          </View>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
