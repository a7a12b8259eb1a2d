import Crop from 'lucide-react-native/icons/crop';
import FileOutput from 'lucide-react-native/icons/file-output';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { EditorAction } from './editorAction';
import type { PageCommands } from './usePageCommands';

export type PageActions = Record<'rotate' | 'crop' | 'extract' | 'split' | 'delete', EditorAction>;

/** Returns a function that gives the buttons for a selection, in toolbar order. */
export function usePageActions(
  commands: PageCommands,
  pageCount: number,
  onDelete: () => void,
): (pageIndexes: number[]) => PageActions {
  const { t } = useTranslation();
  return (pageIndexes) => {
    const disabled = pageIndexes.length === 0;
    return {
      rotate: {
        label: t('tools.names.rotate'),
        icon: RotateCw,
        disabled,
        onPress: () => commands.rotatePages(pageIndexes),
      },
      crop: { label: t('tools.names.crop'), icon: Crop, disabled, onPress: () => commands.cropPages(pageIndexes) },
      extract: {
        label: t('tools.names.extract'),
        icon: FileOutput,
        disabled,
        onPress: () => commands.extractPages(pageIndexes),
      },
      split: {
        label: t('tools.names.split'),
        icon: Scissors,
        disabled: pageCount < 2,
        onPress: () => commands.splitAtPages(pageIndexes),
      },
      delete: {
        label: t('tools.names.delete'),
        icon: Trash,
        isDestructive: true,
        disabled: disabled || pageIndexes.length === pageCount,
        onPress: () => {
          commands.deletePages(pageIndexes);
          onDelete();
        },
      },
    };
  };
}
