import { highContrastColours, standardColours } from '../../src/theme/colours';

/** As WCAG 2 defines them. */
function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const luminances = colours.map(luminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['ink', 'soft', 'bronze', 'success', 'warning', 'error'].flatMap((text) =>
    ['page', 'card', 'inset'].map((ground) => [text, ground]),
  ),
  ['inverse', 'bronze'],
  ['inverse', 'ink'],
];

describe.each([
  ['the standard colours', 4.5, standardColours],
  ['high contrast', 7, highContrastColours],
])('in %s, text reaches %d:1', (_name, least, colours) => {
  test.each(textPairs)('%s on %s', (text, ground) => {
    expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(least);
  });
});

test('a field’s border reaches 3:1', () => {
  expect(contrast(standardColours.fieldBorder, standardColours.card)).toBeGreaterThanOrEqual(3);
});
