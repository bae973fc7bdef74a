import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {createThemedStyles, useIsDarkTheme} from '@/shared/theme/theme';
import {Banner} from '@/shared/ui/Banner';
import {useRecordsState, useStores} from '@/store/storeHooks';

interface AppFrameProps {
  isMapVisible: boolean;
  children: ReactNode;
}

/** What surrounds every screen: status bar, failed-write banner, keyboard. */
export function AppFrame({isMapVisible, children}: AppFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDarkTheme = useIsDarkTheme();
  const {recordsStore} = useStores();
  const hasWriteFailed = useRecordsState(state => state.hasWriteFailed);
  const isStatusBarOverLightMap =
    isMapVisible && !isDarkTheme && !hasWriteFailed;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar
        barStyle={isStatusBarOverLightMap ? 'dark-content' : 'light-content'}
      />
      {hasWriteFailed && (
        <View style={[styles.bannerArea, {paddingTop: insets.top + 4}]}>
          <Banner
            icon={TriangleAlert}
            tone="danger"
            message="Changes aren’t saved yet. Check your phone’s free space."
            action={{
              label: 'Retry',
              onPress: () => void recordsStore.retryWrite(),
            }}
          />
        </View>
      )}
      <SafeAreaInsetsContext
        value={hasWriteFailed ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.background},
  bannerArea: {
    paddingHorizontal: 12,
    paddingBottom: 8,
    backgroundColor: colors.header,
  },
}));
