import { screen } from '@testing-library/react-native';
import { addTestDocument, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { pressButton, renderApp } from '@/testing/renderApp';
import { pressControl } from '@/testing/renderEditor';

it('merges library documents in the order in which they were chosen', async () => {
  const services = createTestServices();
  const { library, fileStore } = services;
  for (const name of ['Cover', 'Thesis']) await addTestDocument(services, await createTextPdf(1, name), `${name}.pdf`);
  renderApp(services, { name: 'Merge' });

  await pressButton('Add PDFs');
  await pressControl('checkbox', /Cover/);
  await pressControl('checkbox', /Thesis/);
  await pressButton('Add 2 PDFs');
  await pressButton('Merge 2 pages');
  await screen.findByRole('checkbox', { name: 'Page 2' });

  const merged = library.store.getState().documents.find(({ source }) => source === 'merge')!;
  expect(await readPageTexts(fileStore.getBytes(library.getSource(merged).uri))).toEqual(['Cover 1', 'Thesis 1']);
});
