import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addTestDocument, createTestServices, listDocumentNames } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

async function openDocumentMenu() {
  const services = createTestServices();
  await addTestDocument(services, await createTextPdf(), 'Report.pdf');
  renderApp(services);
  await pressButton('More actions for Report');
  return services;
}

describe('Files', () => {
  it('renames a document', async () => {
    const services = await openDocumentMenu();
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Lease');
    await pressButton('Save');
    await waitFor(() => expect(listDocumentNames(services)).toEqual(['Lease']));
  });

  it('shows the empty state after the last document is deleted', async () => {
    await openDocumentMenu();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});
