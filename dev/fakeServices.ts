import type { DeviceServices } from '@/services/device/DeviceServices';
import { registerModes } from './devSettings';
import { FAKE_PURCHASE_MODES, FakeEntitlements } from './fakeEntitlements';
import { FAKE_TIMESTAMP_MODES, FakeTimestampClient } from './fakeTimestamp';

/** The services that are faked on every platform during development. */
export function createFakeServices(): Pick<DeviceServices, 'entitlements' | 'timestampClient'> {
  return {
    entitlements: registerModes('purchase', FAKE_PURCHASE_MODES, new FakeEntitlements()),
    timestampClient: registerModes('timestamp', FAKE_TIMESTAMP_MODES, new FakeTimestampClient()),
  };
}
