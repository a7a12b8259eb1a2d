import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FULL_FRAME } from '@/domain/scan/quad';
import { CornerEditor } from './CornerEditor';

/** The photo is laid out at 200 x 400 points. Returns a getter for the top left corner last reported. */
function renderEditor() {
  const onCornersChange = jest.fn();
  render(
    <CornerEditor
      imageUri="file:///photo.jpg"
      imageSize={{ width: 1000, height: 2000 }}
      stageSize={{ width: 232, height: 600 }}
      corners={FULL_FRAME}
      isValid
      onCornersMove={jest.fn()}
      onCornersChange={onCornersChange}
    />,
  );
  return () => onCornersChange.mock.lastCall[0][0];
}

async function dragTopLeft(translationX: number, translationY: number) {
  const origin = { translationX: 0, translationY: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('corner.topLeft'), [origin, origin, { translationX, translationY }]),
  );
}

test('a drag moves the corner by the same distance on the photo', async () => {
  const getTopLeft = renderEditor();
  await dragTopLeft(50, 40);
  expect(getTopLeft()).toEqual({ x: 0.25, y: 0.1 });
});

test('a corner stops at the edge of the photo', async () => {
  const getTopLeft = renderEditor();
  await dragTopLeft(-50, 40);
  expect(getTopLeft()).toEqual({ x: 0, y: 0.1 });
});

test('a screen reader can move a corner', () => {
  const getTopLeft = renderEditor();
  fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
  expect(getTopLeft()).toEqual({ x: 0, y: 0.01 });
});
