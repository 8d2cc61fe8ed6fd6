const PIXEL_SIZES = Array.from({length: 40}, (_, index) => index + 1);

const createScaleRule = (property, pixels) =>
  `[style*="${property}: ${pixels}px"] {${property}: calc(${pixels}px * var(--font-scale)) !important}`;

/**
 * Simulates the system's 130% font size. react-native-web ignores `maxFontSizeMultiplier`, so the
 * lower limits of display amounts, tab titles, segments, tabs and avatars are repeated here.
 */
export const LARGE_TEXT_CSS = [
  ':root {--font-scale: 1.3}',
  `[style*="font-size: 30px"], [data-testid=tab-title], [role=radiogroup] > [role=radio] > :only-child {--font-scale: 1.15}`,
  '[role=tab] {--font-scale: 1.1}',
  '[aria-hidden=true] {--font-scale: 1}',
  ...PIXEL_SIZES.flatMap(pixels => [
    createScaleRule('font-size', pixels),
    createScaleRule('line-height', pixels),
  ]),
].join('\n');
