import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton } from '@/testing/renderApp';
import { pressControl, renderEditor, saveInEditor } from '@/testing/renderEditor';

let editor: Awaited<ReturnType<typeof renderEditor>>;

async function deleteFirstPage() {
  await pressControl('checkbox', 'Page 1');
  await pressButton('Delete');
}

describe('Editor', () => {
  beforeEach(async () => {
    editor = await renderEditor();
  });

  it('saves a deletion', async () => {
    await deleteFirstPage();
    await saveInEditor();
    expect(await editor.readSavedTexts()).toEqual(['Page 2', 'Page 3']);
  });

  it('deletes once for two taps that arrive before a render', async () => {
    await pressControl('checkbox', 'Page 1');
    const deleteButton = screen.getByRole('button', { name: 'Delete' });
    await act(async () => {
      fireEvent.press(deleteButton);
      fireEvent.press(deleteButton);
    });
    expect(editor.getHistory().edits).toHaveLength(1);
  });

  it("moves a page by a screen reader's action", async () => {
    const tile = await screen.findByRole('checkbox', { name: 'Page 1', disabled: false });
    fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'moveLater' } });
    await saveInEditor();
    expect(await editor.readSavedTexts()).toEqual(['Page 2', 'Page 1', 'Page 3']);
  });

  it('drops undone edits when it closes', async () => {
    await deleteFirstPage();
    await pressButton('Undo');
    await pressButton('Back');
    expect(editor.getHistory().redoStack).toEqual([]);
  });
});

describe("Android's back button", () => {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

  /** As on Android, the newest listener runs first, and one that returns true ends the event. */
  const pressBackButton = () =>
    act(
      async () =>
        void [...listeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    editor = await renderEditor();
  });

  it('clears the selection and stays in the Editor', async () => {
    await pressControl('checkbox', 'Page 1');
    await pressBackButton();
    expect(screen.getByRole('checkbox', { name: 'Page 1' })).not.toBeChecked();
  });

  describe('with unsaved edits', () => {
    beforeEach(async () => {
      await deleteFirstPage();
      await pressBackButton();
    });

    it('asks whether to save them', () => {
      expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
    });

    it('keeps them when a second press dismisses the question', async () => {
      await pressBackButton();
      expect(screen.getByText(/^2 pages.*Edited$/)).toBeOnTheScreen();
    });

    it.each([
      { choice: 'Save', expectedPageCount: 2 },
      { choice: 'Discard', expectedPageCount: 3 },
    ])('leaves with $expectedPageCount pages after $choice', async ({ choice, expectedPageCount }) => {
      await pressButton(choice);
      await screen.findByRole('tab', { name: 'Files' });
      expect(editor.getDocument().pageCount).toBe(expectedPageCount);
    });
  });
});
