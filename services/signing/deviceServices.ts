import type { SignaturePad } from './SignaturePad';
import type { TimestampClient } from './TimestampClient';

export interface SigningDeviceServices {
  timestampClient: TimestampClient;
  SignaturePad: SignaturePad;
}
