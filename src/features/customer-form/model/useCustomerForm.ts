import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  isSameLocation,
  type Customer,
  type CustomerFields,
} from '@/entities/customer/customer';
import {countEntries} from '@/entities/day-log/dayLog';
import {getWeekday} from '@/shared/lib/dates';
import {formatWeekdays} from '@/shared/lib/weekdays';
import type {StackParamList} from '@/shared/navigation';
import {selectTodayLog} from '@/store/records/createRecordsStore';
import {
  useRecordsState,
  useSetting,
  useStores,
  useToday,
} from '@/store/storeHooks';
import {useFormSession} from '@/store/useFormSession';
import {customerSchema} from './customerSchema';
import {
  getCustomerValues,
  getNewCustomerValues,
  toCustomerFields,
} from './customerValues';
import {getKnownPapers} from './suggestions';
import {useCustomerPin} from './useCustomerPin';

function useIsRouteUnderWay(): boolean {
  return useRecordsState(state => {
    const {pending, total} = countEntries(selectTodayLog(state)?.entries ?? []);
    return pending > 0 && pending < total;
  });
}

export function useCustomerForm(params: StackParamList['CustomerForm']) {
  const {recordsStore, recordActions, viewStore} = useStores();
  // A snapshot: only this form changes customers while it is open.
  const [customers] = useState(() => recordsStore.getState().records.customers);
  const customer = customers.find(({id}) => id === params.customerId);
  const otherCustomers = useMemo(
    () => customers.filter(other => other !== customer),
    [customers, customer],
  );
  const knownPapers = useMemo(
    () => getKnownPapers(otherCustomers),
    [otherCustomers],
  );

  const form = useForm({
    resolver: yupResolver(customerSchema),
    defaultValues: customer
      ? getCustomerValues(customer)
      : getNewCustomerValues(customers.at(-1), params.pin),
  });
  const customerPin = useCustomerPin(form, customer ?? params.pin ?? null);
  const {status, submitForm} = useFormSession(form, customerPin.hasPinMoved);
  const [duplicate, setDuplicate] = useState<Customer | null>(null);

  const days = useWatch({control: form.control, name: 'days'});
  const isDueToday = days.includes(getWeekday(useToday()));
  const isRouteOrderMode = useSetting('nextStopMode') === 'routeOrder';
  const canDeliverNext =
    useIsRouteUnderWay() && isRouteOrderMode && isDueToday && !customer;

  function showSavedNotice({address, days}: CustomerFields) {
    const {lastDayFilter} = recordsStore.getState().records.settings;
    viewStore.showNotice(
      days.includes(lastDayFilter)
        ? `Saved ${address}`
        : `Saved for ${formatWeekdays(days)}`,
    );
  }

  function saveCustomer({allowsDuplicate}: {allowsDuplicate: boolean}) {
    setDuplicate(null);
    submitForm(async () => {
      const pin = customerPin.pin ?? (await customerPin.findAddress());
      // The fields stay editable during the search, so they are read after it.
      if (!pin || !(await form.trigger(undefined, {shouldFocus: true}))) {
        return false;
      }
      const values = customerSchema.cast(form.getValues());
      const isPinNew = !customer || customerPin.hasPinMoved;
      const neighbor = otherCustomers.find(other => isSameLocation(other, pin));
      if (neighbor && isPinNew && !allowsDuplicate) {
        setDuplicate(neighbor);
        return false;
      }
      const fields = toCustomerFields(values, pin, knownPapers);
      const isDeliveredNext = canDeliverNext && values.isDeliveredNext;
      await (customer
        ? recordActions.updateCustomer(customer.id, fields)
        : recordActions.addCustomer(fields, {isDeliveredNext}));
      showSavedNotice(fields);
      return true;
    });
  }

  return {
    control: form.control,
    status,
    customerPin,
    otherCustomers,
    knownPapers,
    canDeliverNext,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
    saveCustomer,
  };
}
