const path = require('node:path');

const { CLASS_COLORS, FONT_FAMILIES, FONT_SIZES, RADII } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // Each weight is its own font file, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: CLASS_COLORS,
    fontSize: FONT_SIZES,
    extend: { borderRadius: RADII, fontFamily: FONT_FAMILIES },
  },
};
