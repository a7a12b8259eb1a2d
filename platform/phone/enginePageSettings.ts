import type { EngineLimits } from '@/domain/engineLimits';
import { BYTES_PER_MEGABYTE, MAX_PHONE_FILE_BYTES } from '@/domain/limits';

/** Nothing is loaded from it: a secure origin is what gives the page `crypto.subtle`. */
export const ENGINE_PAGE_URL = 'https://localhost/';

export const PHONE_ENGINE_LIMITS: EngineLimits = {
  maxFileBytes: MAX_PHONE_FILE_BYTES,
  workerCount: 3,
  memoryBudgetBytes: 250 * BYTES_PER_MEGABYTE,
};
