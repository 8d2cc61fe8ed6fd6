import {PixelRatio} from 'react-native';
import {typography} from '../../theme';
import {estimateLongestWordWidth} from './estimateLongestWordWidth';

const fontScaleSpy = jest.spyOn(PixelRatio, 'getFontScale');

beforeEach(() => fontScaleSpy.mockReturnValue(1));

// The widths are those of the bundled semi-bold fonts, measured with fontkit.
test.each([
  ['வெங்கடசுப்பிரமணியன்', 13],
  ['கோபாலகிருஷ்ணன்', 11],
  ['கமலக்கண்ணன்', 8.9],
  ['அண்ணாமலை', 8.1],
  ['பேச்சியம்மாள்', 7.6],
  ['முத்துலட்சுமி', 7],
  ['Muthukumarasamy', 10.2],
  ['Venkatasubramanian', 11.3],
])('the estimate for %s is 0 to 15%% above its width', (name, widthEm) => {
  const ratio =
    estimateLongestWordWidth(name, 'heading') /
    (widthEm * typography.heading.fontSize);

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(1.15);
});

test('only the longest word counts', () => {
  expect(estimateLongestWordWidth('Sri Lakshmi Tea', 'label')).toBe(
    estimateLongestWordWidth('Lakshmi', 'label'),
  );
});

test("the estimate grows with the system's font scale", () => {
  const defaultWidth = estimateLongestWordWidth('Lakshmi', 'label');
  fontScaleSpy.mockReturnValue(2);

  expect(estimateLongestWordWidth('Lakshmi', 'label')).toBe(2 * defaultWidth);
});
