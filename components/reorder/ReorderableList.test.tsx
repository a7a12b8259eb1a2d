import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DragController } from './DragController';
import { ReorderableList } from './ReorderableList';

async function dragFirstItem(finalState: State) {
  const onMove = jest.fn();
  render(
    <GestureHandlerRootView>
      <ReorderableList
        items={['a', 'b', 'c', 'd']}
        getKey={(item) => item}
        grid={{ columnCount: 2, cellSize: { width: 100, height: 100 }, sidePadding: 0 }}
        controller={new DragController()}
        bottomClearance={0}
        renderItem={() => null}
        renderLiftedItem={() => null}
        renderDropSlot={() => null}
        onMove={onMove}
      />
    </GestureHandlerRootView>,
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('reorder.longPress'), [
      { state: State.BEGAN, x: 50, y: 50 },
      { state: State.ACTIVE, x: 50, y: 50 },
      { x: 150, y: 150 },
      { state: finalState, x: 150, y: 150 },
    ]),
  );
  return onMove;
}

describe('ReorderableList', () => {
  it('reports the move of a long press and drag', async () => {
    expect(await dragFirstItem(State.END)).toHaveBeenCalledWith({ fromIndex: 0, targetIndex: 3 });
  });

  it('moves nothing when the system cancels the gesture', async () => {
    expect(await dragFirstItem(State.CANCELLED)).not.toHaveBeenCalled();
  });
});
