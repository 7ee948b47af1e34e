import { darkColors, lightColors } from '../../../src/themes/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'mutedText', 'primary', 'success', 'warning', 'danger'],
  surface: ['text', 'mutedText', 'primary'],
  header: ['text', 'mutedText', 'primary'],
  primary: ['onPrimary'],
  successSurface: ['success'],
  warningSurface: ['warning'],
  dangerSurface: ['danger'],
  camera: ['onCamera'],
};

// The formulas are those of WCAG 2.2.
const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text of the %s theme has enough contrast', (_name, colors) => {
  const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND)
    .flatMap(([background, texts]) => texts.map((text) => [text, background]))
    .filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

  expect(failingPairs).toEqual([]);
});
