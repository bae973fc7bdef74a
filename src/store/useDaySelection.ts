import {addDays, getWeekday} from '@/shared/lib/dates';
import {useStores, useToday} from './storeHooks';

export function useDaySelection() {
  const {recordActions} = useStores();
  const today = useToday();

  function selectWeekday(weekday: number) {
    recordActions.updateSettings({lastDayFilter: weekday});
  }

  return {
    selectWeekday,
    selectToday: () => selectWeekday(getWeekday(today)),
    selectTomorrow: () => selectWeekday(getWeekday(addDays(today, 1))),
  };
}
