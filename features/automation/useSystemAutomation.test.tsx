import { act, waitFor } from '@testing-library/react-native';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { renderApp } from '@/testing/renderApp';

describe('useSystemAutomation', () => {
  it('answers a request with its output, without a tap', async () => {
    const subscribe = jest.fn();
    const sendOutput = jest.fn();
    const services = createTestServices({ systemAutomation: { subscribe } });
    const copyFiles = async () => [await createPickedFile(services, await createTextPdf(2))];
    renderApp(services);
    const [listener] = subscribe.mock.lastCall;
    act(() => listener.onActionRequest({ name: 'deletePages', options: { pages: '1' }, copyFiles, sendOutput }));
    await waitFor(() => expect(sendOutput).toHaveBeenCalled());
    expect(await readPageTexts(services.fileStore.getBytes(sendOutput.mock.lastCall[0]))).toEqual(['Page 2']);
  });
});
