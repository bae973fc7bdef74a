import Check from 'lucide-react-native/icons/check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Navigation from 'lucide-react-native/icons/navigation';
import {StyleSheet, View} from 'react-native';
import {DeliveryTags} from '@/entities/customer/ui/DeliveryTags';
import type {EntryCounts} from '@/entities/day-log/dayLog';
import type {PendingStop} from '@/entities/day-log/nextStop';
import type {Coordinate} from '@/shared/lib/geo';
import {joinDetails} from '@/shared/lib/text';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Chip} from '@/shared/ui/Chip';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import {useNextStopCard} from '../model/useNextStopCard';
import {ComplaintNote} from './ComplaintNote';
import {LiveDistance} from './LiveDistance';
import {MapCard} from './MapCard';

interface NextStopCardProps {
  stop: PendingStop;
  counts: EntryCounts;
  onShowCustomer: (coordinate: Coordinate) => void;
  onSelectCustomer: (customerId: string) => void;
}

export function NextStopCard({
  stop,
  counts,
  onShowCustomer,
  onSelectCustomer,
}: NextStopCardProps) {
  const {customer} = stop;
  const {isNearestMode, lastComplaint, deliverStop, skipStop, toggleMode} =
    useNextStopCard(stop);
  const modeLabel = isNearestMode ? 'Nearest' : 'Route order';
  const subtitle = joinDetails(customer.name, customer.notes);

  return (
    <MapCard
      label="Next stop"
      actions={
        <ButtonRow
          isRightWide
          left={<Button label="Skip" variant="secondary" onPress={skipStop} />}
          right={
            <Button label="Delivered" icon={Check} onPress={deliverStop} />
          }
        />
      }>
      <View style={styles.headerRow}>
        <AppText
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.flexible}>
          {`Next · ${counts.pending} of ${counts.total} left`}
        </AppText>
        <Chip
          label={modeLabel}
          accessibleName={`Next stop by: ${modeLabel}`}
          icon={isNearestMode ? Navigation : ListOrdered}
          onPress={toggleMode}
        />
      </View>
      <View style={styles.addressRow}>
        <Touchable
          accessibilityHint="Shows this stop on the map"
          onPress={() => onShowCustomer(customer)}
          style={styles.address}>
          <AppText variant="headline" numberOfLines={2}>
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
        </Touchable>
        <LiveDistance house={customer} />
      </View>
      <Touchable
        accessibilityHint="Shows this stop’s notes and details"
        hitSlop={{top: 8, bottom: 8}}
        onPress={() => onSelectCustomer(customer.id)}
        style={styles.details}>
        <DeliveryTags customer={customer} />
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
    marginTop: -10,
    marginBottom: -10,
  },
  flexible: {flex: 1},
  addressRow: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  address: {flex: 1, minHeight: MIN_TOUCH_SIZE + 4, justifyContent: 'center'},
  details: {gap: 8},
});
