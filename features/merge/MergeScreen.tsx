import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { FannedPages } from '@/components/art/FannedPages';
import { InlineBanner } from '@/components/InlineBanner';
import { DragController } from '@/components/reorder/DragController';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { useMoveActions } from '@/components/reorder/useMoveActions';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { toSlimleafError } from '@/domain/errors';
import { clampNumber } from '@/domain/numbers';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLibraryContents } from '@/hooks/useDocument';
import { useFormatters } from '@/hooks/useFormatters';
import { useImport } from '@/hooks/useImport';
import { useLayout } from '@/hooks/useLayout';
import { EmptySlot, HANDLE_WIDTH, MergeRow, RowDropSlot } from './MergeRow';
import { chooseMergeSources } from './MergeSourceSheet';
import { useMerge } from './useMerge';
import { isLocked, useMergeList, type MergeEntry } from './useMergeList';

const REQUIRED_POSITIONS = [1, 2];
const ROW_PADDING_HEIGHT = 38;
const ROW_TEXT_HEIGHT = 42;

function BlockingBanner({ entry }: { entry: MergeEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { name } = entry.document;
  return isLocked(entry) ? (
    <InlineBanner tone="warning" message={t('merge.lockedMessage', { name })} />
  ) : (
    <InlineBanner tone="danger" title={t('merge.removeToContinue', { name })} message={formatError(entry.error)} />
  );
}

export function MergeScreen({ navigation }: ScreenProps<'Merge'>): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { pickAndImportPdfs } = useImport();
  const hasLibraryDocuments = useLibraryContents().documents.length > 0;
  const mergeDocuments = useMerge();
  const { entries, ...list } = useMergeList();
  const [controller] = useState(() => new DragController());
  const getMoveActions = useMoveActions(entries.length, list.moveEntry);

  const [startUnlocking] = useAction(list.unlockEntry);
  const [addDocuments] = useAction(async () => {
    const choice = hasLibraryDocuments ? await chooseMergeSources() : 'browse';
    if (choice)
      await list.addDocuments(choice === 'browse' ? await pickAndImportPdfs({ allowsMultiple: true }) : choice);
  });

  const [startMerge, isMerging] = useAction(async () => {
    try {
      const merged = await mergeDocuments(entries.map((entry) => entry.document));
      if (merged) navigation.replace('Editor', { documentId: merged.id });
    } catch (cause) {
      const error = toSlimleafError(cause);
      if (typeof error.details.sourceIndex !== 'number') throw error;
      list.markFailed(entries[error.details.sourceIndex], error);
    }
  });

  const width = Math.min(contentWidth - 2 * gutter, MAX_FORM_WIDTH);
  const cellSize = { width, height: ROW_PADDING_HEIGHT + Math.ceil(ROW_TEXT_HEIGHT * clampNumber(fontScale, 1, 2)) };
  const emptyPositions = REQUIRED_POSITIONS.slice(entries.length);
  const hasEnoughEntries = emptyPositions.length === 0;
  const blockingEntry = entries.find((entry) => entry.error);
  const pageCount = entries.reduce((total, entry) => total + entry.document.pageCount, 0);

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.names.merge')}
        subtitle={t(hasEnoughEntries ? 'merge.orderHint' : 'merge.emptyHint')}
        onBack={navigation.goBack}
      />
      <ReorderableList
        items={entries}
        getKey={(entry) => entry.id}
        grid={{ columnCount: 1, cellSize, sidePadding: (contentWidth - width) / 2 }}
        controller={controller}
        bottomClearance={SPACING.md}
        handleWidth={HANDLE_WIDTH}
        onMove={list.moveEntry}
        renderItem={(entry, index, slotIndex) => (
          <MergeRow
            entry={entry}
            position={slotIndex + 1}
            cellSize={cellSize}
            moveActions={getMoveActions(index)}
            onUnlock={isLocked(entry) ? () => startUnlocking(entry) : undefined}
            onRemove={() => !controller.isDragging() && list.removeEntry(entry)}
          />
        )}
        renderLiftedItem={(entry, { targetIndex }) => (
          <MergeRow entry={entry} position={targetIndex + 1} cellSize={cellSize} isLifted />
        )}
        renderDropSlot={() => <RowDropSlot />}
        footer={
          <>
            {entries.length === 0 && (
              <Column style={{ alignItems: 'center', marginBottom: SPACING.lg }}>
                <FannedPages icon={Merge} color="categoryOrganize" />
              </Column>
            )}
            {emptyPositions.map((position) => (
              <EmptySlot key={position} position={position} cellSize={cellSize} onPress={addDocuments} />
            ))}
            <AppButton label={t('merge.add')} icon={Plus} variant="tonal" onPress={addDocuments} />
          </>
        }
      />
      <ActionFooter>
        <Column gap="sm">
          {blockingEntry && <BlockingBanner entry={blockingEntry} />}
          <AppButton
            label={hasEnoughEntries ? t('merge.submit', { count: pageCount }) : t('tools.names.merge')}
            icon={Merge}
            disabled={!hasEnoughEntries || blockingEntry !== undefined}
            isBusy={isMerging}
            onPress={startMerge}
          />
        </Column>
      </ActionFooter>
    </Screen>
  );
}
