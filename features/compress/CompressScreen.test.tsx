import { screen } from '@testing-library/react-native';
import { addTestDocument, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { renderApp } from '@/testing/renderApp';

it('offers to save the result of a one-tap compression', async () => {
  const services = createTestServices();
  const { id } = await addTestDocument(services, await createTextPdf(20));
  renderApp(services, { name: 'Compress', params: { documentId: id, mode: 'oneTap' } });
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
