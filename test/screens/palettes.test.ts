import { PALETTES } from '../../src/ui/theme/palettes';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the contrast of black on white is 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s', (_name, palette) => {
  test.each([
    ['ink', 'ground'],
    ['ink', 'wash'],
    ['dim', 'ground'],
    ['dim', 'wash'],
  ])('%s on %s keeps 4.5:1', (text, behind) => {
    expect(contrast(palette[text], palette[behind])).toBeGreaterThanOrEqual(4.5);
  });

  test('dim text can be told from ink', () => {
    expect(contrast(palette.ink, palette.dim)).toBeGreaterThan(1.4);
  });
});
