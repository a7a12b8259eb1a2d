import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader';
import { UndoRedoButtons } from '@/components/UndoRedoButtons';
import type { LibraryDocument } from '@/domain/document';
import { useAction } from '@/hooks/useAction';
import { useEditHistory } from '@/hooks/useEditSession';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useShortcut } from '@/hooks/useShortcut';
import { showActionMenu, type EditorAction } from './editorAction';
import { useFileCommands, type FileCommands } from './useFileCommands';

interface EditorHeaderProps {
  document: LibraryDocument;
  pageCount: number;
  /** Listed in the menu, after Read. */
  pageActions: EditorAction[];
  onRead: () => void;
  onBack: () => void;
}

/** On a narrower screen, a second detail beside "Edited" would wrap and push the pages down. */
const MIN_TWO_DETAIL_WIDTH = 360;

export function EditorHeader({ document, pageCount, pageActions, onRead, onBack }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { contentWidth, isWide, hasSidebar } = useLayout();
  const hasEdits = useEditHistory(document.id).edits.length > 0;
  const commands = useFileCommands(document, hasEdits);
  const [runCommand] = useAction((name: keyof FileCommands) => commands[name]());
  useShortcut('save', () => runCommand('saveDocument'));

  const menuActions: EditorAction[] = [
    { label: t('editor.read'), icon: BookOpen, onPress: onRead },
    ...pageActions,
    { label: t('editor.saveAs'), icon: Copy, onPress: () => runCommand('saveCopy') },
    { label: t('actions.share'), icon: Share, onPress: () => runCommand('shareDocument') },
    { label: t('actions.saveToFiles'), icon: Download, onPress: () => runCommand('saveToFiles') },
    {
      label: t('files.restore'),
      icon: RotateCcw,
      disabled: !document.previousVersion,
      onPress: () => runCommand('restoreVersion'),
    },
  ];
  const details = [
    (contentWidth >= MIN_TWO_DETAIL_WIDTH || !hasEdits) && t('common.pageCount', { count: pageCount }),
    (isWide || !hasEdits) && formatSize(document.sizeBytes),
    hasEdits && t('editor.edited'),
  ];

  // A phone's header has room for Read or for Save, and shows Save while there is something to save.
  return (
    <ScreenHeader
      title={document.name}
      isTitleFileName
      subtitle={details.filter(Boolean).join(' · ')}
      onBack={onBack}
      trailing={
        <>
          {hasSidebar && <UndoRedoButtons documentId={document.id} variant="onGradient" />}
          {(isWide || !hasEdits) && (
            <IconButton icon={BookOpen} label={t('editor.read')} variant="onGradient" onPress={onRead} />
          )}
          <IconButton
            icon={Ellipsis}
            label={t('actions.more')}
            variant="onGradient"
            onPress={() => void showActionMenu(document.name, menuActions)}
          />
          {(isWide || hasEdits) && (
            <HeaderAction label={t('actions.save')} disabled={!hasEdits} onPress={() => runCommand('saveDocument')} />
          )}
        </>
      }
    />
  );
}
