import { decodeLatin1 } from './bytes';

export function createDataUri(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${btoa(decodeLatin1(bytes))}`;
}
