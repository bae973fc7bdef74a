import Newspaper from 'lucide-react-native/icons/newspaper';
import {View} from 'react-native';
import {formatPapers} from '@/entities/customer/customer';
import {NO_STOPS_OTHER_DAY_MESSAGE} from '@/entities/day-log/emptyRouteMessages';
import {formatDate} from '@/shared/lib/dates';
import {formatCount, joinDetails} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Tag, TagRow} from '@/shared/ui/Tag';
import {useRouteState} from '@/store/storeHooks';
import {useDaySelection} from '@/store/useDaySelection';
import {countPapers} from '../model/paperCounts';
import {useTapGuard} from '../model/tapGuard';
import {MapCard} from './MapCard';

export function OtherDayCard() {
  const date = useRouteState(state => state.date);
  const customers = useRouteState(state => state.scheduledCustomers);
  const {selectToday} = useDaySelection();
  const runUnlessRepeated = useTapGuard();
  const papers = countPapers(customers);
  const copyCount = papers.reduce((total, {copies}) => total + copies, 0);

  return (
    <MapCard
      label="Selected day"
      actions={
        <Button
          label="Back to today"
          onPress={() => runUnlessRepeated(selectToday)}
        />
      }>
      <View>
        <AppText variant="headline">
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
        <AppText color="textSecondary">
          {customers.length === 0
            ? NO_STOPS_OTHER_DAY_MESSAGE
            : joinDetails(
                formatCount(customers.length, 'stop'),
                formatCount(copyCount, 'paper'),
              )}
        </AppText>
      </View>
      {papers.length > 0 && (
        <TagRow>
          {papers.map(paper => (
            <Tag
              key={paper.paperType}
              icon={Newspaper}
              label={formatPapers(paper)}
            />
          ))}
        </TagRow>
      )}
    </MapCard>
  );
}
