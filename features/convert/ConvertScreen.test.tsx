import { screen } from '@testing-library/react-native';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { drawPhoto } from '@/testing/photoFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('Convert', () => {
  it('makes one PDF of two images, and opens it in the Editor', async () => {
    const services = createTestServices();
    const photo = encodeJpeg(drawPhoto({ width: 64, height: 48 }), { quality: 80 });
    const files = await Promise.all(['a.jpg', 'b.jpg'].map((name) => createPickedFile(services, photo, name)));
    renderApp(services, { name: 'Convert', params: { files } });
    await pressButton('Create PDF');
    await screen.findByRole('button', { name: 'Undo' });
    expect(services.library.store.getState().documents).toMatchObject([{ name: 'a', pageCount: 2 }]);
  });
});
