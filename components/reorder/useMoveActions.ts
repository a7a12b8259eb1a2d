import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { Move } from './slots';

/** Returns a function that gives the props with which a screen reader moves an item, in place of a drag. */
export function useMoveActions(itemCount: number, onMove: (move: Move) => void): (index: number) => AccessibilityProps {
  const { t } = useTranslation();
  const earlierAction = { name: 'moveEarlier', label: t('reorder.moveEarlier') };
  const laterAction = { name: 'moveLater', label: t('reorder.moveLater') };
  return (index) => ({
    accessibilityActions: [...(index > 0 ? [earlierAction] : []), ...(index < itemCount - 1 ? [laterAction] : [])],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onMove({ fromIndex: index, targetIndex: actionName === earlierAction.name ? index - 1 : index + 1 }),
  });
}
