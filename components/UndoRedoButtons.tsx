import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditHistory, useEditSessions } from '@/hooks/useEditSession';
import { useShortcut } from '@/hooks/useShortcut';
import { IconButton, type IconButtonProps } from './IconButton';

interface UndoRedoButtonsProps extends Pick<IconButtonProps, 'variant'> {
  documentId: string;
  separator?: ReactNode;
}

export function UndoRedoButtons({ documentId, variant, separator }: UndoRedoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sessions = useEditSessions();
  const { undoCount, redoStack } = useEditHistory(documentId);
  const undoEdit = (): void => sessions.undoEdit(documentId);
  const redoEdit = (): void => sessions.redoEdit(documentId);
  useShortcut('undo', undoEdit);
  useShortcut('redo', redoEdit);
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('editor.undo')}
        variant={variant}
        disabled={undoCount === 0}
        onPress={undoEdit}
      />
      {separator}
      <IconButton
        icon={Redo2}
        label={t('editor.redo')}
        variant={variant}
        disabled={redoStack.length === 0}
        onPress={redoEdit}
      />
    </>
  );
}
