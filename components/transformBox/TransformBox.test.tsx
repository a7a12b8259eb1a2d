import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '@/locales/i18n';
import { TransformBox } from './TransformBox';

const RECT = { x: 200, y: 200, width: 100, height: 50 };

function renderBox() {
  const onRectChange = jest.fn();
  render(
    <TransformBox
      label="Signature"
      rect={RECT}
      pageSize={{ width: 600, height: 800 }}
      scale={0.5}
      onRectChange={onRectChange}
    />,
    { wrapper: GestureHandlerRootView },
  );
  return onRectChange;
}

describe('TransformBox', () => {
  it('converts a drag from layout units to points', async () => {
    const onRectChange = renderBox();

    fireGestureHandler(getByGestureTestId('transformBox.move'), [
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { translationX: 10, translationY: 5 },
      { translationX: 30, translationY: -20 },
    ]);

    await waitFor(() => expect(onRectChange.mock.calls).toEqual([[{ ...RECT, x: 260, y: 160 }]]));
  });

  it('scales about its centre by a pinch', async () => {
    const onRectChange = renderBox();

    fireGestureHandler(getByGestureTestId('transformBox.pinch'), [
      { state: State.ACTIVE, scale: 1 },
      { scale: 0.5 },
      { scale: 2 },
    ]);

    await waitFor(() => expect(onRectChange.mock.calls).toEqual([[{ x: 150, y: 175, width: 200, height: 100 }]]));
  });

  it('moves by a screen reader action', () => {
    const onRectChange = renderBox();

    fireEvent(screen.getByLabelText('Signature'), 'accessibilityAction', { nativeEvent: { actionName: 'moveLeft' } });

    expect(onRectChange).toHaveBeenCalledWith({ ...RECT, x: 192 });
  });
});
