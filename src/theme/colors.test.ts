import {colors, surfaces, tones} from './colors';

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(tones))(
  'the %s tone has enough contrast',
  (_name, {text, tint}) => {
    expect(getContrast(text, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each([
  ['page', colors.background],
  ['card', colors.surface],
  ['hero', colors.brand],
  ['summary', colors.summary],
])('text on the %s surface has enough contrast', (name, background) => {
  const {text, textSecondary, link, error} = surfaces[name];
  const contrasts = [text, textSecondary, link, error].map(color =>
    getContrast(color, background),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
