import { AVATAR_COLORS, getColors } from './tokens';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }) as [number, number, number];
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = getColors(scheme, 'green');

  it.each([
    ['secondary', 'background'],
    ['secondary', 'fill'],
    ['gain', 'background'],
    ['loss', 'background'],
    ['accent', 'accentSoft'],
    ['danger', 'dangerSoft'],
    ['warning', 'warningSoft'],
    ['white', 'primary'],
    ['white', 'dangerSolid'],
  ] as const)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(AVATAR_COLORS)('has a contrast of 4.5 for a monogram on %s', (color) => {
  expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
});

it('shows gains in red and losses in blue in the Korean convention', () => {
  expect(getColors('light', 'red')).toMatchObject({ gain: '#C62A36', loss: '#2351DC' });
});
