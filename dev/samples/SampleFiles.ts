import { Asset } from 'expo-asset';
import { CHUNK_BYTES, sliceChunk } from '@/domain/engineProtocol';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { PickedFile } from '@/services/device/FilePicker';
import type { IncomingFiles, IncomingFilesListener } from '@/services/device/IncomingFiles';
import { TemporaryFiles } from '@/services/TemporaryFiles';

const SAMPLE_MODULES: Record<string, number> = {
  'Portfolio.pdf': require('@/generated/samples/portfolio.pdf'),
  'Service Agreement.pdf': require('@/generated/samples/agreement.pdf'),
  'Highlands Guide.pdf': require('@/generated/samples/guide.pdf'),
};

/** Passes on the device's incoming files, and delivers the sample documents as if another app had sent them. */
export class SampleFiles implements IncomingFiles {
  private listener: IncomingFilesListener | undefined;

  constructor(private readonly device: DeviceServices) {}

  subscribe(listener: IncomingFilesListener): () => void {
    this.listener = listener;
    return this.device.incomingFiles.subscribe(listener);
  }

  deliverSamples(): void {
    this.listener?.(Promise.all(Object.keys(SAMPLE_MODULES).map((name) => this.copySample(name))));
  }

  private async copySample(name: string): Promise<PickedFile> {
    const { fileStore } = this.device;
    const response = await fetch(Asset.fromModule(SAMPLE_MODULES[name]).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const uri = new TemporaryFiles(fileStore).createFileUri();
    for (let position = 0; position < bytes.length; position += CHUNK_BYTES) {
      await fileStore.writeChunk(uri, position, sliceChunk(bytes, position).base64);
    }
    return { uri, name };
  }
}
