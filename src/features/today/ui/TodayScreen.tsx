import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {
  NO_CUSTOMERS_MESSAGE,
  NO_STOPS_OTHER_DAY_MESSAGE,
  NO_STOPS_TODAY_MESSAGE,
  UNREADABLE_LOG_MESSAGE,
} from '@/entities/day-log/emptyRouteMessages';
import {ProgressSummary} from '@/entities/day-log/ui/ProgressSummary';
import {formatDate} from '@/shared/lib/dates';
import {formatCount, joinDetails} from '@/shared/lib/text';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {TextButton} from '@/shared/ui/TextButton';
import {useOpenMapAction} from '@/shared/useOpenMapAction';
import {useRecords, useRouteState, useStores} from '@/store/storeHooks';
import {NoticeSnackbar} from '@/store/ui/NoticeSnackbar';
import {useDaySelection} from '@/store/useDaySelection';
import {StopList} from './StopList';

export function TodayScreen() {
  const date = useRouteState(state => state.date);
  const isToday = useRouteState(state => state.isToday);
  const stops = useRouteState(state => state.stops);
  const counts = useRouteState(state => state.counts);
  const {recordsStore} = useStores();
  const {selectToday} = useDaySelection();

  return (
    <Screen>
      {isToday ? (
        <ScreenHeader
          title="Today"
          subtitle={formatDate(date, 'weekdayDayMonth')}>
          {counts && counts.total > 0 && (
            <ProgressSummary counts={counts} metric="remaining" />
          )}
        </ScreenHeader>
      ) : (
        <ScreenHeader
          title={formatDate(date, 'weekday')}
          subtitle={joinDetails(
            formatDate(date, 'dayMonth'),
            formatCount(stops.length, 'stop'),
          )}
          action={
            <View style={styles.headerAction}>
              <TextButton
                label="Back to today"
                color="accent"
                onPress={selectToday}
              />
            </View>
          }
        />
      )}
      {isToday && !counts && (
        <View style={styles.banner}>
          <Banner
            icon={TriangleAlert}
            tone="danger"
            message={UNREADABLE_LOG_MESSAGE}
            action={{
              label: 'Try again',
              onPress: () => void recordsStore.reloadTodayLog(),
            }}
          />
        </View>
      )}
      {stops.length > 0 ? (
        <StopList key={date} stops={stops} />
      ) : (
        <EmptyRoute isToday={isToday} />
      )}
      <NoticeSnackbar />
    </Screen>
  );
}

function EmptyRoute({isToday}: {isToday: boolean}) {
  const hasCustomers = useRecords(({customers}) => customers.length > 0);
  const {selectTomorrow} = useDaySelection();
  const openMapAction = useOpenMapAction();

  if (!hasCustomers) {
    return (
      <EmptyState
        icon={MapPin}
        title={NO_CUSTOMERS_MESSAGE}
        action={openMapAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarOff}
      title={isToday ? NO_STOPS_TODAY_MESSAGE : NO_STOPS_OTHER_DAY_MESSAGE}
      action={
        isToday
          ? {label: 'See tomorrow', onPress: selectTomorrow}
          : openMapAction
      }
    />
  );
}

const styles = StyleSheet.create({
  headerAction: {paddingRight: 10},
  banner: {paddingHorizontal: 16, paddingTop: 12},
});
