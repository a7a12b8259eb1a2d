import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { Move } from './slots';

/** Returns a function that gives the props with which a screen reader moves an item, in place of a drag. */
export function useMoveActions(itemCount: number, onMove: (move: Move) => void): (index: number) => AccessibilityProps {
  const { t } = useTranslation();
  return (index) => {
    const actions = [
      { name: 'moveEarlier', label: t('reorder.moveEarlier'), targetIndex: index - 1 },
      { name: 'moveLater', label: t('reorder.moveLater'), targetIndex: index + 1 },
    ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < itemCount);
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onMove({ fromIndex: index, targetIndex: action.targetIndex });
      },
    };
  };
}
