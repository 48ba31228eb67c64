import { darkColors, lightColors, tones } from './colors';

const MINIMUM_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const opaqueTones = Object.values(tones).filter(tone => tone !== tones.photo);
const colorPairs = [
  ...listPairs(
    ['text', 'textMuted', 'accentText', 'success', 'warning', 'danger', 'info', 'plan'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...listPairs(['text', 'textMuted'], ['accentSoft']),
  ...listPairs(['onStrong', 'onStrongMuted', 'accent'], ['strong', 'strongControl']),
  ...opaqueTones.map(tone => [tone.foreground, tone.background]),
  ['background', 'text'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(colorPairs)('%s on %s meets WCAG AA', (foreground, background) => {
    const contrastRatio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
