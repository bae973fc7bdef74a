import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import type {LogEntry} from '@/entities/day-log/dayLog';
import {createThemedStyles} from '@/shared/theme/theme';
import {Icon} from '@/shared/ui/Icon';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import type {StopActions} from '@/store/createStopActions';

interface StopCheckboxProps {
  entry: LogEntry;
  address: string;
  actions: StopActions;
}

export function StopCheckbox({entry, address, actions}: StopCheckboxProps) {
  const styles = useStyles();
  const isDelivered = entry.status === 'delivered';
  return (
    <Touchable
      role="checkbox"
      aria-label={address}
      aria-checked={isDelivered}
      disabled={entry.status === 'skipped'}
      onPress={() =>
        (isDelivered ? actions.markPending : actions.markDelivered)(entry)
      }
      style={styles.touchArea}>
      <View style={[styles.box, isDelivered && styles.checkedBox]}>
        {isDelivered && (
          <Icon icon={Check} color="card" size={20} strokeWidth={3} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 3,
  },
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedBox: {borderColor: colors.success, backgroundColor: colors.success},
}));
