import {useMemo} from 'react';
import {getLastComplaint} from '@/entities/complaint/complaint';
import {useRecords} from '@/store/storeHooks';

export function useLastComplaint(customerId: string) {
  const complaints = useRecords(records => records.complaints);
  return useMemo(
    () => getLastComplaint(complaints, customerId),
    [complaints, customerId],
  );
}
