import type { Tone } from '@/constants/theme';
import { getSavingPercent, type PageSaving } from '@/domain/compress/result';

const NOTABLE_SAVING_PERCENT = 20;

export function getSavingTone({ before, after }: PageSaving): Tone {
  return Math.round(getSavingPercent(before, after)) >= NOTABLE_SAVING_PERCENT ? 'success' : 'neutral';
}
