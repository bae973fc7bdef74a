import Clock from 'lucide-react-native/icons/clock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type {ReactNode} from 'react';
import {Tag, TagRow} from '@/shared/ui/Tag';
import {formatPapers, formatTargetTime, type Customer} from '../customer';

interface DeliveryTagsProps {
  customer: Customer;
  /** Further tags. */
  children?: ReactNode;
}

export function DeliveryTags({customer, children}: DeliveryTagsProps) {
  const targetTimeText = formatTargetTime(customer.targetTime);
  return (
    <TagRow>
      <Tag icon={Newspaper} label={formatPapers(customer)} />
      {targetTimeText && <Tag icon={Clock} label={targetTimeText} />}
      {children}
    </TagRow>
  );
}
