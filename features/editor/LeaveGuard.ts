import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showAlert } from '@/components/overlay/AlertDialog';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocument';
import { useEditHistory, useEditSessions } from '@/hooks/useEditSession';
import { useFileCommands } from './useFileCommands';

/**
 * Asks before the screen closes with unsaved edits, also by Android's back button or iOS's swipe. It is a component
 * because `usePreventRemove` renders its caller a second time, which must not be the one that holds the pages.
 */
export function LeaveGuard({ documentId }: { documentId: string }): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessions = useEditSessions();
  const document = useDocument(documentId);
  const hasEdits = useEditHistory(documentId).edits.length > 0;
  const { saveDocument } = useFileCommands(document, hasEdits);

  const [confirmLeaving] = useAction(async (action: NavigationAction) => {
    const choice = await showAlert({
      title: t('editor.unsavedTitle'),
      message: t('editor.unsavedMessage', { name: document.name }),
      choices: [
        { value: 'save', label: t('actions.save') },
        { value: 'discard', label: t('actions.discard'), variant: 'neutralDanger' },
      ],
    });
    if (!choice || (choice === 'save' && !(await saveDocument()))) return;
    sessions.discardEdits(documentId);
    navigation.dispatch(action);
  });
  usePreventRemove(hasEdits, ({ data }) => confirmLeaving(data.action));
  // Edits that are all undone need no question, but can still hold a watermark's temporary image.
  useEffect(
    () => (hasEdits ? undefined : navigation.addListener('beforeRemove', () => sessions.discardEdits(documentId))),
    [navigation, sessions, documentId, hasEdits],
  );
  return null;
}
