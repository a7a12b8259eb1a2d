import type { Engine } from '@/domain/operations';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '@/domain/preferences';
import type { DeviceServices } from './device/DeviceServices';
import { EngineClient } from './engine/EngineClient';
import { DocumentLibrary } from './library/DocumentLibrary';
import { PagePreviews } from './PagePreviews';
import { StoredValue } from './StoredValue';
import { TemporaryFiles } from './TemporaryFiles';

/** The device's services, and those that the app builds on them. */
export interface AppServices extends DeviceServices {
  engine: Engine;
  library: DocumentLibrary;
  pagePreviews: PagePreviews;
  preferences: StoredValue<Preferences>;
  temporaryFiles: TemporaryFiles;
}

export function createAppServices(
  device: DeviceServices,
  engine: Engine = new EngineClient(device.engineTransport, device.fileStore),
): AppServices {
  const { fileStore, keyValueStore } = device;
  const library = new DocumentLibrary(fileStore, keyValueStore);
  const temporaryFiles = new TemporaryFiles(fileStore);
  return {
    ...device,
    engine,
    library,
    temporaryFiles,
    pagePreviews: new PagePreviews(engine, fileStore, library, temporaryFiles),
    preferences: new StoredValue(keyValueStore, 'preferences', preferencesSchema, DEFAULT_PREFERENCES),
  };
}

/** Returns a getter for a service that is created on first use, once per app. */
export function createServiceGetter<Service>(
  createService: (services: AppServices) => Service,
): (services: AppServices) => Service {
  const instances = new WeakMap<AppServices, Service>();
  return (services) => {
    const instance = instances.get(services) ?? createService(services);
    instances.set(services, instance);
    return instance;
  };
}
