import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { PhoneApp } from '@/platform/phone/PhoneApp';
import { createPhoneServices } from '@/platform/phone/phoneServices';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { createBrowserServices } from './browserServices';
import { DevMenuHandle } from './DevMenu';
import { createFakeServices } from './fakeServices';
import { SampleFiles } from './samples/SampleFiles';

function renderWithDevMenu<Services extends DeviceServices>(
  Root: (props: { services: Services }) => ReactElement,
  services: Services,
): ReactElement {
  const sampleFiles = new SampleFiles(services);
  return (
    <>
      <Root services={{ ...services, incomingFiles: sampleFiles }} />
      <DevMenuHandle onLoadSamples={() => sampleFiles.deliverSamples()} />
    </>
  );
}

async function createRootElement(): Promise<ReactElement> {
  return Platform.OS === 'web'
    ? renderWithDevMenu(App, await createBrowserServices())
    : renderWithDevMenu(PhoneApp, { ...createPhoneServices(), ...createFakeServices() });
}

const rootElement = createRootElement();

export function DevApp(): ReactElement {
  return use(rootElement);
}
