import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '@/entities/customer/customer';
import {DeliveryTags} from '@/entities/customer/ui/DeliveryTags';
import type {LogEntry} from '@/entities/day-log/dayLog';
import {DeliveryTime} from '@/entities/day-log/ui/DeliveryTime';
import {joinDetails} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Sheet} from '@/shared/ui/Sheet';
import {useStores} from '@/store/storeHooks';
import {CustomerVacationSwitch} from '@/store/ui/CustomerVacationSwitch';
import {formatStopStatus} from '../model/stopStatus';
import {useTapGuard} from '../model/tapGuard';
import {useMarkerSheet} from '../model/useMarkerSheet';
import {ComplaintNote} from './ComplaintNote';
import {NeighborList} from './NeighborList';
import {StopBadge} from './StopBadge';

const ACTION_LABELS = {
  pending: 'Delivered',
  delivered: 'Undo',
  skipped: 'Restore',
};

interface MarkerSheetProps {
  customer: Customer;
  /** Null closes the sheet. */
  onSelect: (customerId: string | null) => void;
}

export function MarkerSheet({customer, onSelect}: MarkerSheetProps) {
  const navigation = useNavigation();
  const {stopActions} = useStores();
  const runUnlessRepeated = useTapGuard();
  const {stop, lastComplaint, neighbors} = useMarkerSheet(customer);
  const entry = stop?.entry;
  const subtitle = joinDetails(customer.name, formatStopStatus(stop));
  const closeSheet = () => onSelect(null);

  function toggleStatus(logEntry: LogEntry) {
    if (logEntry.status === 'pending') {
      stopActions.markDeliveredWithUndo(logEntry);
    } else {
      stopActions.markPending(logEntry);
    }
    closeSheet();
  }

  const detailsButton = (
    <Button
      label="Details"
      variant="secondary"
      onPress={() => {
        closeSheet();
        navigation.navigate('CustomerDetail', {customerId: customer.id});
      }}
    />
  );

  return (
    <Sheet label="Stop details" onClose={closeSheet}>
      <View style={styles.header}>
        <StopBadge
          color={customer.color}
          number={stop?.number}
          status={entry?.status}
          size={44}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="headline" numberOfLines={3}>
            {customer.address}
          </AppText>
          {subtitle !== '' && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {entry && <DeliveryTime entry={entry} />}
      </View>
      <DeliveryTags customer={customer} />
      {customer.notes !== '' && (
        <AppText numberOfLines={5}>{customer.notes}</AppText>
      )}
      {lastComplaint && (
        <ComplaintNote complaint={lastComplaint} numberOfLines={2} />
      )}
      <CustomerVacationSwitch
        customerId={customer.id}
        onNavigate={closeSheet}
      />
      {entry ? (
        <ButtonRow
          isRightWide
          left={detailsButton}
          right={
            <Button
              label={ACTION_LABELS[entry.status]}
              icon={entry.status === 'pending' ? Check : undefined}
              onPress={() => runUnlessRepeated(() => toggleStatus(entry))}
            />
          }
        />
      ) : (
        detailsButton
      )}
      {neighbors.length > 0 && (
        <NeighborList neighbors={neighbors} onSelect={onSelect} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1},
});
