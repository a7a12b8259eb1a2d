import { fireEvent, screen } from '@testing-library/react-native';
import { addTestDocument, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('Tools', () => {
  it('opens a tool for a recent document', async () => {
    const services = createTestServices();
    await addTestDocument(services, await createTextPdf(), 'Report.pdf');
    renderApp(services);
    fireEvent.press(screen.getByRole('tab', { name: 'Tools' }));
    await pressButton('To text');
    await pressButton(/^Report/);
    expect(await screen.findByText('Plain text')).toBeOnTheScreen();
  });
});
