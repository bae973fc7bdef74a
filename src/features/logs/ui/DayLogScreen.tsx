import {FlashList} from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {countEntries} from '@/entities/day-log/dayLog';
import {ProgressSummary} from '@/entities/day-log/ui/ProgressSummary';
import {formatDate} from '@/shared/lib/dates';
import type {StackScreenProps} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {useToday} from '@/store/storeHooks';
import {useDayLog} from '../model/useLogs';
import {LogEntryRow} from './LogEntryRow';

export function DayLogScreen({navigation, route}: StackScreenProps<'DayLog'>) {
  const {date} = route.params;
  const insets = useSafeAreaInsets();
  const isToday = useToday() === date;
  const {state, retryRead} = useDayLog(date);
  const entries = state.status === 'loaded' ? state.value.entries : null;

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(date, 'weekday')}
        subtitle={formatDate(date, 'dayMonthYear')}
        onBack={() => navigation.goBack()}>
        {entries && (
          <ProgressSummary counts={countEntries(entries)} metric="delivered" />
        )}
      </ScreenHeader>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          title="This day’s log can’t be opened"
          message="It has been left as it is. Your other days are not affected."
          action={{label: 'Try again', onPress: retryRead}}
        />
      )}
      {entries && (
        <FlashList
          role="list"
          aria-label="Deliveries"
          tabIndex={0}
          data={entries}
          extraData={isToday}
          keyExtractor={entry => entry.id}
          renderItem={({item, index}) => (
            <LogEntryRow entry={item} number={index + 1} isToday={isToday} />
          )}
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingTop: 8,
            paddingBottom: insets.bottom + 12,
          }}
        />
      )}
    </Screen>
  );
}
