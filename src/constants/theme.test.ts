import { type ColorName, colors, TONES } from './theme';

type ColorPair = [foreground: ColorName, background: ColorName];

const TINTS: ColorName[] = ['brand-tint', 'success-tint', 'warning-tint', 'danger-tint'];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

function getLuminance(name: ColorName) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(colors[name].slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...pair: ColorPair) {
  const luminances = pair.map((name) => getLuminance(name) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('black on white has the ratio 21', () => {
  expect(getContrastRatio('action', 'white')).toBeCloseTo(21);
});

test.each([
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
  ...combineColors(['ink', 'muted', 'brand', 'danger'], ['white', 'field', 'quiet', ...TINTS]),
  ...combineColors(['success', 'warning'], ['white', 'field']),
  ...combineColors(
    ['white'],
    ['action', 'panel', 'info', 'brand', 'success', 'warning', 'danger', 'muted'],
  ),
  ...combineColors(['line', 'active'], ['panel']),
  ...combineColors(['action'], ['active']),
])('%s text on %s meets the WCAG AA ratio of 4.5', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test('a control’s outline on the page meets the WCAG AA ratio of 3', () => {
  expect(getContrastRatio('outline', 'white')).toBeGreaterThanOrEqual(3);
});
