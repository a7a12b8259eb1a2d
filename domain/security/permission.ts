import { SlimleafError } from '@/domain/errors';

/** What a certification signature permits (ISO 32000-2, 12.8.2.2). A file without one is `unrestricted`. */
export type ChangePermission = 'none' | 'fillFields' | 'annotate' | 'unrestricted';

interface SigningChange {
  hasCertificate: boolean;
  isInEmptyField: boolean;
}

/** Returns why a certification forbids `change`, or null. Acrobat counts a new signature field as a violation. */
export function findPermissionError(permission: ChangePermission, change: SigningChange): SlimleafError | null {
  if (permission === 'unrestricted') return null;
  if (permission === 'none') {
    return new SlimleafError('signingForbidden', "the PDF's certification signature forbids all changes");
  }
  if (change.hasCertificate ? change.isInEmptyField : permission === 'annotate') return null;
  const message = "the PDF's certification signature requires a certificate and an existing signature field";
  return new SlimleafError('signatureFieldRequired', message);
}
