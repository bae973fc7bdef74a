import {MARKER_COLORS} from '@/entities/customer/markerColors';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACE_TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'link',
  'success',
  'danger',
];

const TEXT_TOKENS_BY_BACKGROUND = {
  background: SURFACE_TEXT_TOKENS,
  card: SURFACE_TEXT_TOKENS,
  inset: SURFACE_TEXT_TOKENS,
  header: ['onHeader', 'onHeaderSecondary', 'accent'],
  overlay: ['onOverlay', 'accent'],
  accent: ['onAccent'],
  selected: ['onSelected'],
  danger: ['card'],
  dangerBackground: ['danger'],
  warningBackground: ['warning'],
};

const TOKEN_PAIRS = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(
  ([background, textTokens]) => textTokens.map(text => [text, background]),
);

/** The WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has 4.5:1 contrast', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(MARKER_COLORS)(
  'the number on a $name marker has 4.5:1 contrast',
  ({value, textColor}) => {
    expect(getContrastRatio(textColor, value)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);
