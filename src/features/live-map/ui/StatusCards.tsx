import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {EntryCounts} from '@/entities/day-log/dayLog';
import {
  NO_CUSTOMERS_MESSAGE,
  NO_STOPS_TODAY_MESSAGE,
  UNREADABLE_LOG_MESSAGE,
} from '@/entities/day-log/emptyRouteMessages';
import {joinCounts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {PorchIllustration} from '@/shared/ui/PorchIllustration';
import {useStores} from '@/store/storeHooks';
import {useDaySelection} from '@/store/useDaySelection';
import {useTapGuard} from '../model/tapGuard';
import {MapCard} from './MapCard';

interface StatusCardProps {
  title: string;
  message?: string;
  action: {label: string; onPress: () => void};
}

function StatusCard({title, message, action}: StatusCardProps) {
  const runUnlessRepeated = useTapGuard();
  return (
    <MapCard
      label="Route status"
      actions={
        <Button
          variant="secondary"
          label={action.label}
          onPress={() => runUnlessRepeated(action.onPress)}
        />
      }>
      <View style={styles.row}>
        <PorchIllustration size={72} />
        <View style={styles.texts}>
          <AppText variant={message ? 'headline' : 'rowTitle'}>{title}</AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
        </View>
      </View>
    </MapCard>
  );
}

export function NoCustomersCard() {
  const navigation = useNavigation();
  return (
    <StatusCard
      title={NO_CUSTOMERS_MESSAGE}
      action={{
        label: 'Add by address',
        onPress: () => navigation.navigate('CustomerForm', {}),
      }}
    />
  );
}

export function NoStopsCard() {
  const {selectTomorrow} = useDaySelection();
  return (
    <StatusCard
      title={NO_STOPS_TODAY_MESSAGE}
      action={{label: 'See tomorrow', onPress: selectTomorrow}}
    />
  );
}

export function RouteCompleteCard({counts}: {counts: EntryCounts}) {
  const navigation = useNavigation();
  return (
    <StatusCard
      title="Route complete"
      message={joinCounts(
        `${counts.delivered} delivered`,
        `${counts.skipped} skipped`,
        `${counts.late} late`,
      )}
      action={{
        label: 'Review today',
        onPress: () => navigation.navigate('Tabs', {screen: 'Today'}),
      }}
    />
  );
}

export function UnreadableLogCard() {
  const {recordsStore} = useStores();
  return (
    <StatusCard
      title={UNREADABLE_LOG_MESSAGE}
      action={{
        label: 'Try again',
        onPress: () => void recordsStore.reloadTodayLog(),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 2,
  },
  texts: {flex: 1},
});
