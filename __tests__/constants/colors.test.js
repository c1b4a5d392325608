import { darkTheme, lightTheme } from '../../constants';

const SURFACES = [
  'page',
  'field',
  'card',
  'surface1',
  'surface2',
  'surface3',
  'surface4',
  'accentSurface',
  'raisedSurface',
  'tabBar',
];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'hint',
  'accent',
  'neutral',
  'error',
  'success',
  'warning',
  'info',
];

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_themeName, { colors, tones, childColours }) => {
  function getMinimumContrastRatio(name) {
    return Math.min(...SURFACES.map((surface) => getContrastRatio(colors[name], colors[surface])));
  }

  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every surface', (name) => {
    expect(getMinimumContrastRatio(name)).toBeGreaterThanOrEqual(4.5);
  });

  test('fieldBorder has a contrast of 3 on every surface', () => {
    expect(getMinimumContrastRatio('fieldBorder')).toBeGreaterThanOrEqual(3);
  });

  test.each(
    Object.entries({
      ...tones,
      ...childColours,
      solidAccent: { text: colors.onAccent, fill: colors.accent },
      solidError: { text: colors.onError, fill: colors.error },
    }),
  )('%s text has a contrast of 4.5 on its fill', (_name, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
