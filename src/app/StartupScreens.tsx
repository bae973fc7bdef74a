import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ComponentProps} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StatusBar, View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PorchIllustration} from '@/shared/ui/PorchIllustration';
import {Screen} from '@/shared/ui/Screen';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';

export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.launch}>
      <StatusBar barStyle="light-content" />
      <PorchIllustration size={144} />
      <AppText variant="headline" color="onHeader">
        Porchlight
      </AppText>
    </View>
  );
}

function FailureScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <StatusBar barStyle="light-content" />
      <ScreenHeader title="Porchlight" />
      <EmptyState {...props} />
    </Screen>
  );
}

export function UnreadableRecordsScreen({onRetry}: {onRetry: () => void}) {
  return (
    <FailureScreen
      icon={TriangleAlert}
      title="Your route can’t be opened"
      message="Nothing has been changed or deleted. Try again, or restart your phone. Don’t uninstall Porchlight: that erases your records."
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}

export function NewerFormatScreen({onRetry}: {onRetry: () => void}) {
  return (
    <FailureScreen
      icon={CircleArrowUp}
      title="Update Porchlight"
      message="Your route was saved by a newer version. It is untouched, and opens once you update the app."
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <FailureScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your customers and deliveries are still here."
      action={{label: 'Try again', onPress: () => resetErrorBoundary()}}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    backgroundColor: colors.header,
  },
}));
