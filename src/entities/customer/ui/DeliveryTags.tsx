import Clock from 'lucide-react-native/icons/clock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Tag, TagRow} from '@/shared/ui/Tag';
import {formatPapers, formatTargetTime, type Customer} from '../customer';

interface DeliveryTagsProps {
  customer: Customer;
  isSingleLine?: boolean;
  /** Further tags. */
  children?: ReactNode;
}

export function DeliveryTags({
  customer,
  isSingleLine,
  children,
}: DeliveryTagsProps) {
  const targetTimeText = formatTargetTime(customer.targetTime);
  return (
    <TagRow isSingleLine={isSingleLine}>
      <Tag icon={Newspaper} label={formatPapers(customer)} />
      {/* The wrapper does not shrink, so only the paper's name is truncated. */}
      {targetTimeText && (
        <View>
          <Tag icon={Clock} label={targetTimeText} />
        </View>
      )}
      {children}
    </TagRow>
  );
}
