import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@/testing/renderApp';
import { pressControl, renderEditor, saveInEditor } from '@/testing/renderEditor';

it('puts the typed text on every page', async () => {
  const { readSavedTexts } = await renderEditor('Watermark');
  fireEvent.changeText(await screen.findByLabelText('Watermark text'), 'Sample');
  await pressControl('radio', 'Centred');
  await pressButton('Apply');
  await saveInEditor();
  expect(await readSavedTexts()).toEqual(Array(3).fill(expect.stringContaining('Sample')));
});
