import { SlimleafError, toSlimleafError } from '@/domain/errors';

/** Says which of a conversion's inputs caused `error`, in the message and in `details.fileName`. */
export function attributeToFile(error: unknown, fileName: string): SlimleafError {
  const { code, message, details } = toSlimleafError(error);
  return new SlimleafError(code, `${fileName}: ${message}`, { ...details, fileName });
}
