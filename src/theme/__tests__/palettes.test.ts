import { darkPalette, lightPalette } from '../palettes';
import { TONE_COLORS } from '../tones';

const MIN_CONTRAST_RATIO = 4.5;
const TINT_OPACITY = 0.12;

const parseChannels = (color) =>
  [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast of `textColor` on `surfaceColor`, which is tinted with the text colour. */
function calculateContrastRatio(textColor, surfaceColor, tintOpacity = 0) {
  const text = parseChannels(textColor);
  const surface = parseChannels(surfaceColor).map(
    (value, index) => value + (text[index] - value) * tintOpacity,
  );
  const luminances = [text, surface].map((channels) => calculateLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('the %s palette', (_name, palette) => {
  it.each([
    ['onSurfaceVariant', 'background'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['onSurfaceVariant', 'warningSurface'],
    ['onSurfaceVariant', 'criticalSurface'],
    ['primary', 'background'],
    ['secondary', 'surface'],
    ['onPrimary', 'primary'],
    ['onAlarm', 'alarm'],
  ])('gives %s enough contrast on %s', (text, surface) => {
    expect(calculateContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.entries(TONE_COLORS))(
    'gives the %s pill enough contrast',
    (_tone, { status, surface }) => {
      expect(
        calculateContrastRatio(palette[status], palette[surface], TINT_OPACITY),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
