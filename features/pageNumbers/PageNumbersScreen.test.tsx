import { pressButton } from '@/testing/renderApp';
import { pressControl, renderEditor, saveInEditor } from '@/testing/renderEditor';

it('numbers every page', async () => {
  const { readSavedTexts } = await renderEditor('PageNumbers');
  await pressButton('Apply');
  await saveInEditor();
  expect(await readSavedTexts()).toEqual(['Page 1\r\n1', 'Page 2\r\n2', 'Page 3\r\n3']);
});

it('counts a title page without numbering it', async () => {
  const { readSavedTexts } = await renderEditor('PageNumbers');
  await pressControl('switch', 'No number on the first page');
  await pressButton('Apply');
  await saveInEditor();
  expect(await readSavedTexts()).toEqual(['Page 1', 'Page 2\r\n2', 'Page 3\r\n3']);
});
