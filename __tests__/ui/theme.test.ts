import {THEMES} from '../../src/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({colors, tones, illustration}) {
  const backgrounds = [
    colors.skyTop,
    colors.skyMiddle,
    colors.background,
    colors.card,
    colors.inset,
    illustration.farHill,
    illustration.nearHill,
    illustration.house,
    ...Object.values(tones).map(tone => tone.tint),
  ];
  return [
    ...backgrounds.flatMap(background => [
      [colors.text, background],
      [colors.secondaryText, background],
    ]),
    ...Object.values(tones).flatMap(tone => [
      [tone.text, tone.tint],
      [tone.text, colors.card],
    ]),
    [colors.onPrimary, colors.primary],
  ];
}

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(THEMES))('the %s theme', (_name, theme) => {
  it('gives every text colour 4.5:1 on each of its backgrounds', () => {
    const failingPairs = listTextPairs(theme).filter(
      ([text, background]) => getContrastRatio(text, background) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives an input border 3:1 on a card', () => {
    expect(getContrastRatio(theme.colors.inputBorder, theme.colors.card)).toBeGreaterThanOrEqual(3);
  });
});
