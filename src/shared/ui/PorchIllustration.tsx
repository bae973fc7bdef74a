import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {createThemedStyles, useThemeColors} from '../theme/theme';
import {Icon} from './Icon';

interface PorchIllustrationProps {
  size: number;
  /** Shown on a badge at the lower right. */
  icon?: LucideIcon;
}

/** A house at night with its porch lamp lit. */
export function PorchIllustration({size, icon}: PorchIllustrationProps) {
  const colors = useThemeColors();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors.illustrationSky} />
        <Circle cx={27} cy={34} r={1.4} fill={colors.onHeader} />
        <Circle cx={44} cy={17} r={1} fill={colors.onHeader} />
        <Circle cx={101} cy={46} r={1} fill={colors.onHeader} />
        <Path
          d="M86 17a8 8 0 1 0 8 12a8.5 8.5 0 0 1-8-12"
          fill={colors.onHeader}
        />
        <Path d="M30 59 60 35l30 24v35H30z" fill={colors.headerTrack} />
        <Path
          d="M24 62 60 33l36 29M22 94h76"
          fill="none"
          stroke={colors.onHeaderSecondary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect
          x={42}
          y={64}
          width={18}
          height={28}
          rx={2}
          fill={colors.illustrationSky}
        />
        <Circle cx={56} cy={79} r={1.3} fill={colors.accent} />
        <Circle cx={72} cy={69} r={15} fill={colors.accent} opacity={0.16} />
        <Circle cx={72} cy={69} r={9.5} fill={colors.accent} opacity={0.3} />
        <Path
          d="M67.5 65h9l-1.5 9h-6zM68 63.5l4-3.5 4 3.5z"
          fill={colors.accent}
        />
        <Rect
          x={44}
          y={99}
          width={20}
          height={5}
          rx={2.5}
          fill={colors.onHeader}
        />
      </Svg>
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={size / 6} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -2,
    padding: 9,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
