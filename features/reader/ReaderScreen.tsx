import Highlighter from 'lucide-react-native/icons/highlighter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { PagePlaceholder } from '@/components/page/PagePlaceholder';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SPACING } from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/domain/view/text';
import type { ScreenProps } from '@/hooks/navigation';
import { useDocument, useDocumentSource } from '@/hooks/useDocument';
import { useEditedPages } from '@/hooks/useEditSession';
import { useElementSize } from '@/hooks/useElementSize';
import { useServices } from '@/hooks/useServices';
import { useShortcut } from '@/hooks/useShortcut';
import { PageScroller } from './PageScroller';
import { useTextSearch } from './useTextSearch';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const { t } = useTranslation();
  const { hardwareKeyboard } = useServices();
  const { documentId } = route.params;
  const document = useDocument(documentId);
  const source = useDocumentSource(document);
  const pagesLoad = useEditedPages(documentId);
  const pages = pagesLoad.value;
  const search = useTextSearch(source, pages);
  const [viewport, handleLayout] = useElementSize();
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex ?? 0);
  const [isSearching, setIsSearching] = useState(false);

  const closeSearch = (): void => {
    setIsSearching(false);
    search.setQuery('', pageIndex);
  };
  useShortcut('escape', closeSearch);
  // On iOS only a swipe from the edge may leave, because one from anywhere else moves a zoomed page.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={document.name}
        isTitleFileName
        subtitle={pages && t('common.pageOfTotal', { number: pageIndex + 1, total: pages.length })}
        onBack={navigation.goBack}
        trailing={
          isSearching ? (
            <IconButton icon={X} label={t('reader.closeSearch')} variant="onGradient" onPress={closeSearch} />
          ) : (
            <>
              <IconButton
                icon={Highlighter}
                label={t('editor.tools.Annotate')}
                variant="onGradient"
                onPress={() => navigation.navigate('Annotate', { documentId, pageIndex })}
              />
              <IconButton
                icon={Search}
                label={t('actions.search')}
                variant="onGradient"
                onPress={() => setIsSearching(true)}
              />
            </>
          )
        }
      >
        {isSearching && (
          <SearchField
            label={t('reader.search')}
            value={search.query}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            onChangeText={(query) => search.setQuery(query, pageIndex)}
            // Enter goes to the next match, but an on-screen keyboard's search key only uncovers the page.
            blurOnSubmit={!hardwareKeyboard}
            onSubmitEditing={() => hardwareKeyboard && search.stepMatch(1)}
          />
        )}
      </ScreenHeader>
      <View onLayout={handleLayout} style={styles.body}>
        {pages && viewport ? (
          <PageScroller
            // A new width changes every offset, so the column starts again at the current page.
            key={viewport.width}
            source={source}
            pages={pages}
            viewport={viewport}
            search={search}
            currentIndex={pageIndex}
            setCurrentIndex={setPageIndex}
          />
        ) : (
          <PagePlaceholder load={pagesLoad} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: SPACING.xs },
});
