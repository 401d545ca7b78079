import { BRAND_AMBER } from './tokens';

export const LOGO_SIZE = 64;
const BAR_WIDTH = 6;

/** The mark's four bars, as SVG `rect` attributes in a square of `LOGO_SIZE`. */
export const LOGO_BARS = [12, 24, 18, 34].map((height, index, heights) => ({
  x: 14 + index * 10,
  y: (LOGO_SIZE - height) / 2,
  width: BAR_WIDTH,
  height,
  rx: BAR_WIDTH / 2,
  fill: index === heights.length - 1 ? BRAND_AMBER : '#FFFFFF',
}));
