import { render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { Gesture, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ContentTransform } from './contentTransform';
import { useScrollZoom } from './useScrollZoom';
import { ZoomViewport } from './ZoomViewport';

const SIZES = { viewport: { width: 400, height: 600 }, contentSize: { width: 400, height: 5000 } };

function Content({ onMove }: { onMove: (transform: ContentTransform) => void }) {
  const zoom = useScrollZoom({ ...SIZES, initialY: 1000, onMove });
  return (
    <ZoomViewport zoom={zoom} gesture={Gesture.Simultaneous(zoom.gestures.pinch, zoom.gestures.pan)}>
      <View />
    </ZoomViewport>
  );
}

function renderContent() {
  const onMove = jest.fn();
  render(<Content onMove={onMove} />, { wrapper: GestureHandlerRootView });
  return onMove;
}

it('keeps the content between the fingers in place during a pinch', async () => {
  const onMove = renderContent();
  const focus = { focalX: 100, focalY: 200 };

  fireGestureHandler(getByGestureTestId('scrollZoom.pinch'), [
    { ...focus, state: State.ACTIVE, scale: 1 },
    { ...focus, scale: 2 },
  ]);

  await waitFor(() => expect(onMove).toHaveBeenLastCalledWith({ scale: 2, x: -100, y: -2200 }));
});

it('stops a drag at the end of the content', async () => {
  const onMove = renderContent();

  fireGestureHandler(getByGestureTestId('scrollZoom.pan'), [
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX: 50, translationY: -9000, velocityX: 0, velocityY: 0 },
  ]);

  await waitFor(() => expect(onMove).toHaveBeenLastCalledWith({ scale: 1, x: 0, y: -4400 }));
});
