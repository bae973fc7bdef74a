import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';
import type {Customer} from '@/entities/customer/customer';
import {getMarkerColor} from '@/entities/customer/markerColors';
import {ColorDot} from '@/entities/customer/ui/ColorDot';
import {DeliveryTags} from '@/entities/customer/ui/DeliveryTags';
import {formatDateRange, type Vacation} from '@/entities/vacation/vacation';
import {formatCoordinate} from '@/shared/lib/geo';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {getCardStyle} from '@/shared/ui/cardStyles';
import {Tag} from '@/shared/ui/Tag';
import {TextButton} from '@/shared/ui/TextButton';
import {useStores} from '@/store/storeHooks';
import {CustomerVacationSwitch} from '@/store/ui/CustomerVacationSwitch';
import {useShowOnMap} from '../model/useShowOnMap';
import {ScheduleChips} from './ScheduleChips';

/** The header may truncate longer text, so the card repeats it in full. */
const MAX_HEADER_ADDRESS_LENGTH = 32;
const MAX_HEADER_NAME_LENGTH = 24;

interface CustomerSummaryCardProps {
  customer: Customer;
  routePosition: number;
  routeLength: number;
  upcomingVacations: Vacation[];
}

export function CustomerSummaryCard({
  customer,
  routePosition,
  routeLength,
  upcomingVacations,
}: CustomerSummaryCardProps) {
  const styles = useStyles();
  const {recordActions} = useStores();
  const showOnMap = useShowOnMap(customer);

  return (
    <View style={styles.card}>
      {customer.address.length > MAX_HEADER_ADDRESS_LENGTH && (
        <AppText variant="rowTitle">{customer.address}</AppText>
      )}
      {customer.name && customer.name.length > MAX_HEADER_NAME_LENGTH && (
        <AppText color="textSecondary">{customer.name}</AppText>
      )}
      <View style={styles.row}>
        <ScheduleChips days={customer.days} />
        <View style={styles.color}>
          <ColorDot color={customer.color} size={14} />
          <AppText variant="secondary" color="textSecondary">
            {getMarkerColor(customer.color).name}
          </AppText>
        </View>
      </View>
      <DeliveryTags customer={customer}>
        <Tag icon={ListOrdered} label={`${routePosition} of ${routeLength}`} />
      </DeliveryTags>
      {customer.notes !== '' && <AppText>{customer.notes}</AppText>}
      <CustomerVacationSwitch customerId={customer.id} />
      {upcomingVacations.map(vacation => (
        <View key={vacation.id} style={[styles.row, styles.buttonRow]}>
          <AppText>{`Away ${formatDateRange(vacation)}`}</AppText>
          <TextButton
            label="Cancel"
            accessibleName={`Cancel vacation ${formatDateRange(vacation)}`}
            onPress={() => recordActions.cancelVacation(vacation.id)}
          />
        </View>
      ))}
      <View style={[styles.row, styles.buttonRow]}>
        <AppText variant="secondary" color="textSecondary">
          {formatCoordinate(customer)}
        </AppText>
        <TextButton label="Show on map" icon={MapPin} onPress={showOnMap} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {...getCardStyle(colors), gap: 12, padding: 16},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  buttonRow: {marginVertical: -6},
  color: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
