const LIGHT_PALETTE = {
  background: '#F3F5F9',
  card: '#FFFFFF',
  fill: '#EBEEF4',
  border: '#E6E9F0',
  switchTrack: '#B9C0D0',
  foreground: '#12172A',
  secondary: '#565E75',
  primary: '#2351DC',
  accent: '#2351DC',
  accentSoft: '#E9EEFD',
  success: '#067A4B',
  danger: '#C62A36',
  dangerSoft: '#FCEBEC',
  dangerSolid: '#C62A36',
  warning: '#8F5200',
  warningSoft: '#FFF2DC',
  white: '#FFFFFF',
  onBrand: '#DCE4FF',
  scrim: '#0B0F1C80',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  ...LIGHT_PALETTE,
  background: '#0B0F1C',
  card: '#161B2D',
  fill: '#232A41',
  border: '#252C43',
  switchTrack: '#465070',
  foreground: '#F1F3FA',
  secondary: '#9CA5BF',
  primary: '#3A66EE',
  accent: '#8FABFF',
  accentSoft: '#1B2753',
  success: '#3DD598',
  danger: '#FF7A85',
  dangerSoft: '#3A1B26',
  warning: '#FFC266',
  warningSoft: '#392B14',
  scrim: '#000000A6',
};

export type ColorScheme = 'light' | 'dark';
export type Colors = typeof LIGHT_PALETTE & { gain: string; loss: string };

/** A red `gainColor` is the Korean convention, in which a loss is blue. */
export function getColors(scheme: ColorScheme, gainColor: 'green' | 'red'): Colors {
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return gainColor === 'red'
    ? { ...palette, gain: palette.danger, loss: palette.accent }
    : { ...palette, gain: palette.success, loss: palette.danger };
}

export function toKebabCase(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Tailwind's colors. Each reads the CSS variable that `ThemeScope` sets. */
export const CLASS_COLORS = {
  transparent: 'transparent',
  ...Object.fromEntries(
    Object.keys(getColors('light', 'green'))
      .map(toKebabCase)
      .map((name) => [name, `var(--color-${name})`]),
  ),
};

export const BRAND_GRADIENT = ['#12246B', '#2351DC'] as const;
export const BRAND_AMBER = '#FFB547';
export const CHART_SERIES = ['#2351DC', '#14A3A3', '#F08A12', '#7C5CF0', '#8B93A9'] as const;

/** Backgrounds on which white text has a contrast of at least 4.5:1. */
export const AVATAR_COLORS = ['#2351DC', '#0F766E', '#7C3AED', '#B45309', '#0E7490', '#39415C'];
export const CASH_AVATAR_COLOR = '#565E75';

export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

/** Font size and line height. */
export const FONT_SIZES = {
  display: ['38px', '44px'],
  title: ['28px', '34px'],
  headline: ['22px', '29px'],
  heading: ['17px', '22px'],
  reading: ['17px', '28px'],
  body: ['15px', '20px'],
  caption: ['13px', '18px'],
  tag: ['11px', '16px'],
};

export const RADII = { card: '16px', input: '12px' };
