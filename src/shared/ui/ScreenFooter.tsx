import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../lib/useIsKeyboardVisible';
import {createThemedStyles} from '../theme/theme';

export function ScreenFooter({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, {paddingBottom: bottomInset + 12}]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
