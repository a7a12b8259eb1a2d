import { SlimleafError } from '@/domain/errors';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { createSolidJpeg } from '@/testing/conversionFixtures';
import { convertToDocument } from './convertToDocument';

describe('convertToDocument', () => {
  it("converts a HEIC photo through the system's decoder", async () => {
    const convertHeicToJpeg = async (_: string, outputUri: string) => {
      const jpeg = await createPickedFile(services, createSolidJpeg([0, 0, 0]));
      await services.fileStore.moveFile(jpeg.uri, outputUri);
    };
    const services = createTestServices({ imageDecoder: { convertHeicToJpeg } });
    const photo = await createPickedFile(services, Uint8Array.of(0), 'IMG_1.HEIC');
    const { document } = await convertToDocument(services, [photo], 'Holiday');
    expect(document).toMatchObject({ name: 'Holiday', source: 'convert', pageCount: 1 });
  });

  it('names a photo that the system cannot decode, and stores nothing', async () => {
    const convertHeicToJpeg = () => Promise.reject(new SlimleafError('heicNotSupported', 'no decoder'));
    const services = createTestServices({ imageDecoder: { convertHeicToJpeg } });
    const photo = await createPickedFile(services, Uint8Array.of(0), 'IMG_1.HEIC');
    await expect(convertToDocument(services, [photo], 'Holiday')).rejects.toMatchObject({
      details: { fileName: 'IMG_1.HEIC' },
    });
    expect([...services.fileStore.files.keys()]).toEqual([photo.uri]);
  });
});
