import { darkColors, lightColors, toneNames } from './colors';

/** WCAG 2.2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tints = toneNames.map((tone) => `${tone}Soft`);

/** Each text token, with the fills on which screens draw it. */
const fillsByTextToken = {
  text: ['background', 'card', 'raised', 'track', ...tints],
  textMuted: ['background', 'card', 'track', ...tints],
  onPrimary: toneNames,
  onHero: ['heroStart', 'heroEnd'],
  onHeroMuted: ['heroStart', 'heroEnd'],
  onToast: ['toast'],
  toastAction: ['toast'],
  ...Object.fromEntries(toneNames.map((tone) => [tone, ['background', 'card']])),
  ...Object.fromEntries(toneNames.map((tone) => [`${tone}Text`, [`${tone}Soft`]])),
};

test.each([
  { name: 'light', colors: lightColors },
  { name: 'dark', colors: darkColors },
])('all text of the $name theme has a contrast of 4.5:1', ({ colors }) => {
  const failingPairs = Object.entries(fillsByTextToken).flatMap(([token, fills]) =>
    fills
      .filter((fill) => getContrastRatio(colors[token], colors[fill]) < 4.5)
      .map((fill) => `${token} on ${fill}`),
  );

  expect(failingPairs).toEqual([]);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
