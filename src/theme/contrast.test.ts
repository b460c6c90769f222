import { parseChannels } from './color';
import { themes } from './themes';

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio is 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones }) => {
  const surfaces = [colors.background, colors.card, colors.tile, colors.input];
  const getLowestRatio = (color, backgrounds) =>
    Math.min(...backgrounds.map((background) => getContrastRatio(color, background)));

  test.each(['text', 'secondary', 'caption', ...Object.keys(tones)])(
    '%s text has a contrast of 4.5 on every surface',
    (name) => {
      expect(getLowestRatio(colors[name], surfaces)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.keys(tones))('the %s fill has a contrast of 4.5 with its text', (tone) => {
    const textColors = [tones[tone].text, colors.secondary, colors.caption];
    expect(getLowestRatio(tones[tone].fill, textColors)).toBeGreaterThanOrEqual(4.5);
  });

  test('button labels have a contrast of 4.5', () => {
    expect(
      getLowestRatio(colors.onPrimary, [colors.primary, colors.dangerFill]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('input borders have a contrast of 3 on every surface', () => {
    expect(getLowestRatio(colors.inputBorder, surfaces)).toBeGreaterThanOrEqual(3);
  });
});
