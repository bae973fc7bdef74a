import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {useThemeColors} from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 22,
  strokeWidth = 2,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
