import { DARK_THEME, LIGHT_THEME, type Tone } from './theme';

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ['page', 'mainCard', 'card', 'bar', 'sheet', 'field'] as const;
const FILLS = ['primary', 'primaryLight', 'primaryDark', 'alert', 'camera'] as const;

/** The red, green, blue and alpha of `#rrggbb` or `#rrggbbaa`, each from 0 to 1. */
function parseColor(color: string) {
  const pairs = color.slice(1).padEnd(8, 'f').match(/../g)!;
  return pairs.map((pair) => parseInt(pair, 16) / 255);
}

/** The WCAG relative luminance of `layers`, composited from the bottom one up. */
function calculateLuminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((channel, index) => channel + (above[index]! - channel) * above[3]!),
    )
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(text: string, ...backgroundLayers: string[]) {
  const levels = [calculateLuminance([text]) + 0.05, calculateLuminance(backgroundLayers) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test('the contrast formula gives the WCAG value for #767676 on white', () => {
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, { colors, tints }) => {
  const tones = Object.keys(tints) as Tone[];

  test.each(['text', ...tones] as const)('%s is legible on each surface', (color) => {
    const failingSurfaces = SURFACES.filter(
      (surface) => calculateContrast(colors[color], colors[surface]) < MINIMUM_CONTRAST,
    );

    expect(failingSurfaces).toEqual([]);
  });

  test.each(tones)('%s is legible on its tint over each surface', (tone) => {
    const failingSurfaces = SURFACES.filter(
      (surface) => calculateContrast(colors[tone], colors[surface], tints[tone]) < MINIMUM_CONTRAST,
    );

    expect(failingSurfaces).toEqual([]);
  });

  test.each(FILLS)('onPrimary is legible on %s', (fill) => {
    expect(calculateContrast(colors.onPrimary, colors[fill])).toBeGreaterThan(MINIMUM_CONTRAST);
  });
});
