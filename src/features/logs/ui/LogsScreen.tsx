import {FlashList} from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {formatDate} from '@/shared/lib/dates';
import {AppText} from '@/shared/ui/AppText';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {useOpenMapAction} from '@/shared/useOpenMapAction';
import {NoticeSnackbar} from '@/store/ui/NoticeSnackbar';
import type {LogRow} from '../model/logRows';
import {useLogRows} from '../model/useLogs';
import {DaySummaryRow} from './DaySummaryRow';

export function LogsScreen() {
  const {state, retryRead} = useLogRows();
  return (
    <Screen>
      <ScreenHeader title="Logs" />
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          title="Your logs can’t be opened"
          message="Nothing has been changed or deleted."
          action={{label: 'Try again', onPress: retryRead}}
        />
      )}
      {state.status === 'loaded' && <LogList rows={state.value} />}
      <NoticeSnackbar />
    </Screen>
  );
}

function renderRow({item}: {item: LogRow}) {
  return item.type === 'day' ? (
    <DaySummaryRow {...item.summary} />
  ) : (
    <AppText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.month}>
      {formatDate(item.date, 'monthYear')}
    </AppText>
  );
}

const LogList = memo(function LogList({rows}: {rows: LogRow[]}) {
  const openMapAction = useOpenMapAction();
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No logs yet"
        message="Each day with deliveries is kept here, with the time of every stop."
        action={openMapAction}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      // The default would keep a new day above the top of the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: {paddingHorizontal: 16, paddingBottom: 12},
  month: {paddingHorizontal: 4, paddingTop: 18, paddingBottom: 6},
});
