export { FONT_ASSETS } from './fonts';
export { LOGO_BARS, LOGO_SIZE } from './logo';
export { ThemeScope } from './theme-scope';
export { AVATAR_COLORS, BRAND_GRADIENT, CASH_AVATAR_COLOR, CHART_SERIES } from './tokens';
export { useColors, useThemeScheme } from './use-colors';
