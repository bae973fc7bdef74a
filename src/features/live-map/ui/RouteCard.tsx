import type {Coordinate} from '@/shared/lib/geo';
import {useRecords, useRouteState} from '@/store/storeHooks';
import {NextStopCard} from './NextStopCard';
import {OtherDayCard} from './OtherDayCard';
import {
  NoCustomersCard,
  NoStopsCard,
  RouteCompleteCard,
  UnreadableLogCard,
} from './StatusCards';

interface RouteCardProps {
  isCompact: boolean;
  onShowCustomer: (coordinate: Coordinate) => void;
  onSelectCustomer: (customerId: string) => void;
}

export function RouteCard(nextStopProps: RouteCardProps) {
  const {isToday, counts, nextStop} = useRouteState(state => state);
  const hasCustomers = useRecords(({customers}) => customers.length > 0);

  if (!hasCustomers) {
    return <NoCustomersCard />;
  }
  if (!isToday) {
    return <OtherDayCard />;
  }
  if (!counts) {
    return <UnreadableLogCard />;
  }
  if (nextStop) {
    return <NextStopCard stop={nextStop} counts={counts} {...nextStopProps} />;
  }
  return counts.total === 0 ? (
    <NoStopsCard />
  ) : (
    <RouteCompleteCard counts={counts} />
  );
}
