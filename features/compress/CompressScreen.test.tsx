import { screen } from '@testing-library/react-native';
import { addTestDocument, createTestServices, listDocumentNames } from '@/testing/appServices';
import { createPhotoPdf } from '@/testing/compressFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

async function startOneTapCompression() {
  const services = createTestServices();
  const { id } = await addTestDocument(services, await createPhotoPdf(), 'Report.pdf');
  renderApp(services, { name: 'Compress', params: { documentId: id, mode: 'oneTap' } });
  return services;
}

describe('Compress', () => {
  it('saves the result beside the original', async () => {
    const services = await startOneTapCompression();
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(listDocumentNames(services)).toEqual(['Report-compressed', 'Report']);
  });

  it('opens Compare from a page of the preview', async () => {
    await startOneTapCompression();
    await pressButton(/^Page 1,/);
    expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
  });
});
