import { act, screen } from '@testing-library/react-native';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('Batch', () => {
  it('compresses a directory and saves the outputs', async () => {
    const saveFiles = jest.fn(async () => true);
    const pickDirectoryFiles = async () => [await createPickedFile(services, await createTextPdf(), 'Report.pdf')];
    const services = createTestServices({ filePicker: { pickDirectoryFiles }, shareTarget: { saveFiles } });
    renderApp(services, { name: 'Batch' });
    await pressButton('Choose folder');
    await pressButton('Start');
    await pressButton('Save all');
    await screen.findByText('Saved 1 file');
    expect(saveFiles).toHaveBeenCalledWith([expect.objectContaining({ name: 'Report-compressed.pdf' })]);
  });

  it('deletes the files that finish copying after the screen has closed', async () => {
    let finishCopying;
    const pickDirectoryFiles = () => new Promise((resolve) => (finishCopying = resolve));
    const services = createTestServices({ filePicker: { pickDirectoryFiles } });
    const file = await createPickedFile(services, await createTextPdf());
    renderApp(services, { name: 'Batch' });
    await pressButton('Choose folder');
    await pressButton('Back');
    await act(async () => finishCopying([file]));
    expect(services.fileStore.files.size).toBe(0);
  });
});
