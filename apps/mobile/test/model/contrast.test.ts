import { darkColors, lightColors } from '@/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

// axe cannot measure text on a gradient, so these pairs are checked at both of its ends.
const gradientPairs = [
  ...['text', 'textSecondary', 'textCaption', 'brandText', 'red'].flatMap((text) => [
    [text, 'canvasTop'],
    [text, 'canvasBottom'],
  ]),
  ['onButton', 'buttonStart'],
  ['onButton', 'buttonEnd'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text on the %s gradients meets WCAG AA', (_, colors) => {
  expect(
    gradientPairs.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
