import { waitFor } from '@testing-library/react-native';
import { addTestDocument, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('Export', () => {
  it('shares several page images as one ZIP', async () => {
    const shareFile = jest.fn();
    const services = createTestServices({ shareTarget: { shareFile } });
    const { id } = await addTestDocument(services, await createTextPdf(2), 'Report.pdf');
    renderApp(services, { name: 'Export', params: { documentId: id, group: 'pages' } });
    await pressButton('Share');
    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'application/zip' })),
    );
  });
});
