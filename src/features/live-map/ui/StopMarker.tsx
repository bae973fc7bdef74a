import {memo} from 'react';
import {View} from 'react-native';
import type {Customer} from '@/entities/customer/customer';
import type {EntryStatus} from '@/entities/day-log/dayLog';
import {useServices} from '@/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {MIN_TOUCH_SIZE} from '@/shared/ui/Touchable';
import {StopBadge} from './StopBadge';

const BADGE_SIZE = 30;
const NEXT_BADGE_SIZE = 42;
const NEXT_RING_SIZE = 52;

const Z_INDEXES = {delivered: 1, skipped: 1, pending: 2, next: 3};

interface StopMarkerProps {
  customer: Customer;
  number: number;
  /** Undefined on a day without a log. */
  status?: EntryStatus | 'next';
  onPress: (customerId: string) => void;
}

export const StopMarker = memo(function StopMarker({
  customer,
  number,
  status,
  onPress,
}: StopMarkerProps) {
  const {MapMarker} = useServices();
  const styles = useStyles();
  const {id, lat, lng, address, color} = customer;
  const isNext = status === 'next';
  return (
    <MapMarker
      coordinate={{lat, lng}}
      label={[`Stop ${number}`, address, status].filter(Boolean).join(', ')}
      size={isNext ? NEXT_RING_SIZE : MIN_TOUCH_SIZE}
      zIndex={Z_INDEXES[status ?? 'pending']}
      onPress={() => onPress(id)}>
      <View style={[styles.box, isNext && styles.ring]}>
        <StopBadge
          color={color}
          number={number}
          status={isNext ? 'pending' : status}
          size={isNext ? NEXT_BADGE_SIZE : BADGE_SIZE}
        />
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(colors => ({
  box: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: NEXT_RING_SIZE,
    height: NEXT_RING_SIZE,
    borderRadius: NEXT_RING_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
