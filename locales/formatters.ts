import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import { toByteSize } from '@/domain/byteSize';
import { toSlimleafError } from '@/domain/errors';

export interface Formatters {
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number, fractionDigitCount?: number): string;
  /** The signed change in size, such as "-83%". */
  formatSizeChange(beforeBytes: number, afterBytes: number): string;
  formatSize(bytes: number): string;
  formatSizeParts(bytes: number): { value: string; unit: string };
  formatDate(isoDate: string, options: Intl.DateTimeFormatOptions): string;
  /** The time today, then "Yesterday", the weekday, and the date. */
  formatRecentDate(isoDate: string, now?: Date): string;
  /** The cause and the next step, in the user's words. */
  formatError(error: unknown): string;
}

const DAYS_PER_WEEK = 7;
const NO_BREAK_SPACE = '\u00a0';

/** Creating an Intl format costs milliseconds on Hermes, too much for each row of a scrolling list. */
function memoizeFormat<Options, Format>(createFormat: (options: Options) => Format): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

function getDigitOptions(fractionDigitCount: number): Intl.NumberFormatOptions {
  return { minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount };
}

export function createFormatters(localeTag: string, t: TFunction): Formatters {
  const getNumberFormat = memoizeFormat(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
  );
  const getDateFormat = memoizeFormat(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(localeTag, options),
  );
  const formatters: Formatters = {
    formatNumber: (value, fractionDigitCount = 0) => getNumberFormat(getDigitOptions(fractionDigitCount)).format(value),
    formatPercent: (percent, fractionDigitCount = 0) =>
      getNumberFormat({ style: 'percent', ...getDigitOptions(fractionDigitCount) }).format(percent / 100),
    formatSizeChange(beforeBytes, afterBytes) {
      // Something is always left, so rounding never shows a saving of 100%.
      const percent = beforeBytes > 0 ? Math.max(-99, Math.round((afterBytes / beforeBytes - 1) * 100)) : 0;
      return (percent > 0 ? '+' : '') + formatters.formatPercent(percent || 0);
    },
    formatSizeParts(bytes) {
      const { value, unit, fractionDigitCount } = toByteSize(bytes);
      return { value: formatters.formatNumber(value, fractionDigitCount), unit: t(`units.${unit}`) };
    },
    formatSize(bytes) {
      const { value, unit } = formatters.formatSizeParts(bytes);
      return value + NO_BREAK_SPACE + unit;
    },
    formatDate: (isoDate, options) => getDateFormat(options).format(new Date(isoDate)),
    formatRecentDate(isoDate, now = new Date()) {
      const dayCount = differenceInCalendarDays(now, isoDate);
      if (dayCount === 0) return formatters.formatDate(isoDate, { hour: 'numeric', minute: '2-digit' });
      if (dayCount === 1) return t('common.yesterday');
      if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatters.formatDate(isoDate, { weekday: 'long' });
      const year = isSameYear(now, isoDate) ? undefined : 'numeric';
      return formatters.formatDate(isoDate, { day: 'numeric', month: 'short', year });
    },
    formatError(error) {
      const { code, details } = toSlimleafError(error);
      return t(`errors.${code}` as 'errors.internal', { replace: details });
    },
  };
  return formatters;
}
