import type {TextStyle} from 'react-native';

export const TYPOGRAPHY = {
  count: {fontSize: 32, lineHeight: 38, fontWeight: '700'},
  headline: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  header: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  button: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 17, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  secondary: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  labelStrong: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** `maxFontSizeMultiplier` for large type and for text in limited space. */
export const COMPACT_FONT_SCALE = 1.3;
