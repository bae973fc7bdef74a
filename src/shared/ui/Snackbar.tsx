import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../lib/useAnnouncement';
import {createThemedStyles, getFloatingShadow} from '../theme/theme';
import {AppText, CompactText} from './AppText';
import {TextButton} from './TextButton';

interface SnackbarProps {
  message: string;
  onUndo?: () => void;
  /** Overrides the default position at the bottom of the parent. */
  style?: StyleProp<ViewStyle>;
}

export function Snackbar({message, onUndo, style}: SnackbarProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <CompactText>
      <View style={[styles.snackbar, style]}>
        <AppText
          role="alert"
          variant="label"
          color="onOverlay"
          numberOfLines={onUndo ? 2 : 3}
          style={styles.message}>
          {message}
        </AppText>
        {onUndo && <TextButton label="Undo" color="accent" onPress={onUndo} />}
      </View>
    </CompactText>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    ...getFloatingShadow(colors),
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 12,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.overlay,
  },
  message: {flex: 1, marginVertical: 4},
}));
