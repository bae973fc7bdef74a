import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useEffect, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../lib/useBackButton';
import {createThemedStyles} from '../theme/theme';
import {useSheetRegistration} from './SheetHost';

const ANIMATION = {duration: 200};
const MIN_TOP_GAP = 24;

interface SheetProps {
  label: string;
  /** Called for a swipe down, a backdrop tap and Android's back button. */
  onClose: () => void;
  /** Rendered at the app's root, outside the contexts of the screen. */
  children: ReactNode;
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({label, onClose, children}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);
  useSheetRegistration();

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        // On a phone, View ignores aria-modal and would be flattened.
        accessibilityViewIsModal
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          // The defaults merge the whole sheet into one "adjustable" element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          enablePanDownToClose
          topInset={insets.top + MIN_TOP_GAP}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}>
          <BottomSheetScrollView>
            <View style={[styles.content, {paddingBottom: insets.bottom + 20}]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleRow}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    pointerEvents: 'none',
  },
  handleRow: {alignItems: 'center', paddingVertical: 10},
  handle: {
    width: 56,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: 20, paddingTop: 8, gap: 12},
}));
