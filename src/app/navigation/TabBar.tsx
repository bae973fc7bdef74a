import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';
import {useIsKeyboardVisible} from '@/shared/lib/useIsKeyboardVisible';
import type {TabParamList} from '@/shared/navigation';
import {createThemedStyles} from '@/shared/theme/theme';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

const TAB_ICONS = {
  Map: MapIcon,
  Today: ListChecks,
  Customers: Users,
  Logs: CalendarDays,
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                icon={TAB_ICONS[name as keyof TabParamList]}
                color={color}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4},
  pill: {paddingHorizontal: 17, paddingVertical: 4, borderRadius: 15},
  selectedPill: {backgroundColor: colors.inset},
}));
