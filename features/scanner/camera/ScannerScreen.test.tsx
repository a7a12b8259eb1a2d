import { fireEvent, screen } from '@testing-library/react-native';
import { fromByteArray } from 'base64-js';
import { useEffect } from 'react';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { createTestServices } from '@/testing/appServices';
import { drawPhoto } from '@/testing/photoFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

const PHOTO_BASE64 = fromByteArray(encodeJpeg(drawPhoto({ width: 120, height: 160 }), { quality: 80 }));

function openScanner(access: string) {
  const stream = {
    captureFrame: async () => PHOTO_BASE64,
    capturePhoto: (uri: string) => services.fileStore.writeChunk(uri, 0, PHOTO_BASE64),
  };
  function Preview({ onReady }) {
    useEffect(() => onReady(stream), [onReady]);
    return null;
  }
  const services = createTestServices({
    cameraSource: { Preview, getAccess: async () => access, openSettings: jest.fn() },
  });
  renderApp(services, { name: 'Scanner' });
  return services;
}

describe('Scanner', () => {
  it('saves a captured page as a document', async () => {
    const { library } = openScanner('granted');
    fireEvent(await screen.findByTestId('viewfinder'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 520 } },
    });
    await pressButton('Take photo');
    await pressButton('Done, 1 page');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Undo' });
    expect(library.store.getState().documents).toMatchObject([{ source: 'scan', pageCount: 1 }]);
  });

  it('offers Settings when the camera is denied', async () => {
    openScanner('denied');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
