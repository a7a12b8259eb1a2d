import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@/testing/renderApp';
import { pressControl, renderEditor, reportLayout } from '@/testing/renderEditor';

async function renderAnnotate() {
  const editor = await renderEditor('Annotate');
  await screen.findByRole('radio', { name: 'Highlight' });
  reportLayout();
  return editor;
}

it('highlights the line that a screen reader activates', async () => {
  const { getHistory } = await renderAnnotate();
  // The page's image has the same label as its one line of text.
  await waitFor(() => expect(screen.getAllByLabelText('Page 1')).toHaveLength(2));
  fireEvent(screen.getAllByLabelText('Page 1')[1], 'accessibilityTap');
  expect(getHistory().edits).toMatchObject([{ payload: { annotation: { kind: 'highlight' } } }]);
});

it('adds a typed text box as one edit', async () => {
  const { getHistory } = await renderAnnotate();
  await pressControl('radio', 'Text box');
  await pressButton('Add text');
  fireEvent.changeText(await screen.findByPlaceholderText('Type here'), 'Check this');
  await pressButton('Done');
  expect(getHistory().edits).toMatchObject([{ payload: { annotation: { text: 'Check this' } } }]);
});
