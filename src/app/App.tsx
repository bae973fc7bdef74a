import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ServicesContext, type Services} from '@/services/services';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {createStores} from '@/store/createStores';
import {StoresContext, useRecordsState, useStores} from '@/store/storeHooks';
import {AppNavigation} from './navigation/AppNavigation';
import {
  CrashScreen,
  LaunchScreen,
  NewerFormatScreen,
  UnreadableRecordsScreen,
} from './StartupScreens';
import {useAppLifecycle} from './useAppLifecycle';
import {useBackgroundWriteRetry} from './useBackgroundWriteRetry';

/** The entry point supplies `services` and the safe-area context. */
export function App({services}: {services: Services}) {
  // The stores are outside the error boundary, so unsaved changes survive a crash.
  const [stores] = useState(() => createStores(services));
  useBackgroundWriteRetry(stores.recordsStore);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent />
            </ErrorBoundary>
          </ThemeProvider>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const {recordsStore} = useStores();
  const loadStatus = useRecordsState(state => state.loadStatus);
  const reloadRecords = () => void recordsStore.loadRecords();
  useAppLifecycle();

  switch (loadStatus) {
    case 'loading':
      return <LaunchScreen />;
    case 'unreadable':
      return <UnreadableRecordsScreen onRetry={reloadRecords} />;
    case 'newerFormat':
      return <NewerFormatScreen onRetry={reloadRecords} />;
    case 'ready':
      return <AppNavigation />;
  }
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
