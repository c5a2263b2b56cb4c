import { colors, tones } from '../../../src/ui/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  colors.text,
  colors.textMuted,
  colors.placeholder,
  colors.accent,
  ...Object.values(tones).map((tone) => tone.text),
])('text in %s is legible on the lightest ground', (color) => {
  expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(tones))('text on a %s fill is legible', (_name, { fill, onFill }) => {
  expect(getContrast(fill, onFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
