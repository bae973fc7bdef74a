import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {formatPapers, type Customer} from '@/entities/customer/customer';
import type {Stop} from '@/entities/day-log/stop';
import {joinDetails} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';
import {formatStopStatus} from '../model/stopStatus';
import {StopBadge} from './StopBadge';

interface NeighborListProps {
  neighbors: {customer: Customer; stop: Stop | undefined}[];
  onSelect: (customerId: string) => void;
}

export function NeighborList({neighbors, onSelect}: NeighborListProps) {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="overline" color="textSecondary" style={styles.heading}>
        Also at this spot
      </AppText>
      {neighbors.map(({customer, stop}) => (
        <Touchable
          key={customer.id}
          onPress={() => onSelect(customer.id)}
          style={styles.row}>
          <StopBadge
            color={customer.color}
            number={stop?.number}
            status={stop?.entry?.status}
            size={32}
          />
          <View style={styles.texts}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {customer.address}
            </AppText>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}>
              {joinDetails(
                formatStopStatus(stop),
                customer.name,
                formatPapers(customer),
              )}
            </AppText>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {marginVertical: 8},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: {flex: 1},
}));
