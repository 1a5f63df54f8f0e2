import { darkColors, lightColors } from '../colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each([
    ['onHeaderSecondary', 'header'],
    ['onPrimary', 'primary'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['primary', 'primaryTint'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
    ['info', 'infoTint'],
    ['inversePrimary', 'inverseSurface'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
