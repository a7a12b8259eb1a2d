import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  surfaceBase: '#F8FAFC',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  surfaceFloating: '#FFFFFF',
  /** The selected segment of a picker, on `surfaceMuted`. */
  surfaceSelected: '#FFFFFF',
  outlineSubtle: '#E2E8F0',
  outlineStrong: '#7A889E',
  contentPrimary: '#0F172A',
  contentSecondary: '#566479',
  contentOnSolid: '#FFFFFF',
  contentOnGradient: '#FFFFFF',
  buttonOnGradient: '#FFFFFF2E',
  insetOnGradient: '#00000033',
  headerActionSurface: '#FFFFFF',
  headerActionContent: '#4F46E5',
  brandSolid: '#4F46E5',
  brandSubtle: '#EEF2FF',
  successSolid: '#047857',
  successSubtle: '#D1FAE5',
  warningSolid: '#92400E',
  warningSubtle: '#FEF3C7',
  dangerSolid: '#B91C1C',
  dangerSubtle: '#FEE2E2',
  categoryCompress: '#059669',
  categoryOrganize: '#2563EB',
  categoryEdit: '#7C3AED',
  categorySecurity: '#DB2777',
  categoryConvert: '#DD520B',
  categoryScan: '#0891B2',
  /** Pages stay white in both themes. */
  paper: '#FFFFFF',
  scrim: '#0F172A73',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  surfaceBase: '#000000',
  surfaceRaised: '#121212',
  surfaceMuted: '#1F1F23',
  surfaceFloating: '#1F1F23',
  surfaceSelected: '#000000',
  outlineSubtle: '#2A2A2E',
  outlineStrong: '#6B7280',
  contentPrimary: '#F1F5F9',
  contentSecondary: '#94A3B8',
  contentOnSolid: '#000000',
  brandSolid: '#818CF8',
  brandSubtle: '#1E1B4B',
  successSolid: '#34D399',
  successSubtle: '#062E22',
  warningSolid: '#FBBF24',
  warningSubtle: '#33230A',
  dangerSolid: '#F87171',
  dangerSubtle: '#3B1111',
  categoryCompress: '#34D399',
  categoryOrganize: '#60A5FA',
  categoryEdit: '#A78BFA',
  categorySecurity: '#F472B6',
  categoryConvert: '#FB923C',
  categoryScan: '#22D3EE',
  scrim: '#000000B3',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Category colours are for icons only: they lack the contrast for text. */
export type CategoryColor = Extract<ColorName, `category${string}`> | 'brandSolid';

export const TONE_COLORS = {
  neutral: { content: 'contentSecondary', surface: 'surfaceMuted' },
  brand: { content: 'brandSolid', surface: 'brandSubtle' },
  success: { content: 'successSolid', surface: 'successSubtle' },
  warning: { content: 'warningSolid', surface: 'warningSubtle' },
  danger: { content: 'dangerSolid', surface: 'dangerSubtle' },
} as const satisfies Record<string, { content: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED', '#CC2A7E'] as const;

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 44, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  toolbar: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { page: 6, badge: 8, field: 12, button: 16, card: 18, sheet: 28, round: 999 } as const;
export const SHADOWS = {
  floating: '0 6px 18px rgba(15, 23, 42, 0.15)',
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
} as const;
export const MOTION = { pressScale: 0.97, tabMs: 300, sheetMs: 260, fadeMs: 170, skeletonDelayMs: 150 } as const;

export const ICON_SIZE = 22;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

/** `color` is #RRGGBB, and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
