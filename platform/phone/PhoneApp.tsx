import type { ReactElement } from 'react';
import { App } from '@/app/App';
import { EngineWebView } from './EngineWebView';
import type { PhoneServices } from './phoneServices';

export function PhoneApp({ services }: { services: PhoneServices }): ReactElement {
  return (
    <>
      <EngineWebView transport={services.engineTransport} />
      <App services={services} />
    </>
  );
}
