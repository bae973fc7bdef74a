import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../lib/useAnnouncement';
import {createThemedStyles} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Scrolls the enclosing form until `fieldView` is visible. */
export const RevealFieldContext = createContext<
  ((fieldView: View) => void) | null
>(null);

/** react-hook-form calls `focus` on the first invalid field. */
interface FieldHandle {
  focus: () => void;
}

interface FieldProps {
  ref?: Ref<FieldHandle>;
  label: string;
  error?: string;
  /** Rendered below the input, such as suggestions. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Field({ref, label, error, footer, children}: FieldProps) {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);

  function revealSelf() {
    if (viewRef.current) {
      revealField?.(viewRef.current);
    }
  }

  useImperativeHandle(ref, () => ({focus: revealSelf}));

  return (
    <View ref={viewRef} onFocus={revealSelf} style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error && <FieldError message={error} />}
      {footer}
    </View>
  );
}

function FieldError({message}: {message: string}) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <AppText
        role="alert"
        variant="label"
        color="danger"
        style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

interface InputFrameProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({hasError, isFocused, children}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        hasError && styles.invalidFrame,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  error: {flexDirection: 'row', gap: 6},
  errorIcon: {paddingTop: 2},
  errorText: {flex: 1},
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedFrame: {borderColor: colors.link},
  invalidFrame: {borderColor: colors.danger},
}));
