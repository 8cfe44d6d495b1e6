import { COLORS } from '@/lib/theme/colors';

/** Source: WCAG 2.2, "relative luminance" and "contrast ratio". */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'textMuted', 'accentText', 'errorText'].flatMap((text) =>
    ['background', 'surface', 'controlBackground', 'accentBackground'].map((ground) => [
      text,
      ground,
    ]),
  ),
  ...['within', 'above', 'below'].flatMap((band) => [
    [`${band}Text`, `${band}Background`],
    [`${band}Text`, 'surface'],
  ]),
  ['textMuted', 'trackBackground'],
  ['text', 'selectedControl'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

describe.each(['light', 'dark'])('%s', (scheme) => {
  test.each(TEXT_ON_GROUND)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    expect(calculateContrast(COLORS[scheme][text], COLORS[scheme][ground])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(['text', 'textMuted', 'accentText'])(
    '%s on the result card has a contrast of at least 4.5',
    (text) => {
      expect(
        calculateContrast(COLORS.dark[text], COLORS[scheme].resultSurface),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
