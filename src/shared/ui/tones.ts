import type {ColorToken} from '../theme/colors';

export const TONES = {
  neutral: {background: 'inset', text: 'textPrimary'},
  warning: {background: 'warningBackground', text: 'warning'},
  danger: {background: 'dangerBackground', text: 'danger'},
} satisfies Record<string, {background: ColorToken; text: ColorToken}>;

export type Tone = keyof typeof TONES;
