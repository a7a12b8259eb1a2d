import { SlimleafError } from '@/domain/errors';

export function createDamageError(cause: string): SlimleafError {
  return new SlimleafError('damagedPdf', `the PDF is damaged: ${cause}`);
}

export function createPasswordError(password: string | undefined): SlimleafError {
  return password
    ? new SlimleafError('wrongPassword', 'the password is incorrect')
    : new SlimleafError('passwordRequired', 'the PDF is encrypted and requires a password');
}
