import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { Rect } from '@/domain/geometry';
import { moveBox, scaleBox, type BoxConstraints } from './boxGeometry';

const STEP_POINTS = 8;
const STEP_FACTOR = 1.1;

const BOX_ACTIONS = [
  { name: 'moveLeft', key: 'ArrowLeft', x: -STEP_POINTS, y: 0, factor: 1 },
  { name: 'moveRight', key: 'ArrowRight', x: STEP_POINTS, y: 0, factor: 1 },
  { name: 'moveUp', key: 'ArrowUp', x: 0, y: -STEP_POINTS, factor: 1 },
  { name: 'moveDown', key: 'ArrowDown', x: 0, y: STEP_POINTS, factor: 1 },
  { name: 'enlarge', key: '+', x: 0, y: 0, factor: STEP_FACTOR },
  { name: 'shrink', key: '-', x: 0, y: 0, factor: 1 / STEP_FACTOR },
] as const;

/** Returns the props with which a screen reader or a keyboard moves and resizes the box without a gesture. */
export function useBoxActions(
  rect: Rect,
  constraints: BoxConstraints,
  onRectChange: (rect: Rect) => void,
): ViewProps & { onKeyDown(event: KeyboardEvent): void } {
  const { t } = useTranslation();
  const applyAction = (action: (typeof BOX_ACTIONS)[number] | undefined): void => {
    if (action) onRectChange(moveBox(scaleBox(rect, action.factor, constraints), action, constraints));
  };
  return {
    accessible: true,
    tabIndex: 0,
    accessibilityActions: BOX_ACTIONS.map(({ name }) => ({ name, label: t(`transformBox.${name}`) })),
    onAccessibilityAction: (event) =>
      applyAction(BOX_ACTIONS.find(({ name }) => name === event.nativeEvent.actionName)),
    onKeyDown: (event) => applyAction(BOX_ACTIONS.find(({ key }) => key === event.key)),
  };
}
