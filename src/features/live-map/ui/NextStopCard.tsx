import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {DeliveryTags} from '@/entities/customer/ui/DeliveryTags';
import type {EntryCounts} from '@/entities/day-log/dayLog';
import type {PendingStop} from '@/entities/day-log/nextStop';
import type {Coordinate} from '@/shared/lib/geo';
import {joinDetails} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Touchable} from '@/shared/ui/Touchable';
import {useNextStopCard} from '../model/useNextStopCard';
import {ComplaintNote} from './ComplaintNote';
import {LiveDistance} from './LiveDistance';
import {MapCard} from './MapCard';
import {NextStopModeToggle} from './NextStopModeToggle';

interface NextStopCardProps {
  stop: PendingStop;
  counts: EntryCounts;
  /** For a short screen: no header row, and the mode toggle among the buttons. */
  isCompact: boolean;
  onShowCustomer: (coordinate: Coordinate) => void;
  onSelectCustomer: (customerId: string) => void;
}

export function NextStopCard({
  stop,
  counts,
  isCompact,
  onShowCustomer,
  onSelectCustomer,
}: NextStopCardProps) {
  const {customer} = stop;
  const {lastComplaint, deliverStop, skipStop} = useNextStopCard(stop);
  const subtitle = joinDetails(customer.name, customer.notes);

  const actions = (
    <View style={styles.actionRow}>
      {isCompact && <NextStopModeToggle isIconOnly />}
      <View style={styles.flexible}>
        <ButtonRow
          isRightWide
          left={<Button label="Skip" variant="secondary" onPress={skipStop} />}
          right={
            <Button
              label="Delivered"
              icon={isCompact ? undefined : Check}
              onPress={deliverStop}
            />
          }
        />
      </View>
    </View>
  );

  return (
    <MapCard label="Next stop" actions={actions}>
      {!isCompact && (
        <View style={styles.headerRow}>
          <AppText
            variant="overline"
            color="textSecondary"
            style={styles.flexible}>
            {`Next · ${counts.pending} of ${counts.total} left`}
          </AppText>
          <NextStopModeToggle />
        </View>
      )}
      <View style={[styles.addressRow, isCompact && styles.compactAddressRow]}>
        <Touchable
          accessibilityHint="Shows this stop on the map"
          onPress={() => onShowCustomer(customer)}
          style={styles.address}>
          <AppText
            variant={isCompact ? 'section' : 'headline'}
            numberOfLines={2}>
            {customer.address}
          </AppText>
          {subtitle !== '' && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={isCompact ? 1 : 2}>
              {subtitle}
            </AppText>
          )}
        </Touchable>
        <LiveDistance house={customer} />
      </View>
      <Touchable
        accessibilityHint="Shows this stop’s notes and details"
        hitSlop={{top: 8, bottom: 8}}
        onPress={() => onSelectCustomer(customer.id)}
        style={styles.details}>
        <DeliveryTags customer={customer} isSingleLine />
        {lastComplaint && (
          <ComplaintNote complaint={lastComplaint} numberOfLines={1} />
        )}
      </Touchable>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -10,
  },
  flexible: {flex: 1},
  addressRow: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  compactAddressRow: {marginTop: -6, marginBottom: -4},
  address: {flex: 1, minHeight: 48, justifyContent: 'center'},
  details: {gap: 8},
  actionRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
