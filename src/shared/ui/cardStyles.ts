import type {ThemeColors} from '../theme/colors';

export function getCardStyle(colors: ThemeColors) {
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: 16,
    borderWidth: 1,
  };
}
