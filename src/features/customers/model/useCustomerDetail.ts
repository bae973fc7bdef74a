import {sortNewestFirst} from '@/shared/lib/dates';
import {useRecords, useToday} from '@/store/storeHooks';

export function useCustomerDetail(customerId: string) {
  const today = useToday();
  const customers = useRecords(records => records.customers);
  const vacations = useRecords(records => records.vacations);
  const tips = useRecords(records => records.tips);
  const complaints = useRecords(records => records.complaints);

  const customer = customers.find(({id}) => id === customerId);
  const isOwned = (record: {customerId: string}) =>
    record.customerId === customerId;

  return (
    customer && {
      customer,
      routePosition: customers.filter(
        other => other.routeOrder <= customer.routeOrder,
      ).length,
      routeLength: customers.length,
      upcomingVacations: vacations
        .filter(vacation => isOwned(vacation) && vacation.startDate > today)
        .sort((a, b) => a.startDate.localeCompare(b.startDate)),
      tips: sortNewestFirst(tips.filter(isOwned)),
      complaints: sortNewestFirst(complaints.filter(isOwned)),
    }
  );
}
